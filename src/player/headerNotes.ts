import { keyOf, rehearsalPartName } from '../chart/lookups';
import type { Chart } from '../chart/types';
import { recordedKeyNote } from '../theory/display';
import type { Shift } from '../theory/types';

/** A guitar at standard pitch still sounds in tune up to here. */
const IN_TUNE_CENTS = 15;

/** What the header adds under the key and tempo, when there is something to say. */
export function headerNotes(
  chart: Chart,
  partIndex: number,
  shift: Shift,
): string[] {
  return [
    rehearsalPartName(chart, partIndex),
    recordedKeyNote(keyOf(chart.parts[partIndex] ?? chart), shift),
    tuningNote(Math.round(chart.tuningCents ?? 0)),
  ].filter(note => note !== null);
}

function tuningNote(cents: number): string | null {
  return Math.abs(cents) > IN_TUNE_CENTS
    ? `≈ ${Math.abs(cents)} cents ${cents < 0 ? 'flat' : 'sharp'}`
    : null;
}
