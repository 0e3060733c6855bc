import { AppError } from '../domain/errors';
import { createMutex } from '../domain/mutex';
import type { SqlConnection, SqlValue } from '../services/sqlite';
import { type Sql, sql } from './sql';

export interface Executor {
  /** `Row` declares the statement's result columns; it is not checked at run time. */
  execute<Row = never>(statement: Sql): Promise<Row[]>;
}

/** Required by every repository function that writes with more than one statement. */
export interface Transaction extends Executor {
  readonly isTransaction: true;
}

export interface Database extends Executor {
  /**
   * Commits if `task` resolves, and rolls back if it rejects. `task` must use its argument:
   * a call on the database itself waits for this transaction and deadlocks.
   */
  runTransaction<Result>(task: (transaction: Transaction) => Promise<Result>): Promise<Result>;
}

// The native library's errors carry no result code, only SQLite's message.
const DISK_FULL_MESSAGE = 'database or disk is full';
const NO_TRANSACTION_MESSAGE = 'no transaction is active';

/** The native library truncates text at the first NUL. */
function removeNul(value: SqlValue): SqlValue {
  return typeof value === 'string' && value.includes('\0') ? value.replaceAll('\0', '') : value;
}

export function createDatabase(connection: SqlConnection): Database {
  // Reads share the connection, so they wait too: otherwise they would see uncommitted rows.
  const runExclusive = createMutex();

  async function execute<Row>({ text, parameters }: Sql): Promise<Row[]> {
    try {
      return (await connection.execute(text, parameters.map(removeNul))) as Row[];
    } catch (error) {
      const isDiskFull = String(error).includes(DISK_FULL_MESSAGE);
      throw isDiskFull ? new AppError('storageFull', {}, { cause: error }) : error;
    }
  }

  async function rollBackTransaction(): Promise<void> {
    try {
      await execute(sql`ROLLBACK`);
    } catch (error) {
      // After some failures, including a full disk, SQLite has already rolled back.
      if (!String(error).includes(NO_TRANSACTION_MESSAGE)) {
        throw error;
      }
    }
  }

  return {
    execute: statement => runExclusive(() => execute(statement)),
    runTransaction: task =>
      runExclusive(async () => {
        await execute(sql`BEGIN IMMEDIATE`);
        try {
          const result = await task({ isTransaction: true, execute });
          await execute(sql`COMMIT`);
          return result;
        } catch (error) {
          await rollBackTransaction();
          throw error;
        }
      }),
  };
}

/** Runs a statement that always returns one row. */
export async function selectRow<Row>(executor: Executor, statement: Sql): Promise<Row> {
  const [row] = await executor.execute<Row>(statement);
  if (!row) {
    throw new Error(`Expected a row from: ${statement.text}`);
  }
  return row;
}

/** Runs a statement that returns one row with a `count` column. */
export async function selectCount(executor: Executor, statement: Sql): Promise<number> {
  const [row] = await executor.execute<{ count: number }>(statement);
  return row?.count ?? 0;
}

/** Runs a statement that returns a `uuid` column. */
export async function selectIds(executor: Executor, statement: Sql): Promise<string[]> {
  const rows = await executor.execute<{ uuid: string }>(statement);
  return rows.map(row => row.uuid);
}
