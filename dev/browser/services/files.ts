import { wrap } from 'comlink';
import type { Files } from '../../../src/services/files';
import type { FilesWorker } from './files.worker';
import { contentOf } from './picker';
import { rethrowStorageError } from './storageErrors';

export function createFiles(): Files {
  const worker = wrap<FilesWorker>(
    new Worker(new URL('./files.worker.ts', import.meta.url), {
      type: 'module',
    }),
  );
  return {
    copyIn: (source, path) =>
      worker.copyIn(contentOf(source), path).catch(rethrowStorageError),
    size: path => worker.size(path),
    read: (path, offset, length) => worker.read(path, offset, length),
    write: (path, offset, bytes) =>
      worker.write(path, offset, bytes).catch(rethrowStorageError),
    move: (from, to) => worker.move(from, to).catch(rethrowStorageError),
    remove: path => worker.remove(path),
    list: folder => worker.list(folder),
    async freeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
