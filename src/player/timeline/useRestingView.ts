import { useCallback, useEffect, useRef, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { View, Viewport } from './useViewport';

const REST_MS = 150;

/** The view as it last stood still: one render when it starts to move, and one when it stops. */
export function useRestingView({
  grid,
  scrollY,
  initial,
}: Viewport): View & { isMoving: boolean } {
  const [resting, setResting] = useState({ ...initial, isMoving: false });
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const onMove = useCallback((view: View) => {
    if (timer.current === undefined) {
      setResting(last => ({ ...last, isMoving: true }));
    }
    clearTimeout(timer.current);
    timer.current = setTimeout(() => {
      timer.current = undefined;
      setResting({ ...view, isMoving: false });
    }, REST_MS);
  }, []);
  useEffect(() => () => clearTimeout(timer.current), []);

  useAnimatedReaction(
    () => ({ grid: grid.get(), scrollY: scrollY.get() }),
    view => scheduleOnRN(onMove, view),
  );
  return resting;
}
