import type { Span } from '../../chart/lookups';
import { limitScroll, ROW_DP, rowAt, rowEndingAt, type Grid } from './grid';

/** With fewer rows in view, none is spent on what has been played. */
const ROWS_FOR_A_LOOK_BACK = 4;

/** The row sits near the top, and a loop that fits holds still. */
export function readingScroll(
  grid: Grid,
  positionMs: number,
  loop: Span | null,
): number {
  'worklet';
  const rowsInView = Math.floor(grid.height / ROW_DP);
  const lookBack = rowsInView >= ROWS_FOR_A_LOOK_BACK ? 1 : 0;
  let topRow = rowAt(grid, positionMs) - lookBack;
  if (loop && positionMs >= loop.startMs && positionMs < loop.endMs) {
    const firstRow = rowAt(grid, loop.startMs);
    const spareRows =
      rowsInView - (rowEndingAt(grid, loop.endMs) - firstRow + 1);
    if (spareRows >= 0) {
      topRow = firstRow - Math.min(lookBack, spareRows);
    }
  }
  return limitScroll(grid, topRow * ROW_DP);
}

/** Whether the row and the next are in view. While paused, nothing moves if they are. */
export function isInView(
  grid: Grid,
  positionMs: number,
  scrollY: number,
): boolean {
  'worklet';
  const top = rowAt(grid, positionMs) * ROW_DP - scrollY;
  return top >= 0 && top + 2 * ROW_DP <= grid.height;
}
