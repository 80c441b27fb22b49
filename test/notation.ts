/** Chords, keys and charts from the way musicians write them, for readable tests. */
import { Note } from 'tonal';
import { chordOf, keyAt, lengthOf } from '../src/chart/lookups';
import type { Chart, Segment } from '../src/chart/types';
import type { ChartView } from '../src/chart/view';
import { chordName, SUFFIXES } from '../src/theory/names';
import { withPlainAccidentals } from '../src/theory/spelling';
import {
  QUALITIES,
  type Chord,
  type Key,
  type PitchClass,
} from '../src/theory/types';

const DEFAULT_CHORD_SECONDS = 2;

export const PLAIN_VIEW: ChartView = {
  capo: 0,
  transpose: 0,
  leftHanded: false,
  simpleChords: false,
};

export function note(name: string): PitchClass {
  return Note.chroma(withPlainAccidentals(name));
}

/** `F♯m7/A`, or `F#m7/A`. */
export function chord(name: string): Chord {
  const [, root, suffix, bass] =
    /^([A-G][♭♯b#]?)([^/]*)\/?(.*)$/.exec(name) ?? [];
  const quality = QUALITIES.find(candidate => SUFFIXES[candidate] === suffix);
  if (!quality) {
    throw new Error(`Not a chord: ${name}`);
  }
  return { root: note(root), quality, bass: bass ? note(bass) : null };
}

/** `G` or `Em`. */
export function key(name: string): Key {
  const { root, quality } = chord(name);
  return { root, mode: quality === 'min' ? 'minor' : 'major' };
}

type Song = { key?: string; bpm?: number; beatsPerBar?: number };

/** `G C:1 N:0.5`: two seconds a chord unless it says otherwise, and N for no chord. */
export function chart(
  text: string,
  { key: keyText = 'C', bpm, beatsPerBar = 4 }: Song = {},
): Chart {
  let endMs = 0;
  const segments = text.split(' ').map((word): Segment => {
    const [name, seconds = DEFAULT_CHORD_SECONDS] = word.split(':');
    const startMs = endMs;
    endMs += Math.round(Number(seconds) * 1000);
    const heard = name === 'N' ? { ...chord('C'), root: null } : chord(name);
    return { ...heard, startMs, endMs, confidence: 0.9, alternatives: [] };
  });
  const beatMs = bpm ? 60_000 / bpm : Infinity;
  const beats = [...Array(Math.ceil(endMs / beatMs)).keys()];
  const { root: keyRoot, mode: keyMode } = key(keyText);
  const keyAndTempo = { keyRoot, keyMode, tempoBpm: bpm ?? null };
  return {
    ...keyAndTempo,
    segments,
    parts: [{ ...keyAndTempo, startMs: 0, endMs, name: null }],
    beatsMs: beats.map(beat => Math.round(beat * beatMs)),
    beatPlaces: beats.map(beat => beatsPerBar && (beat % beatsPerBar) + 1),
    tuningCents: 0,
  };
}

/** Two songs in one recording, with the first one's key and tempo. */
export function rehearsal(first: Chart, second: Chart): Chart {
  const offsetMs = first.segments[first.segments.length - 1].endMs;
  const later = <T extends { startMs: number; endMs: number }>(span: T): T => ({
    ...span,
    startMs: span.startMs + offsetMs,
    endMs: span.endMs + offsetMs,
  });
  return {
    ...first,
    segments: [...first.segments, ...second.segments.map(later)],
    parts: [...first.parts, ...second.parts.map(later)],
    beatsMs: [...first.beatsMs, ...second.beatsMs.map(ms => ms + offsetMs)],
    beatPlaces: [...first.beatPlaces, ...second.beatPlaces],
  };
}

/** The reverse of `chart`. */
export function written(song: Chart): string {
  return song.segments
    .map(segment => {
      const heard = chordOf(segment);
      const name = heard ? chordName(heard, keyAt(song, segment.startMs)) : 'N';
      const seconds = lengthOf(segment) / 1000;
      return seconds === DEFAULT_CHORD_SECONDS ? name : `${name}:${seconds}`;
    })
    .join(' ');
}
