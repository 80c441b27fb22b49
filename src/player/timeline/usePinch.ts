import {
  usePinchGesture,
  type PinchGesture,
} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_MS } from '../../theme/tokens';
import { timeAt } from './grid';
import { useTimelineActions } from './useTimelineActions';
import type { Viewport } from './useViewport';
import { pinchedSeconds } from './zoom';

const QUICKLY = { duration: MOTION_MS / 2 };

export function usePinch({
  grid,
  scrollY,
  pinch,
  magnification,
  opacity,
}: Viewport): PinchGesture {
  const { keepZoom } = useTimelineActions();
  const seconds = grid.rowMs / 1000;
  const scaleAtStart = useSharedValue(1);

  return usePinchGesture({
    onActivate: ({ focalX: x, focalY: y, scale }) => {
      'worklet';
      cancelAnimation(scrollY);
      magnification.set(1);
      scaleAtStart.set(scale);
      pinch.set({ x, y, anchorMs: timeAt(grid, x, y + scrollY.get()) });
    },
    onUpdate: ({ scale }) => {
      'worklet';
      magnification.set(
        seconds / pinchedSeconds(grid, scale / scaleAtStart.get()),
      );
    },
    onDeactivate: () => {
      'worklet';
      // Whole seconds keep the rows' times round.
      const chosen = Math.round(pinchedSeconds(grid, magnification.get()));
      if (chosen === seconds) {
        magnification.set(withTiming(1, QUICKLY, () => pinch.set(null)));
      } else {
        opacity.set(
          withTiming(0, QUICKLY, () => scheduleOnRN(keepZoom, chosen)),
        );
      }
    },
  });
}
