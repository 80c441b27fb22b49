/**
 * A file of window records, each followed by a checksum. The first window is
 * never stored: it is heard afresh and seeds every checksum, so a record from
 * other audio or another model fails just as a torn one does.
 */
import type { Files } from '../../services/files';
import { RECORD_BYTES } from './windowRecord';

const RECORD_WORDS = RECORD_BYTES / 4;
const ENTRY_BYTES = RECORD_BYTES + 4;

export type CheckpointFile = { files: Files; path: string };

export type Checkpoint = {
  /** Null when that window was not saved whole. */
  load(window: number): Promise<ArrayBuffer | null>;
  save(window: number, record: ArrayBuffer): Promise<void>;
};

export async function openCheckpoint(
  { files, path }: CheckpointFile,
  firstRecord: ArrayBuffer,
): Promise<Checkpoint> {
  const seed = checksum(firstRecord, 0);
  const size = (await files.size(path)) ?? 0;
  return {
    async load(window) {
      if (window * ENTRY_BYTES > size) {
        return null;
      }
      const bytes = await files.read(
        path,
        (window - 1) * ENTRY_BYTES,
        ENTRY_BYTES,
      );
      const { buffer } = new Uint8Array(bytes);
      const isWhole =
        new Int32Array(buffer)[RECORD_WORDS] ===
        checksum(buffer, seed + window);
      return isWhole ? buffer : null;
    },
    save(window, record) {
      const entry = new Int32Array(RECORD_WORDS + 1);
      entry.set(new Int32Array(record));
      entry[RECORD_WORDS] = checksum(record, seed + window);
      return files.write(
        path,
        (window - 1) * ENTRY_BYTES,
        new Uint8Array(entry.buffer),
      );
    },
  };
}

function checksum(record: ArrayBuffer, seed: number): number {
  const words = new Int32Array(record, 0, RECORD_WORDS);
  const { imul } = Math;
  let hash = seed;
  for (let i = 0; i < RECORD_WORDS; i++) {
    hash = imul(hash ^ words[i] ^ i, 0x9e3779b1);
    hash ^= hash >>> 15;
  }
  return hash;
}
