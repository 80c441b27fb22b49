import type { Hearing } from '../analysis/frames';
import type { Chart } from '../chart/types';

export interface Compute {
  /** Calls the worklet of `analysis/charting/writeChart` off the JS thread. */
  writeChart(hearing: Hearing): Promise<Chart>;
}
