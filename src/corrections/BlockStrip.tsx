import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { chordOf, keyAt } from '../chart/lookups';
import type { Chart } from '../chart/types';
import { formatTime } from '../common/time';
import { sizes, spacing, useColors } from '../theme/tokens';
import { displayChord } from '../theory/display';
import type { Shift } from '../theory/types';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const PLACES = ['Previous', 'This', 'Next'];

type Props = {
  shown: Chart;
  index: number;
  shift: Shift;
  onSelect: (ms: number) => void;
};

/** The block between its neighbours, as on the timeline that the sheet covers. */
export function BlockStrip({
  shown,
  index,
  shift,
  onSelect,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.strip, { borderColor: colors.rule }]}>
      {PLACES.map((place, offset) => {
        const block = shown.segments[index + offset - 1];
        if (!block) {
          return <View key={place} style={styles.block} />;
        }
        const isThis = place === 'This';
        const time = formatTime(block.startMs);
        const key = keyAt(shown, block.startMs);
        const { name, spoken } = displayChord(chordOf(block), key, shift);
        return (
          <Touchable
            key={place}
            aria-label={`${place} block: ${spoken} at ${time}`}
            disabled={isThis}
            onPress={() => onSelect(block.startMs)}
            style={[styles.block, isThis && { backgroundColor: colors.ink }]}
          >
            <Text
              variant="name"
              tone={isThis ? 'paper' : 'ink'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {name}
            </Text>
            <Text variant="figure" tone={isThis ? 'paper' : 'pencil'}>
              {time}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    marginTop: spacing.md,
    borderWidth: sizes.hairline,
  },
  block: { flex: 1, paddingVertical: spacing.xs },
});
