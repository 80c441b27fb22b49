/** Where notes and chords sit in a key. Minor means natural minor. */
import { pitchClass, pitchClassesOf } from './chords';
import type {
  Chord,
  Key,
  Mode,
  PitchClass,
  PlayableChord,
  Quality,
} from './types';

const SCALES: Record<Mode, number[]> = {
  major: [0, 2, 4, 5, 7, 9, 11],
  minor: [0, 2, 3, 5, 7, 8, 10],
};
const TRIADS: Quality[] = ['maj', 'min', 'dim'];

/** `step` counts from 0 at the tonic; `alteration` is in semitones. */
type Degree = { step: number; alteration: -1 | 0 | 1 };

/**
 * An outside root is the degree above, flattened. It is the degree below,
 * sharpened, under a diminished chord and where minor borrows from major.
 */
export function degreeOf({ root, quality }: PlayableChord, key: Key): Degree {
  const scale = SCALES[key.mode];
  const semitones = pitchClass(root - key.root);
  if (scale.includes(semitones)) {
    return { step: scale.indexOf(semitones), alteration: 0 };
  }
  const isRaised = quality === 'dim' || SCALES.major.includes(semitones);
  const alteration = isRaised ? 1 : -1;
  return { step: scale.indexOf(semitones - alteration), alteration };
}

export function isInKey(chord: PlayableChord, key: Key | null): boolean {
  return (
    key !== null &&
    pitchClassesOf(chord).every(note =>
      SCALES[key.mode].includes(pitchClass(note - key.root)),
    )
  );
}

/** The triad that the key builds on `root`; major where it builds none. */
export function keyTriadOn(root: PitchClass, key: Key | null): Quality {
  return (
    TRIADS.find(quality => isInKey({ root, quality, bass: null }, key)) ?? 'maj'
  );
}

/** The other key with the same notes: A minor for C major. */
export function relativeKey({ root, mode }: Key): Key {
  return mode === 'major'
    ? { root: pitchClass(root - 3), mode: 'minor' }
    : { root: pitchClass(root + 3), mode: 'major' };
}

/** I, IV and V. */
export function primaryTriads(key: Key): Chord[] {
  return [0, 5, 7]
    .map(semitones => pitchClass(key.root + semitones))
    .map(root => ({ root, quality: keyTriadOn(root, key), bass: null }));
}
