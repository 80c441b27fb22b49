/**
 * The rows near the view, on two canvases that leapfrog each other out of
 * sight. Scrolling only moves them: one is drawn anew about once a screenful.
 */
import { useState, type ReactElement } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ROW_DP, type Grid } from './grid';
import { Page } from './Page';
import type { Viewport } from './useViewport';

/** A page is drawn when the view comes this near, which gives a fling time. */
const LEAD_ROWS = 1.5;

type Reach = { first: number; last: number };
type Props = { viewport: Viewport; grid: Grid };

export function Pages({
  viewport: { scrollY, initialScrollY },
  grid,
}: Props): ReactElement[] {
  // Pages are counted from the opening view, which then needs only one canvas.
  const originRow = Math.floor(initialScrollY / ROW_DP - LEAD_ROWS);
  const rowsInView = grid.height / ROW_DP;
  // They never shrink, so that a banner's coming and going resizes no canvas.
  const rowCount = useMost(
    Math.ceil(rowsInView + LEAD_ROWS + Math.ceil(LEAD_ROWS)),
  );

  const [{ first, last }, setReach] = useState<Reach>({ first: 0, last: 0 });
  useAnimatedReaction(
    (): Reach => {
      const topRow = scrollY.get() / ROW_DP - originRow;
      return {
        first: Math.floor((topRow - LEAD_ROWS) / rowCount),
        last: Math.floor((topRow + rowsInView + LEAD_ROWS) / rowCount),
      };
    },
    (reach, previous) => {
      if (reach.first !== previous?.first || reach.last !== previous.last) {
        scheduleOnRN(setReach, reach);
      }
    },
  );

  const canvasCount = useMost(first === 0 && last === 0 ? 1 : 2);
  return Array.from({ length: canvasCount }, (_, canvas) => {
    const page =
      [first, last].find(each => Math.abs(each % 2) === canvas) ?? first + 1;
    return (
      <Page
        key={canvas}
        grid={grid}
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
