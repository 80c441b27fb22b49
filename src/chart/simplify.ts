import { isSuspended, sameChord, triadOf } from '../theory/chords';
import { keyTriadOn } from '../theory/scales';
import type { Chord, Key } from '../theory/types';
import { chordOf, keyAt } from './lookups';
import type { Chart, Segment } from './types';

/**
 * The chart in triads. Neighbours that become equal are joined; those that
 * were equal already are the user's own split, and stay apart.
 */
export function simplifyChart(chart: Chart): Chart {
  const segments: Segment[] = [];
  let previous: Chord | null = null;
  for (const segment of chart.segments) {
    const chord = chordOf(segment);
    const triad = chord && simpleChord(chord, keyAt(chart, segment.startMs));
    const last = segments.at(-1);
    if (
      last &&
      sameChord(chordOf(last), triad) &&
      !sameChord(previous, chord)
    ) {
      last.endMs = segment.endMs;
      last.confidence = Math.max(last.confidence, segment.confidence);
    } else {
      segments.push({ ...segment, ...triad });
    }
    previous = chord;
  }
  return { ...chart, segments };
}

/** A suspension resolves to the third that the key gives it. */
export function simpleChord(chord: Chord, key: Key | null): Chord {
  if (!isSuspended(chord)) {
    return triadOf(chord);
  }
  const quality = keyTriadOn(chord.root, key) === 'maj' ? 'maj' : 'min';
  return { root: chord.root, quality, bass: null };
}
