import { readFile } from 'node:fs/promises';

import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';

declare global {
  /** A global, so that the Jest environment can set it for the sandbox, where `import()` fails. */
  var sqliteModule: Sqlite3Static | Promise<Sqlite3Static> | undefined;
}

async function initializeSqliteModule(): Promise<Sqlite3Static> {
  // Silences the warning that OPFS, a browser API, is unavailable.
  Object.assign(globalThis, { sqlite3ApiConfig: { warn: () => undefined } });
  const { default: initialize } = await import('@sqlite.org/sqlite-wasm');
  // Without wasmBinary the module fetches a file: URL, which Node does not support.
  const wasmBinary = await readFile(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'));
  const options = { wasmBinary, printErr: console.error };
  return initialize(options);
}

/** Loads the WebAssembly build of the phone's SQLite version, once per process. */
export async function loadSqliteModule(): Promise<Sqlite3Static> {
  globalThis.sqliteModule ??= initializeSqliteModule();
  return globalThis.sqliteModule;
}
