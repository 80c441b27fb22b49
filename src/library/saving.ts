/** A failed save is shown, and the change stays in memory for the next save to carry. */
import type { AppThunk } from '../app/store';
import type { Chart } from '../chart/types';
import type { SqlStatement } from '../services/database';
import { attempt } from './failures';
import {
  correctionsHeld,
  correctionsSaved,
  projectChanged,
  selectNamesExcept,
  selectProject,
} from './librarySlice';
import { uniqueName } from './names';
import { chartReplace } from './storage/charts';
import { projectUpdate, readKeyAndTempo } from './storage/projects';
import type { PracticeSettings, Project } from './types';

/** Commits `changes` and `related` in one transaction, then shows the changes. */
export function commitChanges(
  id: string,
  changes: Partial<Project>,
  related: SqlStatement[] = [],
): AppThunk<Promise<void>> {
  return async (dispatch, _, { database }) => {
    await database.batch([projectUpdate(id, changes), ...related]);
    dispatch(projectChanged({ id, changes }));
  };
}

export function renameProject(
  id: string,
  wanted: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const name = uniqueName(wanted, selectNamesExcept(getState(), id));
    await dispatch(
      attempt(`Couldn't rename it to “${name}”`, () =>
        dispatch(commitChanges(id, { name })),
      ),
    );
  };
}

type Practice = PracticeSettings & Pick<Project, 'openedAt'>;

export function savePractice(
  id: string,
  changes: Partial<Practice>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database }) => {
    dispatch(projectChanged({ id, changes }));
    const project = selectProject(getState(), id);
    if (project) {
      await dispatch(
        attempt("Couldn't save your place and settings", () =>
          database.batch([projectUpdate(id, practiceOf(project))]),
        ),
      );
    }
  };
}

/** Null goes back to the detected chart. */
export function saveCorrections(
  id: string,
  chart: Chart | null,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database }) => {
    dispatch(correctionsHeld({ id, chart }));
    await dispatch(
      attempt("Couldn't save your corrections", async () => {
        await database.batch(chartReplace(id, 'corrected', chart));
        if (getState().library.unsavedCorrections[id] === chart) {
          dispatch(correctionsSaved(id));
        }
        dispatch(
          projectChanged({ id, changes: await readKeyAndTempo(database, id) }),
        );
      }),
    );
  };
}

function practiceOf(project: Project): Practice {
  return {
    openedAt: project.openedAt,
    capo: project.capo,
    transpose: project.transpose,
    lastPositionMs: project.lastPositionMs,
    capoSuggestionDismissed: project.capoSuggestionDismissed,
    loop: project.loop,
    speedPercent: project.speedPercent,
    trainerEnabled: project.trainerEnabled,
    countInEnabled: project.countInEnabled,
  };
}
