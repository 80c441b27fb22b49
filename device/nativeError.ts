import { messageOf } from '../src/common/errors';
import { StorageFullError } from '../src/services/errors';

/** No library has a code for it. These are the words of Android, POSIX, iOS and SQLite. */
const DISK_FULL = /ENOSPC|no space left|(enough|out of) space|disk is full/i;

/** Native failures come as errors or as bare strings. */
export function fromNativeError(failure: unknown): Error {
  const message = messageOf(failure);
  return DISK_FULL.test(message) ? new StorageFullError() : new Error(message);
}

export function throwNativeError(failure: unknown): never {
  throw fromNativeError(failure);
}
