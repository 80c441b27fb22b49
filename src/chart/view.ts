import type { Shift } from '../theory/types';
import { simplifyChart } from './simplify';
import type { Chart } from './types';

/** How the user has chosen to read a chart. None of it changes the chart. */
export type ChartView = Shift & { leftHanded: boolean; simpleChords: boolean };

export type ChartSheetProps = {
  /** In full, even while Simple chords is on. */
  chart: Chart;
  view: ChartView;
  /** The moment whose block or part the sheet is about. */
  atMs: number;
  onClose: () => void;
};

export function chartAsShown(chart: Chart, simpleChords: boolean): Chart {
  return simpleChords ? simplifyChart(chart) : chart;
}
