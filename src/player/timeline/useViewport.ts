/**
 * How the rows are moved, all on the UI thread. A pinch only magnifies them;
 * on release they fade out, are wrapped anew and fade back in.
 */
import { useEffect, useMemo, useState } from 'react';
import {
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { useAppSelector } from '../../app/hooks';
import { MOTION_MS } from '../../theme/tokens';
import type { Size } from '../../ui/size';
import { usePlayer } from '../playerContext';
import { selectLoop } from '../selectors';
import { readingScroll } from './follow';
import { GUTTER_DP, limitScroll, type Grid } from './grid';
import { nearestInView, scrollAfterZoom } from './zoom';

type Pinch = { x: number; y: number; anchorMs: number };

export type Viewport = {
  grid: Grid;
  /** Where the scroll stood when the rows were last wrapped. */
  wrappedScrollY: number;
  scrollY: SharedValue<number>;
  /** From the start of a pinch until its zoom is applied. */
  pinch: SharedValue<Pinch | null>;
  magnification: SharedValue<number>;
  opacity: SharedValue<number>;
};

export function useViewport({ width, height }: Size): Viewport {
  const { deck } = usePlayer();
  const loop = useAppSelector(selectLoop);
  const durationMs = useAppSelector(({ player }) => player.durationMs);
  const rowMs = useAppSelector(({ prefs }) => prefs.zoomSecondsPerView * 1000);
  const room = useMemo(
    () => ({ durationMs, width: width - 2 * GUTTER_DP, height }),
    [durationMs, width, height],
  );

  // A zoom and its scroll change together, so that the rows are drawn once.
  const [wrapping, setWrapping] = useState(() => ({
    rowMs,
    scrollY: readingScroll({ ...room, rowMs }, deck.positionMs(), loop),
  }));
  const grid = useMemo(
    () => ({ ...room, rowMs: wrapping.rowMs }),
    [room, wrapping],
  );
  const scrollY = useSharedValue(wrapping.scrollY);
  const scrolledRowMs = useSharedValue(rowMs);
  const pinch = useSharedValue<Pinch | null>(null);
  const magnification = useSharedValue(1);
  const opacity = useSharedValue(1);

  useEffect(() => {
    if (rowMs !== grid.rowMs) {
      // The last zoom may not have reached the UI thread yet.
      const top =
        scrolledRowMs.get() === grid.rowMs ? scrollY.get() : wrapping.scrollY;
      const anchorMs =
        pinch.get()?.anchorMs ?? nearestInView(grid, deck.positionMs(), top);
      setWrapping({
        rowMs,
        scrollY: scrollAfterZoom(grid, { ...grid, rowMs }, anchorMs, top),
      });
    }
  }, [deck, grid, pinch, rowMs, scrolledRowMs, scrollY, wrapping]);

  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      scrollY.set(wrapping.scrollY);
      scrolledRowMs.set(wrapping.rowMs);
      pinch.set(null);
      magnification.set(1);
      opacity.set(withTiming(1, { duration: MOTION_MS }));
    });
  }, [wrapping, magnification, opacity, pinch, scrolledRowMs, scrollY]);

  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      const limited = limitScroll(grid, scrollY.get());
      if (limited !== scrollY.get()) {
        scrollY.set(limited);
      }
    });
  }, [grid, scrollY]);

  const wrappedScrollY = wrapping.scrollY;
  return { grid, wrappedScrollY, scrollY, pinch, magnification, opacity };
}
