import { clamp } from '../../common/numbers';
import { MAX_ZOOM_SECONDS, MIN_ZOOM_SECONDS } from '../../prefs/uiPrefs';
import { limitScroll, ROW_DP, rowAt, type Grid } from './grid';

/** The seconds that a row will hold once its blocks are `scale` times as wide. */
export function pinchedSeconds(grid: Grid, scale: number): number {
  'worklet';
  return clamp(grid.rowMs / 1000 / scale, MIN_ZOOM_SECONDS, MAX_ZOOM_SECONDS);
}

/** The scroll that leaves `anchorMs` at the same height once the rows are wrapped anew. */
export function scrollAfterZoom(
  before: Grid,
  after: Grid,
  anchorMs: number,
  scrollY: number,
): number {
  'worklet';
  const rowsMoved = rowAt(after, anchorMs) - rowAt(before, anchorMs);
  return limitScroll(after, scrollY + rowsMoved * ROW_DP);
}
