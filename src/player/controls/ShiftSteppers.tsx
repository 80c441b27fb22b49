import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import type { Shift } from '../../theory/types';
import { Stepper } from '../../ui/Stepper';
import { practiceChanged } from '../playerSlice';

const MAX_SEMITONES = 11;
const STEPPERS = {
  capo: { label: 'Capo', min: 0 },
  transpose: { label: 'Transpose', min: -MAX_SEMITONES, format: signed },
};

function signed(semitones: number): string {
  return semitones > 0 ? `+${semitones}` : String(semitones).replace('-', '−');
}

export function ShiftSteppers({ gap }: { gap: number }): ReactElement {
  return (
    <View style={[styles.row, { gap }]}>
      <ShiftStepper name="capo" />
      <ShiftStepper name="transpose" />
    </View>
  );
}

function ShiftStepper({ name }: { name: keyof Shift }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Stepper
      {...STEPPERS[name]}
      max={MAX_SEMITONES}
      value={useAppSelector(({ player }) => player.practice[name])}
      onChange={value => dispatch(practiceChanged({ [name]: value }))}
      style={styles.stepper}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  stepper: { flex: 1 },
});
