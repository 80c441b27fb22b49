import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import { Stepper } from '../../ui/Stepper';
import { practiceChanged } from '../playerSlice';
import { selectShift } from '../selectors';

const MAX_SEMITONES = 11;

function signed(semitones: number): string {
  return semitones > 0 ? `+${semitones}` : String(semitones).replace('-', '−');
}

export function ShiftSteppers({ gap }: { gap: number }): ReactElement {
  const dispatch = useAppDispatch();
  const shift = useAppSelector(selectShift);
  return (
    <View style={[styles.row, { gap }]}>
      <Stepper
        label="Capo"
        value={shift.capo}
        min={0}
        max={MAX_SEMITONES}
        onChange={capo => dispatch(practiceChanged({ capo }))}
        style={styles.stepper}
      />
      <Stepper
        label="Transpose"
        value={shift.transpose}
        min={-MAX_SEMITONES}
        max={MAX_SEMITONES}
        format={signed}
        onChange={transpose => dispatch(practiceChanged({ transpose }))}
        style={styles.stepper}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  stepper: { flex: 1 },
});
