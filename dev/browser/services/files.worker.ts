/**
 * The origin's private file system. Only a worker may write in place: a page's
 * writes go to a copy, which is lost if the tab dies before closing it.
 */
import { expose, transfer } from 'comlink';
import { createInTurn, type InTurn } from '../../../src/common/inTurn';
import { QUOTA_ERROR_NAME } from './storageErrors';

const COPY_CHUNK_BYTES = 4 * 2 ** 20;

/** Chromium has both calls; the DOM typings do not yet. */
type StoredFile = FileSystemFileHandle & {
  remove(): Promise<void>;
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
};

const turns: Record<string, InTurn> = {};
/** Finding a file takes four round trips, so reads reuse it until it changes. */
const snapshots = new Map<string, File>();

async function folderNamed(
  name: string,
  create: boolean,
): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(name, { create });
}

async function fileAt(path: string, create: boolean): Promise<StoredFile> {
  const [folder, name] = path.split('/');
  const parent = await folderNamed(folder, create);
  return (await parent.getFileHandle(name, { create })) as StoredFile;
}

/** Calls on one path take turns, because an open file refuses other callers. */
function inTurnOn<Result>(
  path: string,
  work: () => Promise<Result>,
): Promise<Result> {
  turns[path] ??= createInTurn();
  return turns[path](work);
}

function change(
  path: string,
  create: boolean,
  work: (file: StoredFile) => Promise<void>,
): Promise<void> {
  return inTurnOn(path, async () => {
    snapshots.delete(path);
    await work(await fileAt(path, create));
  });
}

async function takeSnapshot(path: string): Promise<File> {
  const snapshot = await (await fileAt(path, false)).getFile();
  snapshots.set(path, snapshot);
  return snapshot;
}

function writeChunks(
  path: string,
  offset: number,
  chunks: AsyncIterable<Uint8Array> | Uint8Array[],
): Promise<void> {
  return change(path, true, async file => {
    const access = await file.createSyncAccessHandle();
    try {
      let at = offset;
      for await (const chunk of chunks) {
        if (access.write(chunk, { at }) !== chunk.length) {
          throw new DOMException('The write fell short', QUOTA_ERROR_NAME);
        }
        at += chunk.length;
      }
      access.flush();
    } finally {
      access.close();
    }
  });
}

/** Every chunk reuses one buffer, so a file of gigabytes leaves no garbage. */
async function* chunksOf(source: Blob): AsyncGenerator<Uint8Array> {
  const reader = source.stream().getReader({ mode: 'byob' });
  let next = await reader.read(new Uint8Array(COPY_CHUNK_BYTES));
  while (!next.done) {
    yield next.value;
    next = await reader.read(new Uint8Array(next.value.buffer));
  }
}

function ifMissing<Result>(result: Result): (error: Error) => Result {
  return error => {
    if (error.name !== 'NotFoundError') {
      throw error;
    }
    return result;
  };
}

const worker = {
  copyIn: (source: Blob, path: string): Promise<void> =>
    writeChunks(path, 0, chunksOf(source)),

  write: (path: string, offset: number, bytes: Uint8Array): Promise<void> =>
    writeChunks(path, offset, [bytes]),

  size: (path: string): Promise<number | null> =>
    inTurnOn(path, async () => (await takeSnapshot(path)).size).catch(
      ifMissing(null),
    ),

  read: (path: string, offset: number, length: number): Promise<Uint8Array> =>
    inTurnOn(path, async () => {
      const file = snapshots.get(path) ?? (await takeSnapshot(path));
      const buffer = await file.slice(offset, offset + length).arrayBuffer();
      return transfer(new Uint8Array(buffer), [buffer]);
    }),

  move: (from: string, to: string): Promise<void> =>
    change(from, false, async file => {
      const [folder, name] = to.split('/');
      await file.move(await folderNamed(folder, true), name);
    }),

  remove: (path: string): Promise<void> =>
    change(path, false, file => file.remove()).catch(ifMissing(undefined)),

  list: (folder: string): Promise<string[]> =>
    folderNamed(folder, false).then(
      parent => Array.fromAsync(parent.keys()),
      ifMissing([]),
    ),
};

export type FilesWorker = typeof worker;

expose(worker);
