import type { AppThunk } from '../app/store';
import { StorageFullError } from '../services/errors';
import { attempt } from './failures';
import { analysisDequeued, projectRemoved } from './librarySlice';
import { checkpointPathOf } from './storage/paths';
import { projectDelete } from './storage/projects';
import type { Project } from './types';

/** The rows go first: a kill then leaves only files, which the next start sweeps. */
export function deleteProject({
  id,
  name,
  audioPath,
}: Project): AppThunk<Promise<void>> {
  return async (dispatch, _, { database, files }) => {
    async function deleteRows(): Promise<void> {
      await database.batch([projectDelete(id)]);
      dispatch(projectRemoved(id));
    }

    async function removeFiles(): Promise<void> {
      await files.remove(audioPath);
      await files.remove(checkpointPathOf(id));
    }

    dispatch(analysisDequeued(id));
    await dispatch(
      attempt(`Couldn't delete “${name}”`, () =>
        deleteRows().then(removeFiles, async error => {
          if (!(error instanceof StorageFullError)) {
            throw error;
          }
          // SQLite needs room even to delete, and deleting is how users make room.
          await removeFiles();
          await deleteRows();
        }),
      ),
    );
  };
}
