import type { Span } from '../frames';

export type Run = Span & { state: number };

/** The cost of a path has these three parts. */
export type PathCosts = {
  /** A row for each frame and a column for each state, in units of `frameUnit`. */
  frames: Uint8Array | Float32Array;
  frameUnit: number;
  /** Added for each frame spent in a state. There are at most 32. */
  states: number[];
  /** Of changing state just before each frame. */
  switches: Float32Array;
};

/**
 * The cheapest path through `span`, as runs of one state. A switch costs the
 * same between any two states, which keeps the work linear in their number.
 */
export function cheapestRuns(costs: PathCosts, span: Span): Run[] {
  'worklet';
  const { frames, frameUnit, switches } = costs;
  const stateCosts = new Float64Array(costs.states);
  const stateCount = stateCosts.length;
  const length = span.end - span.start;
  const totals = new Float64Array(stateCount);
  const bestBefore = new Uint8Array(length);
  const switchedTo = new Int32Array(length);
  let best = 0;
  for (let frame = 0, cell = 0; frame < length; frame++) {
    const bySwitching = totals[best] + switches[frame];
    bestBefore[frame] = best;
    let least = 1e30;
    let switched = 0;
    for (let state = 0; state < stateCount; state++) {
      let total = totals[state];
      if (bySwitching < total) {
        total = bySwitching;
        switched |= 1 << state;
      }
      total += frameUnit * frames[cell++] + stateCosts[state];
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
