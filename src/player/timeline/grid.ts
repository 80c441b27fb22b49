/** Where a moment lies among the wrapped rows. All of it runs on the UI thread too. */
import { clamp } from '../../common/numbers';

/** A row is a strip for its time, then its blocks. */
export const STRIP_DP = 17;
export const BLOCK_DP = 57;
export const ROW_DP = STRIP_DP + BLOCK_DP;
/** How far the playhead reaches above and below the blocks. */
export const OVERHANG_DP = 4;
/** The view spans the page's margins, where a loop's end can still be grabbed. */
export const GUTTER_DP = 16;

/** How time is laid out in rows, each `width` dp long. */
export type Ruling = { rowMs: number; durationMs: number; width: number };

/** The rows in a view that is `height` dp tall. */
export type Grid = Ruling & { height: number };

/** What ends exactly on a row's edge belongs to the row that it fills. */
export function rowEndingAt(grid: Grid, ms: number): number {
  'worklet';
  return Math.ceil(ms / grid.rowMs) - 1;
}

export function rowAt(grid: Grid, ms: number): number {
  'worklet';
  return Math.min(
    Math.floor(ms / grid.rowMs),
    rowEndingAt(grid, grid.durationMs),
  );
}

export function rowStartMs(grid: Ruling, row: number): number {
  'worklet';
  return row * grid.rowMs;
}

export function xInRow(grid: Ruling, row: number, ms: number): number {
  'worklet';
  return GUTTER_DP + (ms / grid.rowMs - row) * grid.width;
}

/** `y` includes the scroll. The result may lie outside the recording. */
export function timeAt(grid: Grid, x: number, y: number): number {
  'worklet';
  const share = clamp(x - GUTTER_DP, 0, grid.width - 1) / grid.width;
  return rowStartMs(grid, Math.floor(y / ROW_DP) + share);
}

export function maxScroll(grid: Grid): number {
  'worklet';
  const rows = rowAt(grid, grid.durationMs) + 1;
  return Math.max(0, rows * ROW_DP + OVERHANG_DP - grid.height);
}

export function limitScroll(grid: Grid, scrollY: number): number {
  'worklet';
  return clamp(scrollY, 0, maxScroll(grid));
}
