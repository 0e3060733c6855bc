import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';

import type { SqlConnection } from '../../src/services/sqlite';
import { loadSqliteModule } from './sqliteModule';
import { StatementRunner } from './sqliteStatement';

export interface MemoryConnection extends SqlConnection {
  /** Returns the contents of the database file. */
  exportBytes(): Uint8Array;
  close(): void;
}

/** Virtual tables (FTS5, R*Tree) and math functions, which only the WebAssembly build has. */
const MISSING_FEATURE_PATTERN =
  /\bVIRTUAL\s+TABLE\b|\b(a?(cos|sin|tan)h?|atan2|ceil|ceiling|degrees|exp|floor|ln|log|log10|log2|mod|pi|pow|power|radians|sqrt|trunc)(?=\s*\()/i;

/** SQLite's stock defaults, which the phone's build keeps and the WebAssembly build overrides. */
const PHONE_DEFAULTS_SQL = 'PRAGMA page_size = 4096; PRAGMA recursive_triggers = OFF';

const openDatabases = new Set<Database>();

function assertPhoneSupports(sql: string): void {
  const match = MISSING_FEATURE_PATTERN.exec(sql);
  if (match) throw new Error(`The phone's SQLite build does not support ${match[0]}`);
}

function importBytes({ capi, wasm }: Sqlite3Static, database: Database, bytes: Uint8Array): void {
  const pointer = wasm.allocFromTypedArray(bytes);
  const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
  database.checkRc(
    capi.sqlite3_deserialize(database, 'main', pointer, bytes.length, bytes.length, flags),
  );
}

/** Opens an in-memory database that is empty, or a copy of `databaseBytes`. */
export async function openMemoryConnection(databaseBytes?: Uint8Array): Promise<MemoryConnection> {
  const module = await loadSqliteModule();
  const database = new module.oo1.DB(':memory:');
  if (database.pointer === undefined) throw new Error('The in-memory database did not open');
  openDatabases.add(database);
  database.exec(PHONE_DEFAULTS_SQL);
  if (databaseBytes) importBytes(module, database, databaseBytes);
  const runner = new StatementRunner(module, database.pointer);

  return {
    async execute(sql, parameters) {
      if (!openDatabases.has(database)) throw new Error('The connection is closed');
      assertPhoneSupports(sql);
      return runner.runStatement(sql, parameters);
    },
    exportBytes: () => module.capi.sqlite3_js_db_export(database),
    close: () => closeDatabase(database),
  };
}

function closeDatabase(database: Database): void {
  openDatabases.delete(database);
  database.close();
}

/** Frees the databases' WebAssembly memory, which the garbage collector does not reclaim. */
export function closeAllConnections(): void {
  openDatabases.forEach(closeDatabase);
}
