import { isSuspended, sameChord, triadOf } from '../theory/chords';
import { keyTriadOn } from '../theory/scales';
import type { Chord } from '../theory/types';
import { chordOf, keyAt } from './lookups';
import type { Chart, Segment } from './types';

/** The chart in triads, with neighbours that become equal joined. */
export function simplifyChart(chart: Chart): Chart {
  const segments: Segment[] = [];
  for (const segment of chart.segments) {
    const triad = simpleChordOf(segment, chart);
    const last = segments.at(-1);
    if (last && sameChord(chordOf(last), triad)) {
      last.endMs = segment.endMs;
      last.confidence = Math.max(last.confidence, segment.confidence);
    } else {
      segments.push({ ...segment, ...triad });
    }
  }
  return { ...chart, segments };
}

function simpleChordOf(segment: Segment, chart: Chart): Chord | null {
  const chord = chordOf(segment);
  if (!chord || !isSuspended(chord)) {
    return chord && triadOf(chord);
  }
  const third = keyTriadOn(chord.root, keyAt(chart, segment.startMs));
  return { ...triadOf(chord), quality: third === 'maj' ? 'maj' : 'min' };
}
