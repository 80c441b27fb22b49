import { useCallback, useRef, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Viewport } from './useViewport';

/** Counted in frames, so that a slow frame is not taken for a rest. */
const REST_FRAMES = 8;

/** The scroll as it last stood still: one render when it starts to move, and one when it stops. */
export function useRestingScroll({
  scrollY,
  pinch,
  wrappedScrollY,
}: Viewport): { scrollY: number; isMoving: boolean } {
  const [resting, setResting] = useState({
    scrollY: wrappedScrollY,
    isMoving: false,
  });
  const motion = useRef({ next: resting, framesLeft: 0 }).current;

  const onMove = useCallback(
    (next: typeof resting) => {
      function countFrame(): void {
        if (--motion.framesLeft > 0) {
          requestAnimationFrame(countFrame);
        } else {
          setResting(motion.next);
        }
      }
      if (motion.framesLeft === 0) {
        setResting(last => ({ ...last, isMoving: true }));
        requestAnimationFrame(countFrame);
      }
      Object.assign(motion, { next, framesLeft: REST_FRAMES });
    },
    [motion],
  );

  useAnimatedReaction(
    () => ({ scrollY: scrollY.get(), isMoving: pinch.get() !== null }),
    next => scheduleOnRN(onMove, next),
  );
  return resting;
}
