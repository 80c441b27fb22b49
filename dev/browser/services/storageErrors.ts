import { StorageFullError } from '../../../src/services/errors';

export const QUOTA_ERROR_NAME = 'QuotaExceededError';

/** An error from a worker keeps its name, but not its class. */
export function rethrowStorageError(error: Error): never {
  throw error.name === QUOTA_ERROR_NAME ? new StorageFullError() : error;
}
