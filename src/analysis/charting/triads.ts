import { CLASS_COUNT, COST_PER_NAT, type Hearing } from '../frames';
import type { Settings } from './settings';
import { switchCostsOf } from './tracks';
import { cheapestRuns, type Run } from './viterbi';

/** Smooths the model's 25 classes into runs. */
export function findTriads(
  hearing: Hearing,
  settings: Settings['chords'],
): Run[] {
  'worklet';
  const span = { start: 0, end: hearing.change.length };
  return cheapestRuns(
    {
      frames: hearing.chords,
      frameUnit: 1 / COST_PER_NAT,
      states: new Array(CLASS_COUNT).fill(0),
      switches: switchCostsOf(hearing.change, span, settings),
    },
    span,
  );
}
