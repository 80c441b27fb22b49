import { nextTask, stretchesMs } from '../eventLoop';
import { replayAnalysis, type NativeResults } from './replay';

export type HermesTiming = {
  /** Both threads together. */
  totalMs: number;
  /** The part that a phone runs off the JS thread. */
  workletMs: number;
  /** The longest that the JS thread ran without letting the screen draw. */
  longestStretchMs: number;
};

export async function timeAnalysis(
  results: NativeResults,
): Promise<HermesTiming> {
  await replayAnalysis(results, nextTask);
  // The task that finished the analysis has to end before it is counted.
  await nextTask('js');
  const { js, worklet } = stretchesMs;
  const sum = (values: number[]): number =>
    values.reduce((total, ms) => total + ms, 0);
  return {
    totalMs: sum(js) + sum(worklet),
    workletMs: sum(worklet),
    longestStretchMs: Math.max(...js),
  };
}
