/**
 * SQLite's file pool deletes its folder when it cannot open every file there.
 * So it starts only once this tab holds the lock and the files are seen to be
 * free: after a reload, the old page's worker keeps them a moment longer.
 */
const PATIENCE_MS = 3000;
const RETRY_MS = 25;

export async function claimFolder(name: string): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(name, { create: true });
  const signal = AbortSignal.timeout(PATIENCE_MS);
  try {
    await holdLock(name, signal);
    while (!(await isFree(folder))) {
      signal.throwIfAborted();
      await new Promise(resolve => setTimeout(resolve, RETRY_MS));
    }
  } catch (cause) {
    throw new Error(
      'Chord Finder is open in another tab. Close that tab, then try again.',
      { cause },
    );
  }
}

/** The lock lasts as long as this worker. */
function holdLock(name: string, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(name, { signal }, () => new Promise(() => resolve()))
      .catch(reject);
  });
}

async function isFree(entry: FileSystemHandle): Promise<boolean> {
  if (entry instanceof FileSystemDirectoryHandle) {
    return (await Array.fromAsync(entry.values(), isFree)).every(Boolean);
  }
  try {
    (await (entry as FileSystemFileHandle).createSyncAccessHandle()).close();
    return true;
  } catch {
    return false;
  }
}
