import { concatenateArrays, groupBy, splitIntoBatches } from '../domain/collections';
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
      parameters: concatenateArrays(batch),
    });
  }
}

/**
 * Like `insertRows`, in any order, for rows that are mostly null. Preparing a statement takes time
 * per parameter, so rows with the same non-null columns are inserted together. A null
 * therefore stores the column's default.
 */
export async function insertSparseRows(
  transaction: Transaction,
  { table, columns, rows }: RowSet,
): Promise<void> {
  const getColumnMask = (row: SqlValue[]) =>
    row.reduce<number>((mask, value, index) => (value === null ? mask : mask | (1 << index)), 0);

  for (const [columnMask, group] of groupBy(rows, getColumnMask)) {
    await insertRows(transaction, {
      table,
      columns: columns.filter((_, index) => columnMask & (1 << index)),
      rows: group.map(row => row.filter(value => value !== null)),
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
