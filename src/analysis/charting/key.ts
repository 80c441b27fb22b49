import { PITCH_CLASSES } from '../../theory/chords';
import type { Key } from '../../theory/types';
import type { Hearing, Span } from '../frames';
import { meanChromaOf } from './tracks';

/** From the tonic up, for each of the model's two kinds of chroma. */
const PROFILES = [
  // The model's key chroma is trained to match these.
  {
    track: 'keyChroma',
    major: [1, 0, 0.1, 0, 0.6, 0.1, 0, 0.3, 0, 0.1, 0, 0.1],
    minor: [1, 0, 0.1, 0.6, 0, 0.1, 0, 0.3, 0.1, 0, 0.1, 0],
  },
  // Roughly how much of the time each note is a chord tone in popular music.
  {
    track: 'chroma',
    major: [65, 0, 30, 3, 50, 30, 3, 60, 3, 37, 7, 27],
    minor: [70, 3, 28, 50, 3, 32, 0, 63, 26, 6, 33, 8],
  },
] as const;
const KEYS = (['major', 'minor'] as const).flatMap(mode =>
  PITCH_CLASSES.map((root): Key => ({ root, mode })),
);

/** By the key's mode and then the chord's third. A minor key has both dominants. */
const HOME_ROOTS = {
  major: { major: [0, 5, 7], minor: [2, 4, 9, 11] },
  minor: { major: [3, 7, 8, 10], minor: [0, 2, 5, 7] },
};

/** Pearson's, with the profile's tonic on `root`. */
function correlate(
  chroma: number[],
  profile: readonly number[],
  root: number,
): number {
  'worklet';
  const chromaMean = chroma.reduce((a, b) => a + b) / 12;
  const profileMean = profile.reduce((a, b) => a + b) / 12;
  let product = 0;
  let chromaSquares = 0;
  let profileSquares = 0;
  for (let degree = 0; degree < 12; degree++) {
    const heard = chroma[(root + degree) % 12] - chromaMean;
    const expected = profile[degree] - profileMean;
    product += heard * expected;
    chromaSquares += heard * heard;
    profileSquares += expected * expected;
  }
  return product / (Math.sqrt(chromaSquares * profileSquares) || 1);
}

/** The key whose profiles correlate best with the average chroma. */
export function findKey(hearing: Hearing, span: Span): Key {
  'worklet';
  const scores = KEYS.map(() => 0);
  PROFILES.forEach(profiles => {
    const chroma = meanChromaOf(hearing[profiles.track], span);
    KEYS.forEach(({ root, mode }, index) => {
      scores[index] += correlate(chroma, profiles[mode], root);
    });
  });
  return KEYS[scores.indexOf(Math.max.apply(null, scores))];
}

/** Whether one of the model's major or minor classes belongs to the key. */
export function isAtHome(triadClass: number, key: Key): boolean {
  'worklet';
  const degree = (triadClass + 12 - key.root) % 12;
  return HOME_ROOTS[key.mode][triadClass < 12 ? 'major' : 'minor'].includes(
    degree,
  );
}
