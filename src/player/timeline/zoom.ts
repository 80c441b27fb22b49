import { clamp } from '../../common/numbers';
import { MAX_ZOOM_SECONDS, MIN_ZOOM_SECONDS } from '../../prefs/uiPrefs';
import { limitScroll, ROW_DP, rowAt, timeAt, type Grid } from './grid';

/** The seconds that a row will hold once its blocks are `scale` times as wide. */
export function pinchedSeconds(grid: Grid, scale: number): number {
  'worklet';
  return clamp(grid.rowMs / 1000 / scale, MIN_ZOOM_SECONDS, MAX_ZOOM_SECONDS);
}

/** What a zoom from the menu holds still: the playhead, or the nearest moment to it in view. */
export function nearestInView(grid: Grid, ms: number, scrollY: number): number {
  const lastMs = timeAt(grid, grid.width, scrollY + grid.height - ROW_DP);
  return clamp(ms, timeAt(grid, 0, scrollY), lastMs);
}

/** The scroll that leaves `anchorMs` at the same height once the rows are wrapped anew. */
export function scrollAfterZoom(
  before: Grid,
  after: Grid,
  anchorMs: number,
  scrollY: number,
): number {
  const rowsMoved = rowAt(after, anchorMs) - rowAt(before, anchorMs);
  return limitScroll(after, scrollY + rowsMoved * ROW_DP);
}
