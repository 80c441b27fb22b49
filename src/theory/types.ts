/** Semitones above C, 0 to 11. */
export type PitchClass = number;

export const QUALITIES = [
  'maj',
  'min',
  '7',
  'maj7',
  'm7',
  'dim',
  'aug',
  'sus2',
  'sus4',
] as const;
export type Quality = (typeof QUALITIES)[number];

/** `bass` is null when the root is the lowest note. */
export type Chord = {
  root: PitchClass;
  quality: Quality;
  bass: PitchClass | null;
};

export type Mode = 'major' | 'minor';
export type Key = { root: PitchClass; mode: Mode };

/** Added ninths are offered as variations, but never detected. */
export type PlayableQuality = Quality | 'add9' | 'madd9';
export type PlayableChord = Omit<Chord, 'quality'> & {
  quality: PlayableQuality;
};

/** What lies between the recorded pitch and the shape under the fingers. */
export type Shift = { capo: number; transpose: number };
