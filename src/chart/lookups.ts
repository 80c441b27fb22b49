import { lastIndexAtMost } from '../common/numbers';
import type { Chord, Key } from '../theory/types';
import type { Chart, KeyAndTempo, Part, Segment } from './types';

const DOUBTFUL_BELOW_CONFIDENCE = 0.6;

export type Span = { startMs: number; endMs: number };

export function chordOf({ root, quality, bass }: Segment): Chord | null {
  return root === null ? null : { root, quality, bass };
}

export function keyOf({ keyRoot, keyMode }: KeyAndTempo): Key | null {
  return keyRoot === null || keyMode === null
    ? null
    : { root: keyRoot, mode: keyMode };
}

export function isDoubtful({ root, confidence }: Segment): boolean {
  return root !== null && confidence < DOUBTFUL_BELOW_CONFIDENCE;
}

export function segmentIndexAt(segments: Segment[], ms: number): number {
  return spanIndexAt(segments, ms);
}

export function segmentAt(segments: Segment[], ms: number): Segment {
  return segments[segmentIndexAt(segments, ms)];
}

/** The talk after a part belongs to it, as does all before the first. −1 without parts. */
export function partIndexAt({ parts }: Chart, ms: number): number {
  return spanIndexAt(parts, ms);
}

export function partAt(chart: Chart, ms: number): Part | null {
  return chart.parts[partIndexAt(chart, ms)] ?? null;
}

export function keyAt(chart: Chart, ms: number): Key | null {
  return keyOf(partAt(chart, ms) ?? chart);
}

export function partName({ parts }: Chart, index: number): string {
  return parts[index].name ?? `Part ${index + 1}`;
}

/** Null for a single song, which needs no name beside its title. */
export function rehearsalPartName(chart: Chart, index: number): string | null {
  return chart.parts.length > 1 ? partName(chart, index) : null;
}

/** All the time that `partIndexAt` gives to a part. */
export function partReach({ parts }: Chart, index: number): Span {
  return {
    startMs: index > 0 ? parts[index].startMs : 0,
    endMs: parts[index + 1]?.startMs ?? Infinity,
  };
}

/** The segments under a span, with the first and last cut to fit it. */
export function segmentsIn(
  segments: Segment[],
  { startMs, endMs }: Span,
): Segment[] {
  return segments
    .slice(
      segmentIndexAt(segments, startMs),
      segmentIndexAt(segments, endMs) + 1,
    )
    .map(segment => ({
      ...segment,
      startMs: Math.max(segment.startMs, startMs),
      endMs: Math.min(segment.endMs, endMs),
    }))
    .filter(segment => lengthOf(segment) > 0);
}

export function lengthOf({ startMs, endMs }: Span): number {
  'worklet';
  return endMs - startMs;
}

export function longestOf<T extends Span>(spans: T[]): T {
  'worklet';
  return spans.reduce((best, span) =>
    lengthOf(span) > lengthOf(best) ? span : best,
  );
}

function spanIndexAt(spans: Span[], ms: number): number {
  const begun = lastIndexAtMost(
    spans.length,
    index => spans[index].startMs,
    ms,
  );
  return spans.length > 0 ? Math.max(0, begun) : -1;
}
