import type { LatestEntryValue } from '../domain/currentValues';
import { AppError } from '../domain/errors';
import type { RepeatEntry } from '../domain/item';
import { type Executor, selectCount, type Transaction } from './database';
import { insertSparseRows, upsertRows } from './insertRows';
import { buildRowIdListSql, buildRowIdSql, loadItemRowIds, selectRowIds } from './rowIds';
import { buildListSql, type Sql, sql } from './sql';
import {
  decodeValue,
  decodeValues,
  encodeValue,
  listColumnValues,
  VALUE_COLUMNS,
  VALUE_TUPLE,
} from './valueColumns';

export type EntryCursor = Pick<RepeatEntry, 'id' | 'day' | 'createdAt'>;

/** The row value by which entries are ordered: day, creation time and row id. */
export function buildEntryOrderSql({ id, day, createdAt }: EntryCursor): Sql {
  return sql`(${day}, ${createdAt}, ${buildRowIdSql('repeat_entry', id)})`;
}

/** `clauses` starts with WHERE, and can refer to `entry` and `item`. */
async function selectEntries(executor: Executor, clauses: Sql): Promise<RepeatEntry[]> {
  const rows = await executor.execute<Omit<RepeatEntry, 'values'> & { valuesJson: string }>(
    sql`SELECT entry.uuid AS id, item.uuid AS itemId, entry.day, note,
        entry.created_at AS createdAt, entry.updated_at AS updatedAt,
        (SELECT json_group_array(${VALUE_TUPLE}) FROM repeat_entry_value
          JOIN field ON field.id = field_id WHERE entry_id = entry.id) AS valuesJson
      FROM repeat_entry AS entry JOIN item ON item.id = entry.item_id
      ${clauses}`,
  );
  return rows.map(({ valuesJson, ...entry }) => ({ ...entry, values: decodeValues(valuesJson) }));
}

/** Returns every entry of the items, each item's oldest first. */
export function listItemEntries(
  executor: Executor,
  itemIds: readonly string[],
): Promise<RepeatEntry[]> {
  return selectEntries(
    executor,
    sql`WHERE entry.item_id IN ${buildRowIdListSql('item', itemIds)}
      ORDER BY entry.item_id, entry.day, entry.created_at, entry.id`,
  );
}

/** Returns the item's entries that follow `cursor`, newest first. */
export function listEntriesAfter(
  executor: Executor,
  itemId: string,
  cursor: EntryCursor | null,
  limit: number,
): Promise<RepeatEntry[]> {
  const isAfterCursor = cursor
    ? sql`(entry.day, entry.created_at, entry.id) < ${buildEntryOrderSql(cursor)}`
    : sql`TRUE`;
  return selectEntries(
    executor,
    sql`WHERE entry.item_id = ${buildRowIdSql('item', itemId)} AND ${isAfterCursor}
      ORDER BY entry.day DESC, entry.created_at DESC, entry.id DESC LIMIT ${limit}`,
  );
}

export async function getEntry(executor: Executor, entryId: string): Promise<RepeatEntry> {
  const [entry] = await selectEntries(executor, sql`WHERE entry.uuid = ${entryId}`);
  if (!entry) {
    throw new AppError('entryNotFound');
  }
  return entry;
}

export function countItemEntries(executor: Executor, itemId: string): Promise<number> {
  return selectCount(
    executor,
    sql`SELECT COUNT(*) AS count FROM repeat_entry WHERE item_id = ${buildRowIdSql('item', itemId)}`,
  );
}

/** Takes one index lookup per repeatable field, however many entries an item has. */
export async function listLatestEntryValues(
  executor: Executor,
  itemIds: readonly string[],
): Promise<(LatestEntryValue & { itemId: string })[]> {
  const rows = await executor.execute<{
    itemId: string;
    entryId: string;
    day: string;
    valueJson: string;
  }>(
    sql`SELECT item.uuid AS itemId, entry.uuid AS entryId, entry.day, ${VALUE_TUPLE} AS valueJson
      FROM item
      CROSS JOIN field ON field.category_id = item.category_id AND field.is_repeatable
      CROSS JOIN repeat_entry AS entry ON entry.id = (
        SELECT latest.entry_id FROM repeat_entry_value AS latest
        WHERE latest.item_id = item.id AND latest.field_id = field.id
        ORDER BY latest.day DESC, latest.created_at DESC, latest.entry_id DESC LIMIT 1)
      CROSS JOIN repeat_entry_value ON entry_id = entry.id AND field_id = field.id
      WHERE item.uuid IN ${buildListSql(itemIds)}`,
  );
  return rows.map(({ valueJson, ...row }) => ({ ...row, ...decodeValue(valueJson) }));
}

/** Inserts or replaces entries. Follow it with `writeItems`, which updates current values. */
export async function writeEntries(
  transaction: Transaction,
  entries: readonly RepeatEntry[],
): Promise<void> {
  const entryIds = entries.map(entry => entry.id);
  const getRowId = await loadItemRowIds(
    transaction,
    entries.map(entry => entry.itemId),
  );
  await upsertRows(transaction, {
    table: 'repeat_entry',
    columns: ['uuid', 'item_id', 'day', 'note', 'created_at', 'updated_at'],
    rows: entries.map(entry => [
      entry.id,
      getRowId(entry.itemId),
      entry.day,
      entry.note,
      entry.createdAt,
      entry.updatedAt,
    ]),
  });

  const getEntryRowId = await selectRowIds(
    transaction,
    sql`SELECT uuid, id FROM repeat_entry WHERE uuid IN ${buildListSql(entryIds)}`,
  );
  await transaction.execute(
    sql`DELETE FROM repeat_entry_value
      WHERE entry_id IN ${buildListSql(entryIds.map(getEntryRowId))}`,
  );
  await insertSparseRows(transaction, {
    table: 'repeat_entry_value',
    columns: ['entry_id', 'field_id', 'item_id', 'day', 'created_at', ...VALUE_COLUMNS],
    rows: entries.flatMap(entry =>
      listColumnValues(entry.values).map(([fieldId, value]) => [
        getEntryRowId(entry.id),
        getRowId(fieldId),
        getRowId(entry.itemId),
        entry.day,
        entry.createdAt,
        ...encodeValue(value),
      ]),
    ),
  });
}

/** Follow it with `writeItems`, which updates current values. */
export async function deleteEntryRow(transaction: Transaction, entryId: string): Promise<void> {
  await transaction.execute(sql`DELETE FROM repeat_entry WHERE uuid = ${entryId}`);
}
