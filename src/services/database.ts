export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;
export type SqlStatement = { sql: string; params?: SqlValue[] };

/**
 * SQLite with foreign keys on. It opens on first use, so a database that will
 * not open rejects that call, and the next call tries again.
 */
export interface Database {
  /** Runs one statement. */
  query(sql: string, params?: SqlValue[]): Promise<SqlRow[]>;
  /** Runs every statement or none. */
  batch(statements: SqlStatement[]): Promise<void>;
}
