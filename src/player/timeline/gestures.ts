/** Every callback here runs on the UI thread, and reaches the store through `scheduleOnRN`. */
import {
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useTapGesture,
  type ComposedGesture,
  type PanGesture,
  type PinchGesture,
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
import {
  limitScroll,
  pinchGrid,
  scrollLimits,
  timeAt,
  type Frame,
} from './grid';
import { handleAt } from './handles';
import { useTimelineActions } from './useTimelineActions';
import type { Viewport } from './useViewport';

const LONG_PRESS_MS = 450;
/** A finger that travels this far is dragging, not pressing. */
const SLOP_DP = 10;
/** For this long a tap only stops a fling. After it the rows barely creep. */
const FLING_MS = 600;

export function useTimelineGesture(
  viewport: Viewport,
  frame: Frame,
): ComposedGesture {
  const { grid, scrollY } = viewport;
  const { tap, hold } = useTimelineActions();
  // Taken on touch, since Follow may move the rows under a resting finger.
  const touchedMs = useSharedValue(0);
  const stoppedFling = useSharedValue(false);

  const press = useTapGesture({
    maxDistance: SLOP_DP,
    onBegin: ({ x, y }) => {
      'worklet';
      touchedMs.set(timeAt(grid.get(), frame, x, y + scrollY.get()));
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
    usePinch(viewport, frame),
    useDrag(viewport, frame, stoppedFling),
    longPress,
    press,
  );
}

/** Moves an end of the loop if it starts on one, and otherwise scrolls. */
function useDrag(
  { grid, scrollY }: Viewport,
  frame: Frame,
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
      grabbed.set(
        loop && handleAt(grid.get(), frame, loop, x, y + scrollY.get()),
      );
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
          timeAt(
            grid.get(),
            frame,
            x,
            clamp(y, 0, frame.height) + scrollY.get(),
          ),
        );
      } else {
        scrollY.set(limitScroll(grid.get(), frame, scrollY.get() - changeY));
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
        withDecay(
          { velocity: -velocityY, clamp: scrollLimits(grid.get(), frame) },
          () => {
            'worklet';
            isCoasting.set(false);
          },
        ),
      );
    },
  });
}

function usePinch(
  { grid, scrollY, isZooming, initial, zoomTo }: Viewport,
  frame: Frame,
): PinchGesture {
  const { keepZoom } = useTimelineActions();
  const start = useSharedValue({ grid: initial.grid, anchorMs: 0, scale: 1 });

  return usePinchGesture({
    onActivate: ({ focalX, focalY, scale }) => {
      'worklet';
      cancelAnimation(grid);
      cancelAnimation(scrollY);
      isZooming.set(true);
      const pinchedMs = timeAt(
        grid.get(),
        frame,
        focalX,
        focalY + scrollY.get(),
      );
      start.set({
        grid: grid.get(),
        anchorMs: clamp(pinchedMs, 0, frame.durationMs - 1),
        scale,
      });
    },
    onUpdate: ({ scale }) => {
      'worklet';
      const from = start.get();
      grid.set(pinchGrid(from.grid, from.anchorMs, scale / from.scale));
    },
    onDeactivate: () => {
      'worklet';
      // Whole seconds keep the rows' times round.
      const seconds = Math.round(grid.get().rowMs / 1000);
      zoomTo(seconds, start.get().anchorMs);
      scheduleOnRN(keepZoom, seconds);
    },
  });
}
