import type { Span } from '../frames';

export type Run = Span & { state: number };

/**
 * The cheapest path through `span`, as runs of one state. `costs` has a row for
 * each of its frames, and `switchCosts` the price of changing state just before
 * that frame. One price for every pair keeps this linear in the states, of
 * which there are at most 32.
 */
export function cheapestRuns(
  costs: Float32Array,
  switchCosts: Float32Array,
  span: Span,
): Run[] {
  'worklet';
  const length = span.end - span.start;
  const stateCount = costs.length / length;
  const totals = new Float64Array(stateCount);
  const bestBefore = new Uint8Array(length);
  const switchedTo = new Int32Array(length);
  let best = 0;
  for (let frame = 0, cell = 0; frame < length; frame++) {
    const bySwitching = totals[best] + switchCosts[frame];
    bestBefore[frame] = best;
    let least = 1e30;
    let switched = 0;
    for (let state = 0; state < stateCount; state++) {
      let total = totals[state];
      if (bySwitching < total) {
        total = bySwitching;
        switched |= 1 << state;
      }
      total += costs[cell++];
      totals[state] = total;
      if (total < least) {
        least = total;
        best = state;
      }
    }
    switchedTo[frame] = switched;
  }

  const runs: Run[] = [];
  let end = span.end;
  for (let frame = length - 1; frame >= 0; frame--) {
    if (frame === 0 || switchedTo[frame] & (1 << best)) {
      runs.push({ start: span.start + frame, end, state: best });
      end = span.start + frame;
      best = bestBefore[frame];
    }
  }
  return runs.reverse();
}
