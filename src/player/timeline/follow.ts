import type { Span } from '../../chart/lookups';
import {
  limitScroll,
  playingRow,
  ROW_DP,
  rowAt,
  rowEndingAt,
  type Frame,
  type Grid,
} from './grid';

/** With fewer rows in view, none is spent on what has been played. */
const ROWS_FOR_A_LOOK_BACK = 4;

/** While playing: the row sits near the top, and a loop that fits holds still. */
export function readingScroll(
  grid: Grid,
  frame: Frame,
  positionMs: number,
  loop: Span | null,
): number {
  'worklet';
  const rowsInView = Math.floor(frame.height / ROW_DP);
  const lookBack = rowsInView >= ROWS_FOR_A_LOOK_BACK ? 1 : 0;
  let topRow = playingRow(grid, frame, positionMs) - lookBack;
  if (loop && positionMs >= loop.startMs && positionMs < loop.endMs) {
    const firstRow = rowAt(grid, loop.startMs);
    const spareRows =
      rowsInView - (rowEndingAt(grid, loop.endMs) - firstRow + 1);
    if (spareRows >= 0) {
      topRow = firstRow - Math.min(lookBack, spareRows);
    }
  }
  return limitScroll(grid, frame, topRow * ROW_DP);
}

/** While paused: nothing moves if the row and the next are in view, so a tapped block stays put. */
export function revealingScroll(
  grid: Grid,
  frame: Frame,
  positionMs: number,
  scrollY: number,
): number {
  'worklet';
  const top = playingRow(grid, frame, positionMs) * ROW_DP - scrollY;
  const isInView = top >= 0 && top + 2 * ROW_DP <= frame.height;
  return isInView ? scrollY : readingScroll(grid, frame, positionMs, null);
}
