import {
  NitroSQLite,
  open,
  type NitroSQLiteConnection,
} from 'react-native-nitro-sqlite';
import type { Database, SqlRow } from '../src/services/database';
import { throwNativeError } from './nativeError';

/** Android's backup rules name this folder. */
const FOLDER = 'database';
const NAME = 'library.sqlite';

export function createDatabase(): Database {
  let connection: NitroSQLiteConnection | undefined;

  function connect(): NitroSQLiteConnection {
    if (!connection) {
      closeLeftover();
      connection = open({ name: NAME, location: FOLDER });
      connection.execute('PRAGMA foreign_keys = ON');
      // Before Android 13 SQLite finds no temporary folder, and a large change fails.
      connection.execute('PRAGMA temp_store = MEMORY');
    }
    return connection;
  }

  return {
    async query(sql, params) {
      const { rows } = await connect()
        .executeAsync<SqlRow>(sql, params)
        .catch(throwNativeError);
      return rows._array;
    },
    async batch(statements) {
      // The library refuses an empty batch, and skips a statement with `params: []`.
      if (statements.length === 0) {
        return;
      }
      const commands = statements.map(({ sql, params }) => ({
        query: sql,
        params: params?.length ? params : undefined,
      }));
      await connect().executeBatchAsync(commands).catch(throwNativeError);
    },
  };
}

/** The native connection outlives a reload from Metro, and blocks the next `open`. */
function closeLeftover(): void {
  try {
    NitroSQLite.native.close(NAME);
  } catch {
    // None was open.
  }
}
