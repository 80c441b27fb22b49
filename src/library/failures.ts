import type { AppThunk } from '../app/store';
import { messageOf } from '../common/errors';
import { failureReported } from './librarySlice';

/** Gives the result of `work`. If that fails, it shows the reason under `title` and gives null. */
export function attempt<Result>(
  title: string,
  work: () => Promise<Result>,
): AppThunk<Promise<Result | null>> {
  return async dispatch => {
    try {
      return await work();
    } catch (error) {
      dispatch(failureReported({ title, reason: messageOf(error) }));
      return null;
    }
  };
}
