import { lastIndexAtMost } from '../common/numbers';
import type { Chord, Key } from '../theory/types';
import type { Chart, KeyAndTempo, Part, Segment } from './types';

const DOUBTFUL_BELOW_CONFIDENCE = 0.5;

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

function spanIndexAt(spans: Span[], ms: number): number {
  const begun = lastIndexAtMost(
    spans.length,
    index => spans[index].startMs,
    ms,
  );
  return spans.length > 0 ? Math.max(0, begun) : -1;
}
