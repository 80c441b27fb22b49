/** Reading the bytes of a track. */
import { FULL_LEVEL, type Span } from '../frames';

/** −ln(probability) by level. No level is taken as certain. */
export const COST_OF_LEVEL: number[] = Array.from(
  { length: FULL_LEVEL + 1 },
  (_, level) => -Math.log((level + 0.5) / (FULL_LEVEL + 1)),
);

const VALUE_OF_LEVEL = COST_OF_LEVEL.map((_, level) => level / FULL_LEVEL);

/** Each column of a track averaged over a span, with `valueOf` giving each byte's meaning. */
export function columnMeans(
  track: Uint8Array,
  width: number,
  valueOf: number[],
  span: Span,
): number[] {
  'worklet';
  const means: number[] = [];
  const end = width * span.end;
  for (let column = 0; column < width; column++) {
    let sum = 0;
    for (let cell = width * span.start + column; cell < end; cell += width) {
      sum += valueOf[track[cell]];
    }
    means.push(sum / (span.end - span.start));
  }
  return means;
}

/** From C, and from 0 to 1. */
export function meanChromaOf(track: Uint8Array, span: Span): number[] {
  'worklet';
  return columnMeans(track, 12, VALUE_OF_LEVEL, span);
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
