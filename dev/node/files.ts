import { open, stat } from 'node:fs/promises';
import type { ReadableFiles } from '../../src/audio/containers/source';

/** The tools read files where they lie, so a path is the system's own. */
export function createFiles(): ReadableFiles {
  return {
    async size(path) {
      const stats = await stat(path).catch(() => null);
      return stats?.isFile() ? stats.size : null;
    },
    async read(path, offset, length) {
      const file = await open(path);
      try {
        const bytes = new Uint8Array(length);
        const { bytesRead } = await file.read(bytes, 0, length, offset);
        return bytes.subarray(0, bytesRead);
      } finally {
        await file.close();
      }
    },
  };
}
