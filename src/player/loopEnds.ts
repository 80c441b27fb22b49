/** Where a loop's ends may rest. */
import { segmentAt, type Span } from '../chart/lookups';
import type { Chart, Segment } from '../chart/types';
import { clamp, lastIndexAtMost } from '../common/numbers';

const MIN_LOOP_MS = 250;
/** A chord change this near wins over a beat. */
const CHANGE_PULL_MS = 250;
/** The step where there is no beat to rest on. */
const FREE_STEP_MS = 500;

export type LoopEnd = keyof Span;

/** The two chords may be tapped in either order, or be the same one. */
export function loopAround(one: Span, other: Span): Span {
  return {
    startMs: Math.min(one.startMs, other.startMs),
    endMs: Math.max(one.endMs, other.endMs),
  };
}

/** Moves an end to the chord change or beat near `ms`. */
export function dragLoopEnd(
  chart: Chart,
  loop: Span,
  end: LoopEnd,
  ms: number,
): Span {
  return withEnd(loop, end, restingPoint(chart, ms));
}

/** Moves an end to the chord change before or after it. */
export function stepLoopEnd(
  segments: Segment[],
  loop: Span,
  end: LoopEnd,
  direction: 1 | -1,
): Span {
  const ms =
    direction === 1
      ? segmentAt(segments, loop[end]).endMs
      : segmentAt(segments, loop[end] - 1).startMs;
  return withEnd(loop, end, ms);
}

/** The same object if the end stays, or would cross the other. */
function withEnd(loop: Span, end: LoopEnd, ms: number): Span {
  const moved = { ...loop, [end]: ms };
  return ms === loop[end] || moved.endMs - moved.startMs < MIN_LOOP_MS
    ? loop
    : moved;
}

function restingPoint({ segments, beatsMs }: Chart, draggedMs: number): number {
  const { startMs, endMs } = segmentAt(segments, draggedMs);
  const ms = clamp(draggedMs, startMs, endMs);
  const beat = lastIndexAtMost(beatsMs.length, index => beatsMs[index], ms);
  return (
    nearest([startMs, endMs], ms, CHANGE_PULL_MS) ??
    nearest(beatsMs.slice(Math.max(0, beat), beat + 2), ms, FREE_STEP_MS) ??
    Math.round(ms / FREE_STEP_MS) * FREE_STEP_MS
  );
}

function nearest(
  timesMs: number[],
  ms: number,
  withinMs: number,
): number | undefined {
  const distance = (timeMs: number): number => Math.abs(timeMs - ms);
  return timesMs
    .filter(timeMs => distance(timeMs) <= withinMs)
    .sort((a, b) => distance(a) - distance(b))[0];
}
