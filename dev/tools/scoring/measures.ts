/**
 * The field's usual measures, with mir_eval's conventions. Chord measures are
 * weighted by the time that they can score, and the others count each clip once.
 */
import type { Chart, Segment } from '../../../src/chart/types';
import { semitonesOf } from '../../../src/theory/chords';
import { QUALITIES, type Quality } from '../../../src/theory/types';
import { toneBits } from './harte';
import type { Label, Labels } from './labelledFolder';

const TEMPO_TOLERANCE = 0.04;
const BEAT_TOLERANCE_MS = 70;
const TONES = Object.fromEntries(
  QUALITIES.map(quality => [quality, toneBits(semitonesOf(quality))]),
);

export const MEASURES = [
  'majmin',
  'sevenths',
  'key',
  'tempo',
  'beats',
  'downbeats',
] as const;
export type Measure = (typeof MEASURES)[number];

export type Scored = { chart: Chart; labels: Labels };
/** `value` is from 0 to 1. */
type Mark = { value: number; weight: number };
type ChordMark = Mark & { confidence: number };

/** Only the tones in `mask` are compared, and only labels of these qualities. */
type Vocabulary = { mask: number; qualities: Quality[] };
const TRIADS: Vocabulary = { mask: 0xff, qualities: ['maj', 'min'] };
const SEVENTHS: Vocabulary = {
  mask: 0xfff,
  qualities: ['maj', 'min', '7', 'maj7', 'm7'],
};

const MARKERS: Record<Measure, (scored: Scored) => Mark[]> = {
  majmin: ({ chart, labels }) =>
    markChords(chart.segments, labels.chords, TRIADS),
  sevenths: ({ chart, labels }) =>
    markChords(chart.segments, labels.performed, SEVENTHS),
  key: ({ chart, labels: { key } }) =>
    key
      ? markClip(chart.keyRoot === key.root && chart.keyMode === key.mode)
      : [],
  tempo: ({ chart, labels: { tempoBpm } }) =>
    tempoBpm
      ? markClip(
          Math.abs((chart.tempoBpm ?? 0) / tempoBpm - 1) <= TEMPO_TOLERANCE,
        )
      : [],
  beats: ({ chart, labels }) => markBeats(chart.beatsMs, labels.beats),
  downbeats: ({ chart, labels }) =>
    markBeats(
      chart.beatsMs.filter((_, index) => chart.beatPlaces[index] === 1),
      labels.beats.filter(beat => beat.place === 1),
    ),
};

/** In percent, or null when no clip has the labels for it. */
export function score(measure: Measure, clips: Scored[]): number | null {
  const marks = clips.flatMap(MARKERS[measure]);
  return marks.length === 0 ? null : meanPercent(marks);
}

/** `majmin` and mean confidence in each fifth of the time, least confident first, in percent. */
export function scoreByConfidence(
  clips: Scored[],
): { right: number; confidence: number }[] {
  const marks = clips
    .flatMap(({ chart, labels }) =>
      markChords(chart.segments, labels.chords, TRIADS),
    )
    .sort((a, b) => a.confidence - b.confidence);
  const total = marks.reduce((sum, mark) => sum + mark.weight, 0);
  const fifths: ChordMark[][] = [[], [], [], [], []];
  let before = 0;
  for (const mark of marks) {
    fifths[Math.min(4, Math.floor((5 * before) / total))].push(mark);
    before += mark.weight;
  }
  return fifths
    .filter(fifth => fifth.length > 0)
    .map(fifth => ({
      right: meanPercent(fifth),
      confidence: meanPercent(
        fifth.map(mark => ({ ...mark, value: mark.confidence })),
      ),
    }));
}

function meanPercent(marks: Mark[]): number {
  const earned = marks.reduce((sum, mark) => sum + mark.value * mark.weight, 0);
  return (100 * earned) / marks.reduce((sum, mark) => sum + mark.weight, 0);
}

function markClip(value: boolean | number): Mark[] {
  return [{ value: Number(value), weight: 1 }];
}

function markChords(
  segments: Segment[],
  labels: Label[],
  { mask, qualities }: Vocabulary,
): ChordMark[] {
  const known = [0, ...qualities.map(quality => TONES[quality] & mask)];
  return labels.flatMap(({ startMs, endMs, harmony }) => {
    if (!harmony || !known.includes(harmony.tones & mask)) {
      return [];
    }
    return segments
      .filter(segment => segment.startMs < endMs && segment.endMs > startMs)
      .map(segment => {
        const tones = segment.root === null ? 0 : TONES[segment.quality];
        return {
          value: Number(
            segment.root === harmony.root &&
              ((tones ^ harmony.tones) & mask) === 0,
          ),
          weight:
            Math.min(endMs, segment.endMs) - Math.max(startMs, segment.startMs),
          confidence: segment.confidence,
        };
      });
  });
}

/** The F-measure, in which a found beat can match one labelled beat. */
function markBeats(foundMs: number[], labelled: Labels['beats']): Mark[] {
  let matches = 0;
  let next = 0;
  for (const { ms } of labelled) {
    while (foundMs[next] < ms - BEAT_TOLERANCE_MS) {
      next++;
    }
    if (foundMs[next] <= ms + BEAT_TOLERANCE_MS) {
      matches++;
      next++;
    }
  }
  return labelled.length > 0
    ? markClip((2 * matches) / (foundMs.length + labelled.length))
    : [];
}
