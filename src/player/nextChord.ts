/** What comes next, and when: the card's right-hand side. */
import { LONGEST_BEAT_MS } from '../chart/limits';
import { chordOf, lengthOf, segmentIndexAt, type Span } from '../chart/lookups';
import type { Segment } from '../chart/types';
import { clamp, lastIndexAtMost } from '../common/numbers';
import { formatTime } from '../common/time';
import { sameChord } from '../theory/chords';

/** Beats that seem to slow by more than this have some missing between them. */
const MAX_SLOWING = 1.15;
/** A chord struck this share of a beat early is on that beat. */
const EARLY_SHARE = 0.25;
const MINUTE_MS = 60_000;

/** `route` is what plays until then: two spans when it wraps round the loop. */
export type Change = { index: number; route: Span[] };

/** Skips no-chord stretches and equal neighbours. Null after the last chord. */
export function nextChange(
  segments: Segment[],
  positionMs: number,
  loop: Span | null,
): Change | null {
  const here = segmentIndexAt(segments, positionMs);
  const current = chordOf(segments[here]);

  function changeWithin({ startMs, endMs }: Span): Change | null {
    for (
      let index = segmentIndexAt(segments, startMs);
      index < segments.length && segments[index].startMs < endMs;
      index++
    ) {
      const chord = chordOf(segments[index]);
      if (chord && !sameChord(chord, current)) {
        return {
          index,
          route: [
            { startMs, endMs: Math.max(startMs, segments[index].startMs) },
          ],
        };
      }
    }
    return null;
  }

  if (!loop || positionMs >= loop.endMs) {
    return changeWithin({ startMs: positionMs, endMs: Infinity });
  }
  const restOfPass = { startMs: positionMs, endMs: loop.endMs };
  const inThisPass = changeWithin(restOfPass);
  if (inThisPass) {
    return inThisPass;
  }
  // A loop of one chord counts down to its own start.
  const { index, route } = changeWithin(loop) ?? {
    index: segmentIndexAt(segments, loop.startMs),
    route: [],
  };
  return { index, route: [restOfPass, ...route] };
}

/** In real time, so at half speed it is twice the song's. */
export function formatCountdown(route: Span[], speedPercent: number): string {
  const songMs = route.reduce((sum, span) => sum + lengthOf(span), 0);
  const realMs = (songMs * 100) / speedPercent;
  return realMs < MINUTE_MS
    ? `in ${(realMs / 1000).toFixed(1)} s`
    : `in ${formatTime(realMs)}`;
}

/** Counts the beat now sounding too. Null where the pulse is unsure. */
export function countBeats(beatsMs: number[], route: Span[]): number | null {
  let count = 0;
  for (const { startMs, endMs } of route) {
    const from = pulseAt(beatsMs, startMs);
    const to = pulseAt(beatsMs, endMs);
    if (
      !from ||
      !to ||
      endMs - startMs > (to.beats - from.beats + 1) * from.beatMs * MAX_SLOWING
    ) {
      return null;
    }
    count += Math.round(to.beats) - Math.floor(from.beats + EARLY_SHARE);
  }
  return Math.max(1, count);
}

/** `beats` is the beat's index plus the share of it that has passed. */
function pulseAt(
  beatsMs: number[],
  ms: number,
): { beats: number; beatMs: number } | null {
  const last = lastIndexAtMost(beatsMs.length, index => beatsMs[index], ms);
  // Just outside a run of beats, its first or last beat gives the pace.
  for (const near of [last, last + 1, last - 1]) {
    const index = clamp(near, 0, beatsMs.length - 2);
    const beatMs = beatsMs[index + 1] - beatsMs[index];
    const share = (ms - beatsMs[index]) / beatMs;
    if (beatMs <= LONGEST_BEAT_MS && share >= -1 && share <= 2) {
      return { beats: index + share, beatMs };
    }
  }
  return null;
}
