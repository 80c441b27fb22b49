import { analyzeAudio } from '../analysis/analyzeAudio';
import type { AppThunk } from '../app/store';
import { DamagedAudioError, MISSING_AUDIO } from '../audio/errors';
import { createAudioReader } from '../audio/reader';
import type { Chart } from '../chart/types';
import { messageOf } from '../common/errors';
import { StorageFullError } from '../services/errors';
import { attempt } from './failures';
import {
  analysisDequeued,
  analysisProgressed,
  projectChanged,
  selectProject,
} from './librarySlice';
import { commitChanges } from './saving';
import { readAudioIndex } from './storage/audioIndexes';
import { chartReplace } from './storage/charts';
import { checkpointPathOf } from './storage/paths';
import type { Project } from './types';

type Outcome = Pick<Project, 'analysisState' | 'failureReason'>;

/** Takes a project to done or failed, or back to pending if `signal` aborts. Never rejects. */
export function runAnalysisJob(
  id: string,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { background, files }) => {
    const project = selectProject(getState(), id);

    async function analyze(audioPath: string): Promise<void> {
      await dispatch(
        commitChanges(id, { analysisState: 'analyzing', failureReason: null }),
      );
      const chart = await dispatch(detectChart(id, audioPath, signal));
      const { keyRoot, keyMode, tempoBpm } = chart;
      await dispatch(
        commitChanges(
          id,
          { analysisState: 'done', keyRoot, keyMode, tempoBpm },
          chartReplace(id, 'detected', chart),
        ),
      );
    }

    async function stopShort(error: unknown): Promise<void> {
      const outcome: Outcome = signal.aborted
        ? { analysisState: 'pending', failureReason: null }
        : { analysisState: 'failed', failureReason: reasonOf(error) };
      // Shown before it is saved, since a full disk may refuse this write too.
      dispatch(projectChanged({ id, changes: outcome }));
      if (!signal.aborted || !selectProject(getState(), id)) {
        await removeCheckpoint();
      }
      await dispatch(commitChanges(id, outcome));
    }

    function removeCheckpoint(): Promise<void> {
      return files.remove(checkpointPathOf(id));
    }

    if (project && project.analysisState !== 'done' && !signal.aborted) {
      await dispatch(
        attempt(`Couldn't save “${project.name}”`, () =>
          background.run(() =>
            analyze(project.audioPath).then(removeCheckpoint, stopShort),
          ),
        ),
      );
    }
    if (!signal.aborted) {
      dispatch(analysisDequeued(id));
    }
  };
}

function detectChart(
  id: string,
  audioPath: string,
  signal: AbortSignal,
): AppThunk<Promise<Chart>> {
  return async (dispatch, _, services) => {
    const { database, files } = services;
    if ((await files.size(audioPath)) === null) {
      throw new Error(MISSING_AUDIO);
    }
    const index = await readAudioIndex(database, id);
    return analyzeAudio(
      services,
      createAudioReader(services, audioPath, index),
      {
        signal,
        checkpoint: { files, path: checkpointPathOf(id) },
        onProgress({ stage, fraction }) {
          if (!signal.aborted) {
            dispatch(
              analysisProgressed({
                stage,
                percent: Math.floor(fraction * 100),
              }),
            );
          }
        },
      },
    );
  };
}

function reasonOf(error: unknown): string {
  const message = messageOf(error);
  const isForUsers =
    error instanceof DamagedAudioError ||
    error instanceof StorageFullError ||
    message === MISSING_AUDIO;
  return isForUsers ? message : `The analysis stopped unexpectedly: ${message}`;
}
