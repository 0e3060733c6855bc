import type { Sqlite } from '../../src/services/sqlite';
import { type MemoryConnection, openMemoryConnection } from './sqliteConnection';

export interface FakeSqlite extends Sqlite {
  open(): Promise<MemoryConnection>;
  /** Makes a write that needs a new page fail. A small write can still fit in an existing page. */
  fillDisk(): Promise<void>;
  freeDisk(): Promise<void>;
  exportBytes(): Promise<Uint8Array>;
}

const DEFAULT_MAX_PAGE_COUNT = 0xfffffffe;

export function createFakeSqlite(databaseBytes?: Uint8Array): FakeSqlite {
  let connectionPromise: Promise<MemoryConnection> | undefined;

  function open(): Promise<MemoryConnection> {
    connectionPromise ??= openMemoryConnection(databaseBytes);
    return connectionPromise;
  }

  async function setMaxPageCount(pageCount: number): Promise<void> {
    const connection = await open();
    await connection.execute(`PRAGMA max_page_count = ${pageCount}`, []);
  }

  return {
    open,
    // SQLite raises a limit that is below the current page count to that count.
    fillDisk: () => setMaxPageCount(1),
    freeDisk: () => setMaxPageCount(DEFAULT_MAX_PAGE_COUNT),
    exportBytes: async () => (await open()).exportBytes(),
  };
}
