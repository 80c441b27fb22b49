/** Smooths the model's 25 classes into runs. */
import { LONGEST_BEAT_MS } from '../../chart/limits';
import type { Key } from '../../theory/types';
import {
  CLASS_COUNT,
  COST_PER_NAT,
  FRAME_MS,
  NO_CHORD,
  type Hearing,
  type Span,
} from '../frames';
import type { Beat } from './bars';
import { isAtHome } from './key';
import { switchCostsOf } from './tracks';
import type { Settings } from './settings';
import { cheapestRuns, type Run } from './viterbi';

/** A chord with this share of a piece, or more, is not rare in it. */
const COMMON_SHARE = 0.1;

function smooth(
  hearing: Hearing,
  span: Span,
  states: number[],
  switches: Float32Array,
): Run[] {
  'worklet';
  const frames = hearing.chords.subarray(
    CLASS_COUNT * span.start,
    CLASS_COUNT * span.end,
  );
  return cheapestRuns(
    { frames, frameUnit: 1 / COST_PER_NAT, states, switches },
    span,
  );
}

/** From the sound alone, before anything is known about the piece. */
export function sketchTriads(
  hearing: Hearing,
  settings: Settings['chords'],
): Run[] {
  'worklet';
  const span = { start: 0, end: hearing.change.length };
  return smooth(
    hearing,
    span,
    new Array(CLASS_COUNT).fill(0),
    switchCostsOf(hearing.change, span, settings),
  );
}

function rarityCosts(
  sketch: Run[],
  span: Span,
  rareChordCost: number,
): number[] {
  'worklet';
  const shares: number[] = new Array(CLASS_COUNT).fill(0);
  sketch.forEach(run => {
    if (run.start >= span.start && run.end <= span.end) {
      shares[run.state] += (run.end - run.start) / (span.end - span.start);
    }
  });
  shares[NO_CHORD] = 1;
  return shares.map(
    share => rareChordCost * Math.max(0, 1 - share / COMMON_SHARE),
  );
}

/** Once more for one piece, favouring its own chords, and changes on its beats and bar lines. */
export function settleTriads(
  hearing: Hearing,
  piece: { span: Span; sketch: Run[]; beats: Beat[]; key: Key },
  settings: Settings['chords'],
): Run[] {
  'worklet';
  const { span, sketch, beats, key } = piece;
  const switchCosts = switchCostsOf(hearing.change, span, settings);
  for (let i = 0; i + 1 < beats.length; i++) {
    if (beats[i + 1].ms - beats[i].ms <= LONGEST_BEAT_MS) {
      const onBeat = Math.round(beats[i].ms / FRAME_MS) - span.start;
      const onNext = Math.round(beats[i + 1].ms / FRAME_MS) - span.start;
      switchCosts[onBeat] += beats[i].place > 1 ? settings.offBarCost : 0;
      for (let frame = onBeat + 1; frame < onNext; frame++) {
        switchCosts[frame] += settings.offBarCost + settings.offBeatCost;
      }
    }
  }
  const extra = rarityCosts(sketch, span, settings.rareChordCost).map(
    (cost, state) => {
      const isForeign = state !== NO_CHORD && !isAtHome(state, key);
      return isForeign ? cost + settings.foreignChordCost : cost;
    },
  );
  return smooth(hearing, span, extra, switchCosts);
}
