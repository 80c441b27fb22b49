/**
 * Where a moment lies among the wrapped rows. Row numbers have no fixed zero:
 * zooming moves the grid's origin, so the row under the fingers keeps its
 * number and the view need not scroll. All of it runs on the UI thread too.
 */
import { clamp } from '../../common/numbers';
import { MAX_ZOOM_SECONDS, MIN_ZOOM_SECONDS } from '../../prefs/uiPrefs';

/** A row is a strip for its time, then its blocks. */
export const STRIP_DP = 17;
export const BLOCK_DP = 57;
export const ROW_DP = STRIP_DP + BLOCK_DP;
/** How far the playhead reaches above and below the blocks. */
export const OVERHANG_DP = 4;
/** The view spans the page's margins, where a loop's end can still be grabbed. */
export const GUTTER_DP = 16;

/** Row `n` starts at `originMs + n * rowMs`. */
export type Grid = { rowMs: number; originMs: number };

/** The rows' width and the view's height, in dp. */
export type Frame = { width: number; height: number; durationMs: number };

/** The row number, plus the share of that row that lies before `ms`. */
function rowsTo(grid: Grid, ms: number): number {
  'worklet';
  return (ms - grid.originMs) / grid.rowMs;
}

export function rowAt(grid: Grid, ms: number): number {
  'worklet';
  return Math.floor(rowsTo(grid, ms));
}

/** What ends exactly on a row's edge belongs to the row that it fills. */
export function rowEndingAt(grid: Grid, ms: number): number {
  'worklet';
  return Math.ceil(rowsTo(grid, ms)) - 1;
}

export function playingRow(grid: Grid, frame: Frame, ms: number): number {
  'worklet';
  return Math.min(rowAt(grid, ms), rowEndingAt(grid, frame.durationMs));
}

export function rowStartMs(grid: Grid, row: number): number {
  'worklet';
  return grid.originMs + row * grid.rowMs;
}

export function xInRow(
  grid: Grid,
  frame: Frame,
  row: number,
  ms: number,
): number {
  'worklet';
  return GUTTER_DP + (rowsTo(grid, ms) - row) * frame.width;
}

/** `y` includes the scroll. The result may lie outside the recording. */
export function timeAt(grid: Grid, frame: Frame, x: number, y: number): number {
  'worklet';
  const share = clamp(x - GUTTER_DP, 0, frame.width - 1) / frame.width;
  return rowStartMs(grid, Math.floor(y / ROW_DP) + share);
}

export function scrollLimits(grid: Grid, frame: Frame): [number, number] {
  'worklet';
  const top = rowAt(grid, 0) * ROW_DP;
  const bottom =
    (rowEndingAt(grid, frame.durationMs) + 1) * ROW_DP + OVERHANG_DP;
  return [top, Math.max(top, bottom - frame.height)];
}

export function limitScroll(grid: Grid, frame: Frame, scrollY: number): number {
  'worklet';
  const limits = scrollLimits(grid, frame);
  return clamp(scrollY, limits[0], limits[1]);
}

/** Mid-pinch: `anchorMs` stays exactly where it was. */
export function pinchGrid(start: Grid, anchorMs: number, scale: number): Grid {
  'worklet';
  const rowMs = clamp(
    start.rowMs / scale,
    MIN_ZOOM_SECONDS * 1000,
    MAX_ZOOM_SECONDS * 1000,
  );
  return { rowMs, originMs: anchorMs - rowsTo(start, anchorMs) * rowMs };
}

/** At rest: the recording starts a row, and `anchorMs` keeps its row. */
export function restingGrid(from: Grid, anchorMs: number, rowMs: number): Grid {
  'worklet';
  const rowsBefore = Math.floor(anchorMs / rowMs);
  return { rowMs, originMs: (rowsBefore - rowAt(from, anchorMs)) * rowMs };
}
