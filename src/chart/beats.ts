import { median } from '../common/median';
import type { Span } from './lookups';
import type { Chart } from './types';

/** A gap of this many usual beats means that the pulse was lost. */
const LOST_PULSE_BEATS = 1.75;

/** `place` counts from 1 in the bar, and is 0 where the bar is unsure. */
export type Beat = Span & { place: number };

/** The beats within a span, in stretches of unbroken pulse. */
export function beatRuns({ beatsMs, beatPlaces }: Chart, span: Span): Beat[][] {
  const beats = beatsMs
    .map((startMs, index) => ({ startMs, place: beatPlaces[index] }))
    .filter(({ startMs }) => startMs >= span.startMs && startMs < span.endMs);
  const gaps = beats
    .slice(1)
    .map(({ startMs }, index) => startMs - beats[index].startMs);
  const usualMs = median(gaps) ?? 0;
  const isUnbroken = (gap: number): boolean =>
    gaps[gap] < usualMs * LOST_PULSE_BEATS;

  const runs: Beat[][] = [];
  beats.forEach((beat, index) => {
    if (!isUnbroken(index - 1)) {
      runs.push([]);
    }
    const lengthMs = isUnbroken(index) ? gaps[index] : usualMs;
    runs[runs.length - 1].push({ ...beat, endMs: beat.startMs + lengthMs });
  });
  return runs;
}

/** 0 where no bar is sure. */
export function beatsPerBar(beats: Beat[]): number {
  return beats.reduce((most, { place }) => Math.max(most, place), 0);
}
