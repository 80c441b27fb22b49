/**
 * The rows near the view, on two canvases that leapfrog each other out of
 * sight. Scrolling only moves them: one is drawn anew about once a screenful.
 */
import { useState, type ReactElement } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ROW_DP } from './grid';
import { Page } from './Page';
import type { Viewport } from './useViewport';

/** A page is drawn when the view comes this near, which gives a fling time. */
const LEAD_ROWS = 1.5;

/** The pages near the view, as counted at that zoom. */
type Reach = { rowMs: number; first: number; last: number };

export function Pages({
  grid,
  scrollY,
  wrappedScrollY,
}: Viewport): ReactElement[] {
  // Pages are counted from the view as it opens, which then needs only one canvas.
  const originRow = Math.floor(wrappedScrollY / ROW_DP - LEAD_ROWS);
  const { height, ...ruling } = grid;
  const rowsInView = height / ROW_DP;
  // They never shrink, so that a banner's coming and going resizes no canvas.
  const rowCount = useMost(
    Math.ceil(rowsInView + LEAD_ROWS + Math.ceil(LEAD_ROWS)),
  );

  const [reached, setReached] = useState<Reach | null>(null);
  useAnimatedReaction(
    (): Reach => {
      const topRow = scrollY.get() / ROW_DP - originRow;
      return {
        rowMs: grid.rowMs,
        first: Math.floor((topRow - LEAD_ROWS) / rowCount),
        last: Math.floor((topRow + rowsInView + LEAD_ROWS) / rowCount),
      };
    },
    (reach, previous) => {
      if (
        reach.rowMs !== previous?.rowMs ||
        reach.first !== previous.first ||
        reach.last !== previous.last
      ) {
        scheduleOnRN(setReached, reach);
      }
    },
  );

  const { first, last } =
    reached?.rowMs === grid.rowMs ? reached : { first: 0, last: 0 };
  const canvasCount = useMost(first === 0 && last === 0 ? 1 : 2);
  return Array.from({ length: canvasCount }, (_, canvas) => {
    const page =
      [first, last].find(each => Math.abs(each % 2) === canvas) ?? first + 1;
    return (
      <Page
        key={canvas}
        {...ruling}
        scrollY={scrollY}
        firstRow={originRow + page * rowCount}
        rowCount={rowCount}
      />
    );
  });
}

/** The largest value so far. */
function useMost(value: number): number {
  const [most, setMost] = useState(value);
  if (value > most) {
    setMost(value);
  }
  return Math.max(most, value);
}
