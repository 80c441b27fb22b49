import { clamp } from '../../common/numbers';
import type { Files } from '../../services/files';
import { MISSING_AUDIO } from '../errors';

/** Headers come in clusters, so one read of storage serves many small ones. */
const READ_AHEAD_BYTES = 16_384;
/** A walk over an MP4 reads three tables side by side. */
const HELD_BLOCKS = 4;

export type ReadableFiles = Pick<Files, 'read' | 'size'>;

export type ByteSource = {
  size: number;
  /** Gives fewer bytes at the end. They are shared: do not change them. */
  read(offset: number, length: number): Promise<Uint8Array>;
};

export async function openSource(
  files: ReadableFiles,
  path: string,
): Promise<ByteSource> {
  const size = await files.size(path);
  if (size === null) {
    throw new Error(MISSING_AUDIO);
  }
  let held: { offset: number; bytes: Uint8Array }[] = [];

  return {
    size,
    async read(offset, wanted) {
      const length = clamp(size - offset, 0, Math.max(0, wanted));
      if (length === 0) {
        return new Uint8Array(0);
      }
      if (length > READ_AHEAD_BYTES) {
        return files.read(path, offset, length);
      }
      let block = held.find(
        each =>
          offset >= each.offset &&
          offset + length <= each.offset + each.bytes.length,
      );
      if (!block) {
        const ahead = Math.min(READ_AHEAD_BYTES, size - offset);
        block = { offset, bytes: await files.read(path, offset, ahead) };
        held = [block, ...held].slice(0, HELD_BLOCKS);
      }
      const start = offset - block.offset;
      return block.bytes.subarray(start, start + length);
    },
  };
}
