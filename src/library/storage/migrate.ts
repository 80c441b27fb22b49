import type { Database } from '../../services/database';
import { MIGRATIONS } from './schema';

/** A database that was just created has version 0. */
export async function schemaVersionOf(database: Database): Promise<number> {
  const [row] = await database.query('PRAGMA user_version');
  return Number(row.user_version);
}

/** Each migration commits together with its version number, or not at all. */
export async function migrate(
  database: Database,
  migrations = MIGRATIONS,
): Promise<void> {
  const found = await schemaVersionOf(database);
  if (found > migrations.length) {
    throw new Error(
      'It was saved by a newer version of Chord Finder. Update the app to open it.',
    );
  }
  for (let version = found; version < migrations.length; version++) {
    const statements = [
      ...migrations[version],
      `PRAGMA user_version = ${version + 1}`,
    ];
    await database.batch(statements.map(sql => ({ sql })));
  }
}
