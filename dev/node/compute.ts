import { writeChart } from '../../src/analysis/charting/writeChart';
import type { Compute } from '../../src/services/compute';

/** Node draws no screen, so the tools and tests compute on the calling thread. */
export function createInlineCompute(): Compute {
  return { writeChart: async hearing => writeChart(hearing) };
}
