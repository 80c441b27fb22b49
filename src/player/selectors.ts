import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../app/store';
import type { Span } from '../chart/lookups';
import type { Chart } from '../chart/types';
import { chartAsShown, type ChartView } from '../chart/view';
import { selectProject } from '../library/librarySlice';
import type { Shift } from '../theory/types';

export function selectTitle(state: RootState): string {
  return selectProject(state, state.player.projectId)?.name ?? '';
}

/** A count-in is playing too. */
export function selectIsPlaying({ player }: RootState): boolean {
  return player.status !== 'paused';
}

export function selectChart({ player }: RootState): Chart {
  return player.corrected ?? player.detected;
}

export const selectShownChart = createSelector(
  [selectChart, ({ prefs }: RootState) => prefs.simpleChords],
  chartAsShown,
);

export const selectShift = createSelector(
  [
    ({ player }: RootState) => player.practice.capo,
    ({ player }: RootState) => player.practice.transpose,
  ],
  (capo, transpose): Shift => ({ capo, transpose }),
);

export const selectChartView = createSelector(
  [
    selectShift,
    ({ prefs }: RootState) => prefs.leftHanded,
    ({ prefs }: RootState) => prefs.simpleChords,
  ],
  (shift, leftHanded, simpleChords): ChartView => ({
    ...shift,
    leftHanded,
    simpleChords,
  }),
);

export function selectLoop({ player }: RootState): Span | null {
  return player.practice.loop;
}

export function selectShownLoop({ player }: RootState): Span | null {
  return player.loopDraft ?? player.practice.loop;
}

export function selectCanUndo({ player }: RootState): boolean {
  return player.undoStack.length > 0;
}
