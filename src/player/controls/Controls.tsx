import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { PositionSlider } from './PositionSlider';
import { ShiftSteppers } from './ShiftSteppers';
import { Transport } from './Transport';

/** From here the steppers and the transport fit side by side. */
const ONE_ROW_FROM_DP = 600;
/** Below this, a group needs narrow gaps to keep its touch targets. */
const ROOMY_FROM_DP = 320;

/** `before` and `after` flank the slider. */
type Props = { width: number; before?: ReactNode; after?: ReactNode };

export function Controls({ width, before, after }: Props): ReactElement {
  const isOneRow = width >= ONE_ROW_FROM_DP;
  const gap =
    (isOneRow ? width / 2 : width) >= ROOMY_FROM_DP ? spacing.sm : spacing.xs;
  const steppers = <ShiftSteppers gap={gap} />;
  return (
    <View>
      {!isOneRow && steppers}
      <View style={styles.row}>
        {before}
        <PositionSlider />
        {after}
      </View>
      <View style={[styles.row, { gap }]}>
        {isOneRow && <View style={styles.half}>{steppers}</View>}
        <View style={styles.half}>
          <Transport gap={gap} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  half: { flex: 1 },
});
