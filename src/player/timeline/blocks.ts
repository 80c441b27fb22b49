import { segmentIndexAt, type Span } from '../../chart/lookups';
import type { Segment } from '../../chart/types';
import { rowStartMs, xInRow, type Ruling } from './grid';

/** The part of a span that lies in one row, in whole dp. */
export type Piece = {
  left: number;
  width: number;
  /** False for the remainder of a span that began in an earlier row. */
  startsHere: boolean;
  endsHere: boolean;
};

export type Block = Piece & { segment: Segment };

export function pieceInRow(
  span: Span,
  grid: Ruling,
  row: number,
): Piece | null {
  const fromMs = Math.max(span.startMs, rowStartMs(grid, row));
  const toMs = Math.min(span.endMs, rowStartMs(grid, row + 1));
  if (toMs <= fromMs) {
    return null;
  }
  const left = Math.round(xInRow(grid, row, fromMs));
  return {
    left,
    width: Math.round(xInRow(grid, row, toMs)) - left,
    startsHere: fromMs === span.startMs,
    endsHere: toMs === span.endMs,
  };
}

export function blocksInRow(
  segments: Segment[],
  grid: Ruling,
  row: number,
): Block[] {
  const first = segmentIndexAt(segments, rowStartMs(grid, row));
  const last = segmentIndexAt(segments, rowStartMs(grid, row + 1));
  return segments.slice(first, last + 1).flatMap(segment => {
    const piece = pieceInRow(segment, grid, row);
    return piece ? { ...piece, segment } : [];
  });
}
