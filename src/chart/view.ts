import type { Shift } from '../theory/types';

/** How the user has chosen to read a chart. None of it changes the chart. */
export type ChartView = Shift & { leftHanded: boolean; simpleChords: boolean };
