import { splitIntoBatches } from '../domain/collections';
import type { SqlValue } from '../services/sqlite';
import type { Transaction } from './database';

const ROWS_PER_STATEMENT = 500;

export interface RowSet {
  table: string;
  columns: readonly string[];
  /** Each row lists its values in the order of `columns`. */
  rows: SqlValue[][];
}

export async function insertRows(
  transaction: Transaction,
  { table, columns, rows }: RowSet,
  conflictClause = '',
): Promise<void> {
  const rowPlaceholders = `(${columns.map(() => '?').join(',')})`;
  for (const batch of splitIntoBatches(rows, ROWS_PER_STATEMENT)) {
    const placeholders = batch.map(() => rowPlaceholders).join(',');
    await transaction.execute({
      text: `INSERT INTO ${table} (${columns.join(',')}) VALUES ${placeholders} ${conflictClause}`,
      // concat copies whole rows; flat() tests each value and slows a bulk write.
      parameters: new Array<SqlValue>().concat(...batch),
    });
  }
}

/** Inserts rows, or updates those whose `uuid` exists. `insertOnlyColumns` are never updated. */
export function upsertRows(
  transaction: Transaction,
  rowSet: RowSet,
  insertOnlyColumns: readonly string[] = [],
): Promise<void> {
  const assignments = rowSet.columns
    .filter(column => column !== 'uuid' && !insertOnlyColumns.includes(column))
    .map(column => `${column} = excluded.${column}`);
  return insertRows(
    transaction,
    rowSet,
    `ON CONFLICT (uuid) DO UPDATE SET ${assignments.join(',')}`,
  );
}
