import type { Files, PickedFile } from '../../src/services/files';

const FREE_BYTES = 64 * 2 ** 30;

export type MemoryFiles = Files & {
  /** The app's storage, by path. */
  contents: Map<string, Uint8Array>;
  /** Makes a file outside the app, for a picker to return. */
  offer(name: string, bytes: Uint8Array): PickedFile;
};

export function createMemoryFiles(
  initial: Record<string, Uint8Array> = {},
): MemoryFiles {
  const contents = new Map(Object.entries(initial));
  const outside = new Map<string, Uint8Array>();

  return {
    contents,
    offer(name, bytes) {
      const uri = `outside:${outside.size}`;
      outside.set(uri, bytes);
      return { uri, name, size: bytes.length };
    },
    async copyIn({ uri }, path) {
      contents.set(path, new Uint8Array(existing(outside, uri)));
    },
    size: async path => contents.get(path)?.length ?? null,
    read: async (path, offset, length) =>
      new Uint8Array(
        existing(contents, path).subarray(offset, offset + length),
      ),
    async write(path, offset, bytes) {
      const before = contents.get(path) ?? new Uint8Array();
      const after = new Uint8Array(
        Math.max(before.length, offset + bytes.length),
      );
      after.set(before);
      after.set(bytes, offset);
      contents.set(path, after);
    },
    async move(from, to) {
      if (contents.has(to)) {
        throw new Error(`${to} already exists`);
      }
      contents.set(to, existing(contents, from));
      contents.delete(from);
    },
    async remove(path) {
      contents.delete(path);
    },
    list: async folder =>
      [...contents.keys()]
        .filter(path => path.startsWith(`${folder}/`))
        .map(path => path.slice(folder.length + 1)),
    freeBytes: async () => FREE_BYTES,
  };
}

function existing(files: Map<string, Uint8Array>, path: string): Uint8Array {
  const bytes = files.get(path);
  if (!bytes) {
    throw new Error(`${path} does not exist`);
  }
  return bytes;
}
