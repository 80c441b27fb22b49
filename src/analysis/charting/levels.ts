/** Reading the tracks whose bytes are levels. */
import { FULL_LEVEL, type Span } from '../frames';

/** −ln(probability) by level. No level is taken as certain. */
export const COST_OF_LEVEL: number[] = Array.from(
  { length: FULL_LEVEL + 1 },
  (_, level) => -Math.log((level + 0.5) / (FULL_LEVEL + 1)),
);

/** Each of a track's twelve pitch classes, averaged over a span, from 0 to 1. */
export function meanByPitchClass(track: Uint8Array, span: Span): number[] {
  'worklet';
  const means: number[] = [];
  const end = 12 * span.end;
  for (let note = 0; note < 12; note++) {
    let sum = 0;
    for (let cell = 12 * span.start + note; cell < end; cell += 12) {
      sum += track[cell];
    }
    means.push(sum / FULL_LEVEL / (span.end - span.start));
  }
  return means;
}

/** What a change before each frame costs: less where the model heard one. */
export function switchCostsOf(
  change: Uint8Array,
  span: Span,
  weights: { switchCost: number; changeWeight: number },
): Float32Array {
  'worklet';
  const costs = new Float32Array(span.end - span.start);
  for (let i = 0; i < costs.length; i++) {
    costs[i] =
      weights.switchCost +
      weights.changeWeight * COST_OF_LEVEL[change[span.start + i]];
  }
  return costs;
}
