/** Wraps the files and the database so that one chosen write goes wrong. */
import type { Services } from '../../src/services';
import { StorageFullError } from '../../src/services/errors';

type Storage = Pick<Services, 'database' | 'files'>;

export type Fault = {
  /**
   * A kill freezes every later call. A full disk refuses every later write,
   * until a file is removed. `killed during` and `full` leave half a file write.
   */
  kind: 'killed before' | 'killed during' | 'killed after' | 'full';
  /** Counts writes from 0. */
  atWrite: number;
};

export type FailingDisk = Storage & {
  killed: Promise<void>;
  writeCount(): number;
  refusalCount(): number;
};

export function createFailingDisk(
  { database, files }: Storage,
  fault?: Fault,
): FailingDisk {
  let state: 'working' | 'full' | 'dead' = 'working';
  let writes = 0;
  let refusals = 0;
  let announceKill: () => void;
  const killed = new Promise<void>(resolve => (announceKill = resolve));

  function read<Result>(call: () => Promise<Result>): Promise<Result> {
    return state === 'dead' ? new Promise(() => {}) : call();
  }

  async function write(
    whole: () => Promise<void>,
    half?: () => Promise<void>,
    needsRoom = true,
  ): Promise<void> {
    const kind = writes++ === fault?.atWrite ? fault.kind : null;
    if (kind) {
      state = kind === 'full' ? 'full' : 'dead';
      if (kind !== 'killed before') {
        await (kind === 'killed after' ? whole() : half?.());
      }
      if (state === 'dead') {
        announceKill();
      }
    }
    if (state === 'full' && needsRoom) {
      refusals++;
      throw new StorageFullError();
    }
    return read(whole);
  }

  async function remove(path: string): Promise<void> {
    if (state === 'full' && (await files.size(path))) {
      state = 'working';
    }
    await files.remove(path);
  }

  return {
    killed,
    writeCount: () => writes,
    refusalCount: () => refusals,
    database: {
      query: (sql, params) => read(() => database.query(sql, params)),
      batch: statements => write(() => database.batch(statements)),
    },
    files: {
      size: path => read(() => files.size(path)),
      read: (path, offset, length) =>
        read(() => files.read(path, offset, length)),
      list: folder => read(() => files.list(folder)),
      freeBytes: () => read(() => files.freeBytes()),
      copyIn: (source, path) =>
        write(
          () => files.copyIn(source, path),
          async () => {
            await files.copyIn(source, path);
            const half = await files.read(path, 0, source.size! >> 1);
            await files.remove(path);
            await files.write(path, 0, half);
          },
        ),
      write: (path, offset, bytes) =>
        write(
          () => files.write(path, offset, bytes),
          () => files.write(path, offset, bytes.subarray(0, bytes.length >> 1)),
        ),
      move: (from, to) => write(() => files.move(from, to)),
      remove: path => write(() => remove(path), undefined, false),
    },
  };
}
