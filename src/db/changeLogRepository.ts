import { isEntryPropertyId } from '../domain/history/entryProperties';
import type { ValueChange } from '../domain/item';
import type { Executor, Transaction } from './database';
import { insertRows } from './insertRows';
import { type HistoryOwners, loadHistoryOwners } from './items/historyOwners';
import { buildRowIdListSql, buildRowIdSql } from './rowIds';
import { type Sql, sql } from './sql';

export interface ChangeFilter {
  itemId: string;
  /** Null for every field. */
  fieldId: string | null;
}

export type ChangeCursor = Pick<ValueChange, 'id' | 'changedAt'>;

type ChangeRow = Omit<ValueChange, 'entry' | 'oldValue' | 'newValue'> & {
  entry: string | null;
  oldValue: string;
  newValue: string;
};

const FIELD_ID = sql`coalesce(field.uuid, entry_property)`;

/** `clauses` starts with WHERE, and can refer to `change_log`, `item` and `field`. */
async function selectChanges(executor: Executor, clauses: Sql): Promise<ValueChange[]> {
  const rows = await executor.execute<ChangeRow>(
    sql`SELECT change_log.uuid AS id, item.uuid AS itemId, ${FIELD_ID} AS fieldId, entry,
        old_value AS oldValue, new_value AS newValue, changed_at AS changedAt
      FROM change_log JOIN item ON item.id = item_id LEFT JOIN field ON field.id = field_id
      ${clauses}`,
  );
  return rows.map(row => ({
    ...row,
    entry: row.entry === null ? undefined : JSON.parse(row.entry),
    oldValue: JSON.parse(row.oldValue),
    newValue: JSON.parse(row.newValue),
  }));
}

/** Returns the whole change log of the items, each item's oldest first. */
export function listItemChanges(
  executor: Executor,
  itemIds: readonly string[],
): Promise<ValueChange[]> {
  return selectChanges(
    executor,
    sql`WHERE item_id IN ${buildRowIdListSql('item', itemIds)}
      ORDER BY item_id, changed_at, change_log.id`,
  );
}

/** Returns the matching changes that follow `cursor`, newest first. */
export function listChangesAfter(
  executor: Executor,
  { itemId, fieldId }: ChangeFilter,
  cursor: ChangeCursor | null,
  limit: number,
): Promise<ValueChange[]> {
  const matchesField = fieldId === null ? sql`TRUE` : sql`${FIELD_ID} = ${fieldId}`;
  const isAfterCursor = cursor
    ? sql`(changed_at, change_log.id)
        < (${cursor.changedAt}, ${buildRowIdSql('change_log', cursor.id)})`
    : sql`TRUE`;
  return selectChanges(
    executor,
    sql`WHERE item_id = ${buildRowIdSql('item', itemId)} AND ${matchesField} AND ${isAfterCursor}
      ORDER BY changed_at DESC, change_log.id DESC LIMIT ${limit}`,
  );
}

/** The result is keyed by field id. A field without changes has no key. */
export async function countChangesByField(
  executor: Executor,
  itemId: string,
): Promise<Record<string, number>> {
  const rows = await executor.execute<{ fieldId: string; count: number }>(
    sql`SELECT ${FIELD_ID} AS fieldId, COUNT(*) AS count
      FROM change_log LEFT JOIN field ON field.id = field_id
      WHERE item_id = ${buildRowIdSql('item', itemId)} GROUP BY field_id, entry_property`,
  );
  return Object.fromEntries(rows.map(row => [row.fieldId, row.count]));
}

export async function insertChanges(
  transaction: Transaction,
  changes: readonly ValueChange[],
): Promise<void> {
  await insertChangeRows(transaction, changes, await loadHistoryOwners(transaction, changes));
}

export function insertChangeRows(
  transaction: Transaction,
  changes: readonly ValueChange[],
  { getItem, getFieldRowId }: HistoryOwners,
): Promise<void> {
  return insertRows(transaction, {
    table: 'change_log',
    columns: [
      'uuid',
      'item_id',
      'field_id',
      'entry_property',
      'entry',
      'old_value',
      'new_value',
      'changed_at',
    ],
    rows: changes.map(change => [
      change.id,
      getItem(change.itemId).itemRowId,
      ...(isEntryPropertyId(change.fieldId)
        ? [null, change.fieldId]
        : [getFieldRowId(change.fieldId), null]),
      change.entry ? JSON.stringify(change.entry) : null,
      JSON.stringify(change.oldValue),
      JSON.stringify(change.newValue),
      change.changedAt,
    ]),
  });
}
