import type { Span } from '../../chart/lookups';
import type { LoopEnd } from '../loopEnds';
import { ROW_DP, rowAt, rowEndingAt, xInRow, type Grid } from './grid';

/** Half a touch target. */
const REACH_DP = 24;

export function handlePlace(
  grid: Grid,
  loop: Span,
  end: LoopEnd,
): { row: number; x: number } {
  'worklet';
  const row =
    end === 'startMs'
      ? rowAt(grid, loop.startMs)
      : rowEndingAt(grid, loop.endMs);
  return { row, x: xInRow(grid, row, loop[end]) };
}

/** The nearer end of the loop within a finger's reach. `y` includes the scroll. */
export function handleAt(
  grid: Grid,
  loop: Span,
  x: number,
  y: number,
): LoopEnd | null {
  'worklet';
  const distanceTo = (end: LoopEnd): number => {
    const place = handlePlace(grid, loop, end);
    return place.row === Math.floor(y / ROW_DP)
      ? Math.abs(place.x - x)
      : Infinity;
  };
  const nearer =
    distanceTo('startMs') < distanceTo('endMs') ? 'startMs' : 'endMs';
  return distanceTo(nearer) <= REACH_DP ? nearer : null;
}
