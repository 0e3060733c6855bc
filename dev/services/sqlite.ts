import type { SqlConnection, Sqlite, SqlRow, SqlValue } from '../../src/services/sqlite';
import { getDeviceState } from '../deviceState';

type WorkerRequest =
  | { type: 'acquireLock' }
  | { type: 'openDatabase'; shouldClear: boolean }
  | { type: 'executeStatement'; sql: string; parameters: readonly SqlValue[] };

interface WorkerResponse {
  id: number;
  result?: unknown;
  errorMessage?: string;
}

interface DatabaseWorker {
  /** Resolves with false if another browser tab has the database open. */
  acquireLock(): Promise<boolean>;
  openSqlite(options: { shouldClear: boolean }): Promise<Sqlite>;
}

const GROWING_STATEMENT_PATTERN = /^\s*(INSERT|REPLACE|UPDATE)\b/i;
const READ_STATEMENT_PATTERN = /^\s*(SELECT|WITH)\b/i;
const SLOW_STATEMENT_DELAY_MS = 400;

/** Delays or rejects a statement, according to the panel's switches. */
async function simulateFaults(sql: string): Promise<void> {
  const { isDatabaseSlow, isDatabaseUnreadable, isDiskFull } = getDeviceState();
  if (isDatabaseSlow) {
    await new Promise(resolve => setTimeout(resolve, SLOW_STATEMENT_DELAY_MS));
  }
  if (isDatabaseUnreadable && READ_STATEMENT_PATTERN.test(sql)) {
    throw new Error('disk I/O error');
  }
  if (isDiskFull && GROWING_STATEMENT_PATTERN.test(sql)) {
    throw new Error('database or disk is full');
  }
}

export function startDatabaseWorker(): DatabaseWorker {
  const worker = new Worker('/sqliteWorker.js', { type: 'module' });
  const responseHandlers = new Map<number, (response: WorkerResponse) => void>();
  let nextRequestId = 0;

  worker.addEventListener('message', ({ data }: MessageEvent<WorkerResponse>) => {
    responseHandlers.get(data.id)?.(data);
    responseHandlers.delete(data.id);
  });
  worker.addEventListener('error', () => {
    responseHandlers.forEach((handleResponse, id) =>
      handleResponse({ id, errorMessage: 'The database worker failed to load' }),
    );
  });

  function sendRequest<Result>(request: WorkerRequest): Promise<Result> {
    const id = nextRequestId++;
    return new Promise((resolve, reject) => {
      responseHandlers.set(id, ({ result, errorMessage }) =>
        errorMessage === undefined ? resolve(result as Result) : reject(new Error(errorMessage)),
      );
      worker.postMessage({ id, request });
    });
  }

  const connection: SqlConnection = {
    async execute(sql, parameters) {
      await simulateFaults(sql);
      return sendRequest<SqlRow[]>({ type: 'executeStatement', sql, parameters });
    },
  };

  return {
    acquireLock: () => sendRequest<boolean>({ type: 'acquireLock' }),
    async openSqlite({ shouldClear }) {
      await sendRequest({ type: 'openDatabase', shouldClear });
      return { open: async () => connection };
    },
  };
}
