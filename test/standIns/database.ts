import initSqlJs, { type Database as Sqlite } from 'sql.js';
import type { Database, SqlRow } from '../../src/services/database';

/** Real SQLite in memory, empty or loaded from a database file. */
export function createMemoryDatabase(file?: Uint8Array): Database {
  let sqlite: Sqlite | undefined;

  async function open(): Promise<Sqlite> {
    const sqlJs = await initSqlJs();
    sqlite ??= new sqlJs.Database(file).run('PRAGMA foreign_keys = ON');
    return sqlite;
  }

  return {
    async query(sql, params) {
      const [result] = (await open()).exec(sql, params);
      return (result?.values ?? []).map(
        values =>
          Object.fromEntries(
            result.columns.map((column, index) => [column, values[index]]),
          ) as SqlRow,
      );
    },
    async batch(statements) {
      const connection = await open();
      connection.run('BEGIN');
      try {
        statements.forEach(({ sql, params }) => connection.run(sql, params));
        connection.run('COMMIT');
      } catch (error) {
        connection.run('ROLLBACK');
        throw error;
      }
    },
  };
}
