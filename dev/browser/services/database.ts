import { wrap, type Remote } from 'comlink';
import type { Database } from '../../../src/services/database';
import type { DatabaseWorker } from './database.worker';
import { rethrowStorageError } from './storageErrors';

type Connection = { sqlite: Remote<DatabaseWorker> };

export function createDatabase(): Database {
  let connection: Promise<Connection> | undefined;

  async function connect(): Promise<Connection> {
    const worker = new Worker(
      new URL('./database.worker.ts', import.meta.url),
      { type: 'module' },
    );
    const sqlite = wrap<DatabaseWorker>(worker);
    try {
      await sqlite.open();
      return { sqlite };
    } catch (error) {
      // Ending the worker lets go of every lock and file that it took.
      worker.terminate();
      connection = undefined;
      throw error;
    }
  }

  function call<Result>(
    work: (open: Connection) => Promise<Result>,
  ): Promise<Result> {
    connection ??= connect();
    return connection.then(work).catch(rethrowStorageError);
  }

  return {
    query: (sql, params) => call(({ sqlite }) => sqlite.query(sql, params)),
    batch: statements => call(({ sqlite }) => sqlite.batch(statements)),
  };
}
