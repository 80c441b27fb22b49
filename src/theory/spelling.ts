/** Chooses between enharmonic names. Without a key, notes are spelled as in C. */
import { Note, Scale } from 'tonal';
import { INTERVALS, pitchClassesOf } from './chords';
import { degreeOf } from './scales';
import type { Key, Mode, PitchClass, PlayableChord } from './types';

const TONICS: Record<Mode, string[]> = {
  major: 'C Db D Eb E F F# G Ab A Bb B'.split(' '),
  minor: 'C C# D Eb E F F# G G# A Bb B'.split(' '),
};
const STEPS: Record<Mode, string[]> = {
  major: Scale.get('major').intervals,
  minor: Scale.get('minor').intervals,
};
const C_MAJOR: Key = { root: 0, mode: 'major' };
const FIFTHS_PER_SHARP = 7;

export function spellTonic(key: Key): string {
  return engrave(TONICS[key.mode][key.root]);
}

export function spellRoot(chord: PlayableChord, key: Key | null): string {
  return engrave(rootNote(chord, key));
}

/** Stacked from the root, so C♯ is C♯ E♯ G♯; only double accidentals go plain. */
export function spellTones(chord: PlayableChord, key: Key | null): string[] {
  return toneNotes(chord, key).map(note =>
    engrave(Note.accidentals(note).length > 1 ? Note.simplify(note) : note),
  );
}

/** Spelled as a tone of the chord where it is one, and otherwise by the key. */
export function spellBass(
  bass: PitchClass,
  chord: PlayableChord,
  key: Key | null,
): string {
  const tone = pitchClassesOf(chord).indexOf(bass);
  return tone < 0
    ? spellRoot({ root: bass, quality: 'maj', bass: null }, key)
    : engrave(Note.simplify(toneNotes(chord, key)[tone]));
}

/** For text that other programs read, which know only `b` and `#`. */
export function withPlainAccidentals(text: string): string {
  return text.replace(/♭/g, 'b').replace(/♯/g, '#');
}

function rootNote(chord: PlayableChord, key: Key | null): string {
  const { root, mode } = key ?? C_MAJOR;
  const { step, alteration } = degreeOf(chord, { root, mode });
  const scaleNote = Note.transpose(TONICS[mode][root], STEPS[mode][step]);
  return Note.simplify(
    Note.transposeFifths(scaleNote, alteration * FIFTHS_PER_SHARP),
  );
}

function toneNotes(chord: PlayableChord, key: Key | null): string[] {
  return INTERVALS[chord.quality].map(Note.transposeFrom(rootNote(chord, key)));
}

function engrave(note: string): string {
  return note.replace('b', '♭').replace('#', '♯');
}
