import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, useColors } from '../../theme/tokens';

const BAR_DP = 2;
const BAR_GAP_DP = 6;
const MAX_HEIGHT_DP = 200;

type Props = {
  /** From 0 to 1, newest first. */
  levels: number[];
  isRecording: boolean;
};

/** The last few seconds of level, entering from the right. A bar that meets the rules is clipping. */
export function LevelMeter({ levels, isRecording }: Props): ReactElement {
  const colors = useColors();
  const backgroundColor = isRecording ? colors.ink : colors.pencil;
  return (
    <View
      accessible
      role="meter"
      aria-label="Level"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * (levels[0] ?? 0))}
      style={[styles.meter, { borderColor: colors.rule }]}
    >
      <View style={[styles.axis, { backgroundColor: colors.rule }]} />
      {levels.map((level, age) => (
        // Squaring keeps room noise low and gives each strum a visible peak.
        <View
          key={age}
          style={[
            styles.bar,
            { backgroundColor, height: `${100 * level ** 2}%` },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    flex: 1,
    minHeight: spacing.xxl,
    maxHeight: MAX_HEIGHT_DP,
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: BAR_GAP_DP,
    overflow: 'hidden',
    borderTopWidth: sizes.hairline,
    borderBottomWidth: sizes.hairline,
  },
  axis: { position: 'absolute', left: 0, right: 0, height: sizes.hairline },
  bar: { width: BAR_DP, minHeight: sizes.hairline },
});
