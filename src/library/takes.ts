import type { AppThunk } from '../app/store';
import { repairTake } from '../recording/repairTake';
import { formatDateAndTime } from './dates';
import { adoptAudio } from './newProject';
import { takeAt, takePathOf } from './storage/paths';

export function newTakePath(): AppThunk<string> {
  return (_dispatch, _getState, services) =>
    takePathOf({ id: services.newUuid(), startedAt: new Date() });
}

export function defaultTakeName(path: string): string {
  return `Recording ${formatDateAndTime(takeAt(path).startedAt)}`;
}

/**
 * Gives the id of the take's Pending project, or null for a take without sound,
 * which is removed. After a failure the take is still at `path`, for another try.
 */
export function keepTake(
  path: string,
  name: string,
): AppThunk<Promise<string | null>> {
  return async (dispatch, _, { files }) => {
    if (!(await repairTake(files, path))) {
      await files.remove(path);
      return null;
    }
    const { id, startedAt } = takeAt(path);
    await dispatch(
      adoptAudio(path, {
        id,
        name,
        sourceType: 'recording',
        createdAt: startedAt.toISOString(),
      }),
    );
    return id;
  };
}
