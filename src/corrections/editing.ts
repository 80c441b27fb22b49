import type { Chart } from '../chart/types';

/** The Player keeps the history and saves; a sheet only hands it the next chart. */
export type Editing = {
  canUndo: boolean;
  onCorrect: (next: Chart) => void;
  onUndo: () => void;
};
