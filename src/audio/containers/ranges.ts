import type { Range } from './types';

/** Joins each piece to the one before where they touch. */
export function mergeRanges(starts: number[], sizes: number[]): Range[] {
  const ranges = [];
  let last = { start: 0, end: -1 };
  for (let i = 0; i < starts.length; i++) {
    const start = starts[i];
    if (start !== last.end) {
      last = { start, end: start };
      ranges.push(last);
    }
    last.end = start + sizes[i];
  }
  return ranges;
}
