import { AppError } from '../domain/errors';
import type { Sqlite } from '../services/sqlite';
import { createDatabase, type Database } from './database';
import { type Migration, MIGRATIONS } from './migrations';
import { createRawSql, sql } from './sql';

const CONNECTION_PRAGMAS = [
  sql`PRAGMA foreign_keys = ON`,
  sql`PRAGMA journal_mode = WAL`,
  sql`PRAGMA synchronous = FULL`,
  // Android 12 and older give SQLite no writable directory for temporary files.
  sql`PRAGMA temp_store = MEMORY`,
  // A negative size is in KiB. The default of 2 MiB makes a large search reread its pages.
  sql`PRAGMA cache_size = -32768`,
];

/** Opens the database and migrates it. A database from a newer version is refused, unchanged. */
export async function openDatabase(
  sqlite: Sqlite,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<Database> {
  const database = createDatabase(await sqlite.open());
  const [row] = await database.execute<{ user_version: number }>(sql`PRAGMA user_version`);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new AppError('newerDatabase', { storedVersion, maxVersion: migrations.length });
  }

  for (const pragma of CONNECTION_PRAGMAS) {
    await database.execute(pragma);
  }
  for (const [index, migration] of migrations.entries()) {
    if (index >= storedVersion) {
      await applyMigration(database, migration, index + 1);
    }
  }
  return database;
}

function applyMigration(database: Database, migration: Migration, version: number): Promise<void> {
  return database.runTransaction(async transaction => {
    for (const statement of [...migration, `PRAGMA user_version = ${version}`]) {
      await transaction.execute(createRawSql(statement));
    }
  });
}
