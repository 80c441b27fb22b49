import { QUALITIES, type Chord } from '../theory/types';
import type { Span } from './lookups';
import type { Segment } from './types';

export type ChordTime = { chord: Chord; ms: number };

/**
 * How long each chord is held within `span`, in order of first appearance.
 * A slash chord counts as its plain chord, since the grip is the same.
 */
export function chordTimes(
  segments: Segment[],
  span: Span | null,
): ChordTime[] {
  const from = span?.startMs ?? 0;
  const to = span?.endMs ?? Infinity;
  const times = new Map<number, ChordTime>();
  for (const { root, quality, startMs, endMs } of segments) {
    const ms = Math.min(endMs, to) - Math.max(startMs, from);
    if (root !== null && ms > 0) {
      const id = root * QUALITIES.length + QUALITIES.indexOf(quality);
      const time = times.get(id);
      if (time) {
        time.ms += ms;
      } else {
        times.set(id, { chord: { root, quality, bass: null }, ms });
      }
    }
  }
  return [...times.values()];
}
