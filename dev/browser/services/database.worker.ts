import initSqlite, { type Database as Sqlite } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type {
  SqlRow,
  SqlStatement,
  SqlValue,
} from '../../../src/services/database';
import { claimFolder } from './databaseClaim';
import { QUOTA_ERROR_NAME } from './storageErrors';

const FOLDER = 'database';

/** The file pool reports a write that the quota refused as an I/O error. */
const DISK_FULL = /^SQLITE_(FULL|IOERR)/;

let sqlite: Sqlite;
let isInTransaction: () => boolean;

const worker = {
  async open(): Promise<void> {
    const [library] = await Promise.all([initSqlite(), claimFolder(FOLDER)]);
    const pool = await library.installOpfsSAHPoolVfs({ directory: FOLDER });
    sqlite = new pool.OpfsSAHPoolDb('/library.sqlite');
    isInTransaction = () => library.capi.sqlite3_txn_state(sqlite, 'main') > 0;
    // The pool never replays a rollback journal after a kill, but it does replay a WAL.
    sqlite.exec(`
      PRAGMA locking_mode = EXCLUSIVE;
      PRAGMA journal_mode = WAL;
      PRAGMA foreign_keys = ON;
    `);
  },

  query: (sql: string, params?: SqlValue[]): SqlRow[] =>
    sqlite.selectObjects(sql, params) as SqlRow[],

  batch(statements: SqlStatement[]): void {
    try {
      sqlite.exec('BEGIN IMMEDIATE');
      statements.forEach(({ sql, params }) =>
        sqlite.exec({ sql, bind: params }),
      );
      sqlite.exec('COMMIT');
    } catch (error) {
      // After a failed write SQLite may have rolled back by itself.
      if (isInTransaction()) {
        sqlite.exec('ROLLBACK');
      }
      const { message } = error as Error;
      throw DISK_FULL.test(message)
        ? new DOMException(message, QUOTA_ERROR_NAME)
        : error;
    }
  },
};

export type DatabaseWorker = typeof worker;

expose(worker);
