import { clamp } from '../../common/numbers';
import type { Files } from '../../services/files';

/** Headers come in clusters, so one read of storage serves many small ones. */
const READ_AHEAD_BYTES = 16_384;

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
    throw new Error('The audio file is missing.');
  }
  let held: Uint8Array = new Uint8Array(0);
  let heldOffset = 0;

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
      if (offset < heldOffset || offset + length > heldOffset + held.length) {
        const ahead = Math.min(READ_AHEAD_BYTES, size - offset);
        held = await files.read(path, offset, ahead);
        heldOffset = offset;
      }
      return held.subarray(offset - heldOffset, offset - heldOffset + length);
    },
  };
}
