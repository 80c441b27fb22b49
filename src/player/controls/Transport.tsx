import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import { changePrefs } from '../../prefs/prefsSlice';
import { sizes, spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { toggleLoop } from '../actions';
import { usePlayer } from '../playerContext';
import { selectIsPlaying } from '../selectors';
import { useOpenSheet } from '../useOpenSheet';

const SKIP_BACK_MS = 5000;

export function Transport({ gap }: { gap: number }): ReactElement {
  const dispatch = useAppDispatch();
  const { deck } = usePlayer();
  const openSheet = useOpenSheet();
  const isPlaying = useAppSelector(selectIsPlaying);
  const audioMissing = useAppSelector(({ player }) => player.audioMissing);
  const speedPercent = useAppSelector(
    ({ player }) => player.practice.speedPercent,
  );
  const isLooping = useAppSelector(({ player }) =>
    Boolean(player.practice.loop ?? player.loopPicking),
  );
  const followEnabled = useAppSelector(({ prefs }) => prefs.followEnabled);

  return (
    <View style={[styles.row, { gap }]}>
      <Button
        kind="quiet"
        label="−5 s"
        aria-label="Back 5 seconds"
        onPress={() => deck.seek(deck.positionMs() - SKIP_BACK_MS)}
        style={styles.button}
      />
      <Button
        kind="quiet"
        label={`${speedPercent}%`}
        aria-label={`Speed ${speedPercent}%`}
        onPress={() => openSheet('speed')}
        style={styles.button}
      />
      <Button
        kind="primary"
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        disabled={audioMissing}
        onPress={isPlaying ? deck.pause : deck.play}
        style={styles.play}
      />
      <Button
        kind="quiet"
        label="Loop"
        on={isLooping}
        onPress={() => dispatch(toggleLoop())}
        style={styles.button}
      />
      <Button
        kind="quiet"
        label="Follow"
        on={followEnabled}
        onPress={() => dispatch(changePrefs({ followEnabled: !followEnabled }))}
        style={styles.follow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexGrow: 1 },
  button: { flexGrow: 1, flexBasis: sizes.touchTarget, paddingHorizontal: 0 },
  // The one label that outgrows a touch target.
  follow: { flexGrow: 1, paddingHorizontal: spacing.xs },
  play: { flexGrow: 5, flexBasis: sizes.touchTarget },
});
