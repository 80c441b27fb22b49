import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'react-redux';
import { useServices } from '../app/hooks';
import type { AppStore } from '../app/store';
import { stoppedClock, type PlaybackClock } from '../audio/playback/clock';
import { messageOf } from '../common/errors';
import { selectProject } from '../library/librarySlice';
import { openProject } from '../library/openProject';
import { openDeck, type Deck } from './deck';

type Opening =
  | { state: 'opening' }
  | { state: 'failed'; reason: string }
  | { state: 'open'; deck: Deck };

const useAppStore = useStore.withTypes<AppStore>();

/** Opens the project for as long as the screen is mounted. */
export function useDeck(projectId: string): {
  opening: Opening;
  clock: SharedValue<PlaybackClock>;
  reopen: () => void;
} {
  const services = useServices();
  const store = useAppStore();
  const [opening, setOpening] = useState<Opening>({ state: 'opening' });
  const [attempt, setAttempt] = useState(0);
  const clock = useSharedValue(
    stoppedClock(
      selectProject(store.getState(), projectId)?.lastPositionMs ?? 0,
    ),
  );

  useEffect(() => {
    let deck: Deck | undefined;
    let hasLeft = false;
    store
      .dispatch(openProject(projectId))
      .then(opened => {
        if (!hasLeft) {
          deck = openDeck(services, store, opened, next => clock.set(next));
          setOpening({ state: 'open', deck });
        }
      })
      .catch(error =>
        setOpening({ state: 'failed', reason: messageOf(error) }),
      );
    const appState = AppState.addEventListener('change', state =>
      deck?.setForeground(state === 'active'),
    );
    return () => {
      hasLeft = true;
      appState.remove();
      deck?.close();
    };
  }, [attempt, clock, projectId, services, store]);

  const reopen = useCallback(() => {
    setOpening({ state: 'opening' });
    setAttempt(count => count + 1);
  }, []);

  return { opening, clock, reopen };
}
