import type { DatedValues } from '../domain/currentValues';
import { AppError } from '../domain/errors';
import type { RepeatEntry } from '../domain/item';
import { type Executor, selectCount, type Transaction } from './database';
import { buildRowIdListSql, buildRowIdSql } from './rowIds';
import { buildListSql, type Sql, sql } from './sql';
import { decodeValues, VALUE_TUPLE } from './valueColumns';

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

/**
 * For each repeatable field, returns the latest entry that has a value for it, with only that value.
 * It takes one index lookup per field, however many entries an item has.
 */
export async function listLatestEntries(
  executor: Executor,
  itemIds: readonly string[],
): Promise<DatedValues[]> {
  const rows = await executor.execute<Omit<DatedValues, 'values'> & { valuesJson: string }>(
    sql`SELECT entry.uuid AS id, item.uuid AS itemId, entry.day, entry.created_at AS createdAt,
        json_array(${VALUE_TUPLE}) AS valuesJson
      FROM item
      CROSS JOIN field ON field.category_id = item.category_id AND field.is_repeatable
      CROSS JOIN repeat_entry AS entry ON entry.id = (
        SELECT latest.entry_id FROM repeat_entry_value AS latest
        WHERE latest.item_id = item.id AND latest.field_id = field.id
        ORDER BY latest.day DESC, latest.created_at DESC, latest.entry_id DESC LIMIT 1)
      CROSS JOIN repeat_entry_value ON entry_id = entry.id AND field_id = field.id
      WHERE item.uuid IN ${buildListSql(itemIds)}`,
  );
  return rows.map(({ valuesJson, ...entry }) => ({ ...entry, values: decodeValues(valuesJson) }));
}

/** Follow it with `writeItems`, which updates current values. */
export async function deleteEntryRow(transaction: Transaction, entryId: string): Promise<void> {
  await transaction.execute(sql`DELETE FROM repeat_entry WHERE uuid = ${entryId}`);
}
