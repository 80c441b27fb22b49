/** How sure a segment's chord is, and what else it might be. */
import type { Segment } from '../../chart/types';
import { sameChord } from '../../theory/chords';
import type { Chord } from '../../theory/types';
import { CLASS_COUNT, COST_PER_NAT, NO_CHORD, type Hearing } from '../frames';
import { columnMeans, meanChromaOf } from './tracks';
import { weighQualities, type ChordRun } from './qualities';
import type { Settings } from './settings';

const ALTERNATIVE_COUNT = 3;
const PROBABILITY_OF_COST = Array.from({ length: 256 }, (_, cost) =>
  Math.exp(-cost / COST_PER_NAT),
);

type Candidate = { chord: Chord; probability: number };

function likeliestClasses(probabilities: number[], count: number): number[] {
  'worklet';
  const left = probabilities.slice(0, NO_CHORD);
  const classes: number[] = [];
  while (classes.length < count) {
    const best = left.indexOf(Math.max.apply(null, left));
    classes.push(best);
    left[best] = -1;
  }
  return classes;
}

/** The chance that the root and third are right. The key may have settled the third, and a sus has none. */
function confidenceIn(chord: Chord | null, classes: number[]): number {
  'worklet';
  if (!chord) {
    return classes[NO_CHORD];
  }
  const major = classes[chord.root];
  const minor = classes[12 + chord.root];
  return chord.quality.startsWith('sus')
    ? Math.min(1, major + minor)
    : Math.max(major, minor);
}

export function weighDoubt(
  hearing: Hearing,
  run: ChordRun,
  settings: Settings,
): Pick<Segment, 'confidence' | 'alternatives'> {
  'worklet';
  const classes = columnMeans(
    hearing.chords,
    CLASS_COUNT,
    PROBABILITY_OF_COST,
    run,
  );
  const chroma = meanChromaOf(hearing.chroma, run);
  const others: Candidate[] = [];
  likeliestClasses(classes, ALTERNATIVE_COUNT + 1).forEach(triadClass => {
    weighQualities(triadClass, chroma, settings.qualities).forEach(
      ({ quality, probability }) => {
        const chord = { root: triadClass % 12, quality, bass: null };
        if (!sameChord(chord, run.chord)) {
          others.push({
            chord,
            probability: probability * classes[triadClass],
          });
        }
      },
    );
  });

  const alternatives: Chord[] = [];
  others
    .sort((a, b) => b.probability - a.probability)
    .forEach(({ chord }) => {
      if (
        alternatives.length < ALTERNATIVE_COUNT &&
        !alternatives.some(other => sameChord(other, chord))
      ) {
        alternatives.push(chord);
      }
    });
  return {
    confidence: Math.round(100 * confidenceIn(run.chord, classes)) / 100,
    alternatives,
  };
}
