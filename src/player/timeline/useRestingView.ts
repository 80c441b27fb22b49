import { useCallback, useRef, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { View, Viewport } from './useViewport';

/** Counted in frames, so that a slow frame is not taken for a rest. */
const REST_FRAMES = 8;

/** The view as it last stood still: one render when it starts to move, and one when it stops. */
export function useRestingView({
  grid,
  scrollY,
  initial,
}: Viewport): View & { isMoving: boolean } {
  const [resting, setResting] = useState({ ...initial, isMoving: false });
  const motion = useRef({ view: initial, framesLeft: 0 }).current;

  const onMove = useCallback(
    (view: View) => {
      function countFrame(): void {
        if (--motion.framesLeft > 0) {
          requestAnimationFrame(countFrame);
        } else {
          setResting({ ...motion.view, isMoving: false });
        }
      }
      if (motion.framesLeft === 0) {
        setResting(last => ({ ...last, isMoving: true }));
        requestAnimationFrame(countFrame);
      }
      Object.assign(motion, { view, framesLeft: REST_FRAMES });
    },
    [motion],
  );

  useAnimatedReaction(
    () => ({ grid: grid.get(), scrollY: scrollY.get() }),
    view => scheduleOnRN(onMove, view),
  );
  return resting;
}
