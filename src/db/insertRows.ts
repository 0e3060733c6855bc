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

/**
 * `values` lists the rows one after another. With OR FAIL, SQLite keeps no journal to undo the one
 * statement. None is needed, because a failure rolls back the whole transaction.
 */
async function insertValues(
  transaction: Transaction,
  { table, columns }: Omit<RowSet, 'rows'>,
  values: readonly SqlValue[],
  conflictClause = '',
): Promise<void> {
  const rowPlaceholders = `(${columns.map(() => '?').join(',')})`;
  for (const parameters of splitIntoBatches(values, ROWS_PER_STATEMENT * columns.length)) {
    const placeholders = Array(parameters.length / columns.length)
      .fill(rowPlaceholders)
      .join(',');
    await transaction.execute({
      text: `INSERT OR FAIL INTO ${table} (${columns.join(',')})
        VALUES ${placeholders} ${conflictClause}`,
      parameters,
    });
  }
}

export function insertRows(
  transaction: Transaction,
  rowSet: RowSet,
  conflictClause?: string,
): Promise<void> {
  return insertValues(transaction, rowSet, concatenateArrays(rowSet.rows), conflictClause);
}

function getNonNullMask(row: readonly SqlValue[]): number {
  let mask = 0;
  for (let index = 0; index < row.length; index++) {
    if (row[index] !== null) mask |= 1 << index;
  }
  return mask;
}

function listNonNullValues(rows: readonly SqlValue[][]): SqlValue[] {
  const values: SqlValue[] = [];
  for (const row of rows) {
    for (const value of row) {
      if (value !== null) values.push(value);
    }
  }
  return values;
}

/**
 * Like `insertRows`, in any order, for rows that are mostly null. Preparing a statement takes time
 * per parameter, so rows with the same non-null columns are inserted together. A null therefore
 * stores the column's default.
 */
export async function insertSparseRows(
  transaction: Transaction,
  { table, columns, rows }: RowSet,
): Promise<void> {
  for (const [mask, group] of groupBy(rows, getNonNullMask)) {
    const groupColumns = columns.filter((_, index) => mask & (1 << index));
    await insertValues(transaction, { table, columns: groupColumns }, listNonNullValues(group));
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
