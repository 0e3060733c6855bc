import { AppError } from '../../domain/errors';
import type { ItemRecord } from '../../domain/item';
import { type Executor, selectCount, type Transaction } from '../database';
import { writeItemRecords } from '../items/writeItems';
import { buildListSql, createRawSql, sql } from '../sql';

/** What Replace all removes. `items` and `photos` include those in Trash. */
export interface StoredCounts {
  items: number;
  trashedItems: number;
  photos: number;
  categories: number;
  tabs: number;
  statistics: number;
}

export async function countStoredRecords(executor: Executor): Promise<StoredCounts> {
  const countRows = (source: string) =>
    selectCount(executor, sql`SELECT COUNT(*) AS count FROM ${createRawSql(source)}`);
  return {
    items: await countRows('item'),
    trashedItems: await countRows('item WHERE deleted_at IS NOT NULL'),
    photos: await countRows('photo'),
    categories: await countRows('category'),
    tabs: await countRows('saved_tab'),
    statistics: await countRows('custom_statistic'),
  };
}

export async function hasScheduledAlerts(executor: Executor): Promise<boolean> {
  const rows = await executor.execute(sql`SELECT id FROM alert WHERE state = 'scheduled' LIMIT 1`);
  return rows.length > 0;
}

/** The largest tables, children first: emptying a table is several times faster than a cascade. */
const ITEM_TABLES = [
  'repeat_entry_value',
  'repeat_entry',
  'change_log',
  'field_value',
  'item_search',
  'item_tag',
  'alert',
  'item',
];

/** Deletes everything except the settings. */
export async function deleteAllRecords(transaction: Transaction): Promise<void> {
  for (const table of [...ITEM_TABLES, 'category', 'saved_tab', 'custom_statistic']) {
    await transaction.execute(sql`DELETE FROM ${createRawSql(table)}`);
  }
}

/**
 * Builds the items' indexes once after `writeAllItems`, which is faster than updating them row by
 * row. After a rejection, the rollback brings them back.
 */
export async function runWithoutIndexes<Result>(
  transaction: Transaction,
  writeAllItems: () => Promise<Result>,
): Promise<Result> {
  // The index of a constraint has no SQL text, and stays.
  const indexes = await transaction.execute<{ name: string; definition: string }>(
    sql`SELECT name, sql AS definition FROM sqlite_schema
      WHERE type = 'index' AND sql IS NOT NULL AND tbl_name IN ${buildListSql(ITEM_TABLES)}`,
  );
  for (const { name } of indexes) {
    await transaction.execute(createRawSql(`DROP INDEX ${name}`));
  }
  const result = await writeAllItems();
  for (const { definition } of indexes) {
    await transaction.execute(createRawSql(definition));
  }
  return result;
}

const SHARED_CHILD_MESSAGE = /UNIQUE constraint failed: (repeat_entry|change_log|photo)\.uuid/;

/**
 * Rejects with `backupInvalidRecords` if two items would own one entry, change or photo. The
 * database detects that, because a set of every such id would not fit in bounded memory.
 */
export async function writeRestoredItems(
  transaction: Transaction,
  records: readonly ItemRecord[],
  now: number,
): Promise<void> {
  try {
    await writeItemRecords(transaction, records, now);
  } catch (cause) {
    const table = SHARED_CHILD_MESSAGE.exec(String(cause))?.[1];
    throw table ? new AppError('backupInvalidRecords', { table }, { cause }) : cause;
  }
}
