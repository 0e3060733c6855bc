import initializeSqlite from './sqlite/sqlite3.mjs';

const DATABASE_PATH = '/keepist.sqlite';
/** After a reload, the previous page's worker can hold the lock for a moment. */
const LOCK_TIMEOUT_MS = 5000;

let database;

/** Resolves with false if another tab holds the lock. The lock lasts as long as this worker. */
function acquireLock() {
  return new Promise(resolve => {
    navigator.locks
      .request(DATABASE_PATH, { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        resolve(true);
        return new Promise(() => undefined);
      })
      .catch(() => resolve(false));
  });
}

async function openDatabase({ shouldClear }) {
  // sqlite-wasm warns that its other OPFS VFS, which is not used here, needs COOP and COEP headers.
  self.sqlite3ApiConfig = { warn: console.debug };
  const sqlite = await initializeSqlite();
  const pool = await sqlite.installOpfsSAHPoolVfs({ clearOnInit: shouldClear });
  database = new pool.OpfsSAHPoolDb(DATABASE_PATH);
  // This VFS has no shared memory, so it supports WAL only in exclusive locking mode.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  // In a private window each OPFS call crosses processes, so fewer, larger pages are much faster.
  database.exec('PRAGMA page_size = 32768');
}

function executeStatement({ sql, parameters }) {
  const rows = database.selectObjects(sql, parameters.length > 0 ? parameters : undefined);
  // The phone's driver returns every integer as a double.
  return rows.map(row =>
    Object.fromEntries(
      Object.entries(row).map(([column, value]) => [
        column,
        typeof value === 'bigint' ? Number(value) : value,
      ]),
    ),
  );
}

const HANDLERS = { acquireLock, openDatabase, executeStatement };

self.addEventListener('message', async ({ data: { id, request } }) => {
  try {
    self.postMessage({ id, result: await HANDLERS[request.type](request) });
  } catch (error) {
    self.postMessage({ id, errorMessage: error.message });
  }
});
