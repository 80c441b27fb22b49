/** Where a split or a nudged edge lands: on the pulse, when there is one. */
import { lastIndexAtMost } from '../common/numbers';
import { LONGEST_BEAT_MS, MIN_SEGMENT_MS } from './limits';
import type { Span } from './lookups';

const NUDGE_MS = 100;
/** An edge this near a beat is on it already. */
const ON_BEAT_MS = 60;

/** The playhead if it is in the block, or else the middle. Null if the block is too short. */
export function splitPoint(
  block: Span,
  beatsMs: number[],
  playheadMs: number,
): number | null {
  const middleMs = (block.startMs + block.endMs) / 2;
  const [nearestBeatMs = middleMs] = beatsAround(beatsMs, middleMs).sort(
    (a, b) => Math.abs(a - middleMs) - Math.abs(b - middleMs),
  );
  const fits = (ms: number): boolean =>
    ms >= block.startMs + MIN_SEGMENT_MS && ms <= block.endMs - MIN_SEGMENT_MS;
  return (
    [playheadMs, nearestBeatMs, middleMs].map(Math.round).find(fits) ?? null
  );
}

/** The next beat or offbeat, since chords are often pushed by half a beat. */
export function nudge(
  edgeMs: number,
  direction: number,
  beatsMs: number[],
): number {
  const distances = beatsAround(beatsMs, edgeMs)
    .flatMap((ms, index, beats) =>
      beats[index + 1] - ms <= LONGEST_BEAT_MS
        ? [ms, (ms + beats[index + 1]) / 2, beats[index + 1]]
        : [],
    )
    .map(ms => (ms - edgeMs) * direction)
    .filter(ms => ms > ON_BEAT_MS && ms <= LONGEST_BEAT_MS / 2);
  const distance = distances.length > 0 ? Math.min(...distances) : NUDGE_MS;
  return Math.round(edgeMs + direction * distance);
}

/** Up to two beats on either side. */
function beatsAround(beatsMs: number[], ms: number): number[] {
  const before = lastIndexAtMost(beatsMs.length, index => beatsMs[index], ms);
  return beatsMs.slice(Math.max(0, before - 1), before + 3);
}
