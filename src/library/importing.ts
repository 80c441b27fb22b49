import type { AppThunk } from '../app/store';
import { checkAudio } from '../audio/checkAudio';
import type { AudioIndex } from '../audio/audioIndex';
import { AudioRejectedError } from '../audio/errors';
import { formatTime } from '../common/time';
import { StorageFullError } from '../services/errors';
import type { Files, PickedFile } from '../services/files';
import { attempt } from './failures';
import {
  failureDismissed,
  importStageChanged,
  projectAdded,
  selectProject,
} from './librarySlice';
import { withoutExtension } from './names';
import { audioFieldsOf, insertProject } from './newProject';
import { commitChanges } from './saving';
import { audioIndexReplace } from './storage/audioIndexes';
import { audioPathOf } from './storage/paths';

/** Left free after a copy, so that the database can still be written. */
const SPARE_BYTES = 5 * 2 ** 20;
/** Two encodings of one recording differ in length by less than this. */
const SAME_LENGTH_MS = 1000;

type CheckedCopy = { id: string; fileName: string; index: AudioIndex };

/** Gives the id of the new Pending project, or null if none was made. */
export function importAudio(): AppThunk<Promise<string | null>> {
  return dispatch =>
    dispatch(
      withPickedAudio(async ({ id, fileName, index }) => {
        const name = withoutExtension(fileName);
        const createdAt = new Date().toISOString();
        const project = await dispatch(
          insertProject({ id, name, sourceType: 'import', createdAt }, index),
        );
        dispatch(projectAdded(project));
        return id;
      }),
    );
}

/** Lets the user pick a project's missing audio again. False if nothing changed. */
export function relinkAudio(projectId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const linked = await dispatch(
      withPickedAudio(async ({ id, index }) => {
        const project = selectProject(getState(), projectId);
        if (
          project?.analysisState === 'done' &&
          Math.abs(index.durationMs - project.durationMs) >= SAME_LENGTH_MS
        ) {
          throw new Error(
            `This file lasts ${formatTime(index.durationMs)}, but the chords belong to one that lasts ${formatTime(project.durationMs)}.`,
          );
        }
        const changes = { ...audioFieldsOf(index), audioPath: audioPathOf(id) };
        await dispatch(
          commitChanges(projectId, changes, [
            audioIndexReplace(projectId, index),
          ]),
        );
        return true;
      }),
    );
    return linked ?? false;
  };
}

/** Picks, copies and checks a file. Unless `keep` succeeds, the copy is removed and the reason shown. */
function withPickedAudio<Result>(
  keep: (copy: CheckedCopy) => Promise<Result>,
): AppThunk<Promise<Result | null>> {
  return async (dispatch, getState, services) => {
    const { background, files, picker } = services;

    async function bringIn(picked: PickedFile): Promise<Result> {
      dispatch(importStageChanged('copying'));
      const id = services.newUuid();
      const path = audioPathOf(id);
      try {
        await copyIn(files, picked, path);
        const index = await checkAudio(services, path);
        return await keep({ id, fileName: picked.name, index });
      } catch (error) {
        await files.remove(path);
        throw error;
      }
    }

    if (getState().library.importStage !== 'idle') {
      return null;
    }
    dispatch(failureDismissed());
    dispatch(importStageChanged('picking'));
    const picked = await dispatch(
      attempt("Couldn't pick a file", () => picker.pickAudio()),
    );
    const result =
      picked &&
      (await dispatch(
        attempt(`Couldn't import “${picked.name}”`, () =>
          background.run(() => bringIn(picked)),
        ),
      ));
    dispatch(importStageChanged('idle'));
    return result;
  };
}

async function copyIn(
  files: Files,
  picked: PickedFile,
  path: string,
): Promise<void> {
  if ((picked.size ?? 0) + SPARE_BYTES > (await files.freeBytes())) {
    throw new StorageFullError();
  }
  try {
    await files.copyIn(picked, path);
  } catch (error) {
    throw error instanceof StorageFullError
      ? error
      : new AudioRejectedError('unreadable');
  }
}
