import type { Key, Mode } from '../../theory/types';
import type { Hearing, Span } from '../frames';
import { meanChromaOf } from './tracks';

/** From the tonic up. The model's key chroma is trained to match them. */
const PROFILES: { mode: Mode; weights: number[] }[] = [
  { mode: 'major', weights: [1, 0, 0.1, 0, 0.6, 0.1, 0, 0.3, 0, 0.1, 0, 0.1] },
  { mode: 'minor', weights: [1, 0, 0.1, 0.6, 0, 0.1, 0, 0.3, 0.1, 0, 0.1, 0] },
];

/** By the key's mode and then the chord's third. A minor key has both dominants. */
const HOME_ROOTS = {
  major: { major: [0, 5, 7], minor: [2, 4, 9, 11] },
  minor: { major: [3, 7, 8, 10], minor: [0, 2, 5, 7] },
};

/** With a mean of 0 and a length of 1, so that a dot product is a correlation. */
function standardise(values: number[]): number[] {
  'worklet';
  const mean = values.reduce((a, b) => a + b) / values.length;
  const centred = values.map(value => value - mean);
  const length = Math.hypot.apply(null, centred) || 1;
  return centred.map(value => value / length);
}

/** The key whose profile correlates best with the average chroma. */
export function findKey(hearing: Hearing, span: Span): Key {
  'worklet';
  const chroma = standardise(meanChromaOf(hearing.keyChroma, span));
  let best: Key = { root: 0, mode: 'major' };
  let highest = -Infinity;
  PROFILES.forEach(({ mode, weights }) => {
    const profile = standardise(weights);
    for (let root = 0; root < 12; root++) {
      let correlation = 0;
      for (let degree = 0; degree < 12; degree++) {
        correlation += profile[degree] * chroma[(root + degree) % 12];
      }
      if (correlation > highest) {
        highest = correlation;
        best = { root, mode };
      }
    }
  });
  return best;
}

/** Whether one of the model's major or minor classes belongs to the key. */
export function isAtHome(triadClass: number, key: Key): boolean {
  'worklet';
  const degree = (triadClass + 12 - key.root) % 12;
  return HOME_ROOTS[key.mode][triadClass < 12 ? 'major' : 'minor'].includes(
    degree,
  );
}
