/** Every callback here runs on the UI thread, and reaches the store through `scheduleOnRN`. */
import {
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
  useTapGesture,
  type ComposedGesture,
  type PanGesture,
} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  useSharedValue,
  withDecay,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useAppSelector } from '../../app/hooks';
import { clamp } from '../../common/numbers';
import type { LoopEnd } from '../loopEnds';
import { selectLoop } from '../selectors';
import { limitScroll, maxScroll, timeAt } from './grid';
import { handleAt } from './handles';
import { usePinch } from './usePinch';
import { useTimelineActions } from './useTimelineActions';
import type { Viewport } from './useViewport';

const LONG_PRESS_MS = 450;
/** A finger that travels this far is dragging, not pressing. */
const SLOP_DP = 10;
/** For this long a tap only stops a fling. After it the rows barely creep. */
const FLING_MS = 600;

export function useTimelineGesture(viewport: Viewport): ComposedGesture {
  const { grid, scrollY } = viewport;
  const { tap, hold } = useTimelineActions();
  // Taken on touch, since Follow may move the rows under a resting finger.
  const touchedMs = useSharedValue(0);
  const stoppedFling = useSharedValue(false);

  const press = useTapGesture({
    maxDistance: SLOP_DP,
    onBegin: ({ x, y }) => {
      'worklet';
      touchedMs.set(timeAt(grid, x, y + scrollY.get()));
    },
    onActivate: () => {
      'worklet';
      if (!stoppedFling.get()) {
        scheduleOnRN(tap, touchedMs.get());
      }
    },
  });
  const longPress = useLongPressGesture({
    minDuration: LONG_PRESS_MS,
    maxDistance: SLOP_DP,
    onActivate: () => {
      'worklet';
      scheduleOnRN(hold, touchedMs.get());
    },
  });
  return useCompetingGestures(
    usePinch(viewport),
    useDrag(viewport, stoppedFling),
    longPress,
    press,
  );
}

/** Moves an end of the loop if it starts on one, and otherwise scrolls. */
function useDrag(
  { grid, scrollY }: Viewport,
  stoppedFling: SharedValue<boolean>,
): PanGesture {
  const { dragEnd, dropEnd, stopFollowing } = useTimelineActions();
  const loop = useAppSelector(selectLoop);
  const grabbed = useSharedValue<LoopEnd | null>(null);
  const isCoasting = useSharedValue(false);
  const releasedAtMs = useSharedValue(0);

  return usePanGesture({
    maxPointers: 1,
    minDistance: SLOP_DP,
    onBegin: ({ x, y }) => {
      'worklet';
      stoppedFling.set(
        isCoasting.get() && Date.now() - releasedAtMs.get() < FLING_MS,
      );
      if (isCoasting.get()) {
        cancelAnimation(scrollY);
      }
      grabbed.set(loop && handleAt(grid, loop, x, y + scrollY.get()));
    },
    onActivate: () => {
      'worklet';
      if (!grabbed.get()) {
        scheduleOnRN(stopFollowing);
      }
    },
    onUpdate: ({ x, y, changeY }) => {
      'worklet';
      const end = grabbed.get();
      if (end) {
        scheduleOnRN(
          dragEnd,
          end,
          timeAt(grid, x, clamp(y, 0, grid.height) + scrollY.get()),
        );
      } else {
        scrollY.set(limitScroll(grid, scrollY.get() - changeY));
      }
    },
    onDeactivate: ({ velocityY }) => {
      'worklet';
      if (grabbed.get()) {
        scheduleOnRN(dropEnd);
        return;
      }
      releasedAtMs.set(Date.now());
      isCoasting.set(true);
      scrollY.set(
        withDecay({ velocity: -velocityY, clamp: [0, maxScroll(grid)] }, () => {
          'worklet';
          isCoasting.set(false);
        }),
      );
    },
  });
}
