/** The scroll and the zoom, both owned by the UI thread. */
import { useCallback, useEffect, useMemo, useState } from 'react';
import {
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { useAppSelector } from '../../app/hooks';
import { clamp } from '../../common/numbers';
import { MOTION_MS } from '../../theme/tokens';
import { usePlayer } from '../playerContext';
import { selectLoop } from '../selectors';
import { readingScroll } from './follow';
import {
  limitScroll,
  restingGrid,
  timeAt,
  type Frame,
  type Grid,
} from './grid';

export type View = { grid: Grid; scrollY: number };

export type Viewport = {
  grid: SharedValue<Grid>;
  scrollY: SharedValue<number>;
  /** From the start of a zoom until its rows have come to rest. */
  isZooming: SharedValue<boolean>;
  initial: View;
  /** A worklet. Eases to a resting zoom, with `anchorMs` staying in its row. */
  zoomTo(seconds: number, anchorMs: number): void;
};

export function useViewport(frame: Frame): Viewport {
  const { deck, positionMs } = usePlayer();
  const loop = useAppSelector(selectLoop);
  const zoomSeconds = useAppSelector(({ prefs }) => prefs.zoomSecondsPerView);
  const [initial] = useState((): View => {
    const grid = { rowMs: zoomSeconds * 1000, originMs: 0 };
    return {
      grid,
      scrollY: readingScroll(grid, frame, deck.positionMs(), loop),
    };
  });
  const grid = useSharedValue(initial.grid);
  const scrollY = useSharedValue(initial.scrollY);
  const isZooming = useSharedValue(false);
  const targetSeconds = useSharedValue(zoomSeconds);

  const zoomTo = useCallback(
    (seconds: number, anchorMs: number) => {
      'worklet';
      const resting = restingGrid(grid.get(), anchorMs, seconds * 1000);
      const easing = { duration: MOTION_MS };
      targetSeconds.set(seconds);
      isZooming.set(true);
      scrollY.set(
        withTiming(limitScroll(resting, frame, scrollY.get()), easing),
      );
      grid.set(
        withTiming(resting, easing, finished => {
          'worklet';
          if (finished) {
            isZooming.set(false);
          }
        }),
      );
    },
    [frame, grid, isZooming, scrollY, targetSeconds],
  );

  // Applies a zoom chosen in the menu, and keeps the scroll in range when the view is resized.
  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      if (targetSeconds.get() !== zoomSeconds) {
        const firstMs = timeAt(grid.get(), frame, 0, scrollY.get());
        const lastMs = timeAt(
          grid.get(),
          frame,
          0,
          scrollY.get() + frame.height,
        );
        zoomTo(zoomSeconds, clamp(positionMs.get(), firstMs, lastMs));
      } else if (!isZooming.get()) {
        const limited = limitScroll(grid.get(), frame, scrollY.get());
        if (limited !== scrollY.get()) {
          scrollY.set(limited);
        }
      }
    });
  }, [
    frame,
    grid,
    isZooming,
    positionMs,
    scrollY,
    targetSeconds,
    zoomSeconds,
    zoomTo,
  ]);

  return useMemo(
    () => ({ grid, scrollY, isZooming, initial, zoomTo }),
    [grid, scrollY, isZooming, initial, zoomTo],
  );
}
