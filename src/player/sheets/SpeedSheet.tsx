import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import {
  MAX_SPEED_PERCENT,
  MIN_SPEED_PERCENT,
  TRAINER_STEP_PERCENT,
} from '../../audio/playback/types';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Stepper } from '../../ui/Stepper';
import { SwitchRow } from '../../ui/SwitchRow';
import { practiceChanged, type Practice } from '../playerSlice';
import { selectChart } from '../selectors';

const STEP_PERCENT = 5;
const PRESETS = [MIN_SPEED_PERCENT, 75, 100, MAX_SPEED_PERCENT];

export function SpeedSheet({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const practice = useAppSelector(({ player }) => player.practice);
  const hasTempo = useAppSelector(selectChart).parts.some(
    part => part.tempoBpm !== null,
  );

  function change(changes: Partial<Practice>): void {
    dispatch(practiceChanged(changes));
  }

  return (
    <Sheet title="Speed" onClose={onClose}>
      <Stepper
        label="Speed"
        value={practice.speedPercent}
        min={MIN_SPEED_PERCENT}
        max={MAX_SPEED_PERCENT}
        step={STEP_PERCENT}
        format={percent => `${percent}%`}
        onChange={speedPercent => change({ speedPercent })}
      />
      <View style={styles.presets}>
        {PRESETS.map(speedPercent => (
          <Button
            key={speedPercent}
            kind={speedPercent === practice.speedPercent ? 'primary' : 'quiet'}
            label={`${speedPercent}%`}
            onPress={() => change({ speedPercent })}
            style={styles.preset}
          />
        ))}
      </View>
      <SwitchRow
        label="Trainer"
        detail={`${TRAINER_STEP_PERCENT}% faster on each pass of a loop, up to 100%.`}
        on={practice.trainerEnabled}
        onChange={trainerEnabled => change({ trainerEnabled })}
      />
      <SwitchRow
        label="Count-in"
        detail={
          hasTempo
            ? 'A bar of clicks when you press Play.'
            : 'No tempo was found to count in.'
        }
        disabled={!hasTempo}
        on={practice.countInEnabled}
        onChange={countInEnabled => change({ countInEnabled })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  presets: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginTop: spacing.sm,
    marginBottom: spacing.lg,
  },
  preset: { flex: 1, paddingHorizontal: 0 },
});
