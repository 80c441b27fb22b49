/**
 * How the rows are moved, all on the UI thread. A pinch only magnifies them;
 * on release they fade out, are wrapped anew and fade back in.
 */
import { useEffect, useMemo, useRef, useState } from 'react';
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
import { limitScroll, ROW_DP, timeAt, type Grid } from './grid';
import { scrollAfterZoom } from './zoom';

type Pinch = { x: number; y: number; anchorMs: number };

export type Viewport = {
  initialScrollY: number;
  scrollY: SharedValue<number>;
  /** From the start of a pinch until its zoom is applied. */
  pinch: SharedValue<Pinch | null>;
  magnification: SharedValue<number>;
  opacity: SharedValue<number>;
};

export function useViewport(grid: Grid): Viewport {
  const { deck, positionMs } = usePlayer();
  const loop = useAppSelector(selectLoop);
  const [initialScrollY] = useState(() =>
    readingScroll(grid, deck.positionMs(), loop),
  );
  const scrollY = useSharedValue(initialScrollY);
  const pinch = useSharedValue<Pinch | null>(null);
  const magnification = useSharedValue(1);
  const opacity = useSharedValue(1);

  const lastGrid = useRef(grid);
  useEffect(() => {
    const before = lastGrid.current;
    lastGrid.current = grid;
    scheduleOnUI(() => {
      'worklet';
      const top = scrollY.get();
      if (before.rowMs !== grid.rowMs) {
        // A zoom from the menu holds the playhead, or the nearest moment in view.
        const lastMs = timeAt(
          before,
          before.width,
          top + before.height - ROW_DP,
        );
        const anchorMs =
          pinch.get()?.anchorMs ??
          clamp(positionMs.get(), timeAt(before, 0, top), lastMs);
        scrollY.set(scrollAfterZoom(before, grid, anchorMs, top));
        pinch.set(null);
        magnification.set(1);
        opacity.set(withTiming(1, { duration: MOTION_MS }));
      } else if (limitScroll(grid, top) !== top) {
        scrollY.set(limitScroll(grid, top));
      }
    });
  }, [grid, magnification, opacity, pinch, positionMs, scrollY]);

  return useMemo(
    () => ({ initialScrollY, scrollY, pinch, magnification, opacity }),
    [initialScrollY, scrollY, pinch, magnification, opacity],
  );
}
