import { chordOf, keyAt } from '../chart/lookups';
import type { Chart, Segment } from '../chart/types';
import { displayChord, type ChordDisplay } from '../theory/display';
import type { Shift } from '../theory/types';

/** A block as it reads in the key of its own part. */
export function displaySegment(
  chart: Chart,
  segment: Segment,
  shift: Shift,
): ChordDisplay {
  return displayChord(chordOf(segment), keyAt(chart, segment.startMs), shift);
}
