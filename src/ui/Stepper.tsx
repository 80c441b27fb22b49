import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { sizes, useColors } from '../theme/tokens';
import { Button } from './Button';
import { Text, TightText } from './Text';

type Props = {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
  onChange: (value: number) => void;
  style?: StyleProp<ViewStyle>;
};

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  format = String,
  onChange,
  style,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.frame, { borderColor: colors.rule }, style]}>
      {/* Under the buttons, so that two steppers fit in 320 dp with full targets. */}
      <View
        accessible
        role="status"
        aria-label={`${label} ${format(value)}`}
        aria-live="polite"
        style={styles.reading}
      >
        <TightText>
          <Text variant="label" tone="pencil" style={styles.label}>
            {label}
          </Text>
          <Text variant="name" style={styles.value}>
            {format(value)}
          </Text>
        </TightText>
      </View>
      <Button
        kind="bare"
        icon="minus"
        label={`${label} down`}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Button
        kind="bare"
        icon="plus"
        label={`${label} up`}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    borderWidth: sizes.hairline,
  },
  reading: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontSize: 10, letterSpacing: 0.5 },
  value: { lineHeight: 24 },
});
