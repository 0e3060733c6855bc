import { AppError } from '../../domain/errors';
import { listPhotos } from '../../domain/fieldValue';
import type { ItemRecord } from '../../domain/item';
import { type Executor, selectCount, type Transaction } from '../database';
import { buildRowIdListSql } from '../rowIds';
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

/** Their rows would cascade too, but emptying a whole table is several times faster. */
const LARGE_CHILD_TABLES = [
  'repeat_entry_value',
  'repeat_entry',
  'change_log',
  'field_value',
  'current_value',
  'item_search',
  'item_tag',
];

/** Deletes everything except the settings. */
export async function deleteAllRecords(transaction: Transaction): Promise<void> {
  for (const table of [
    ...LARGE_CHILD_TABLES,
    'item',
    'category',
    'saved_tab',
    'custom_statistic',
  ]) {
    await transaction.execute(sql`DELETE FROM ${createRawSql(table)}`);
  }
}

/**
 * Rejects if two items would own one entry, change or photo. The database answers for the earlier
 * batches, because a set of every such id would not fit in bounded memory.
 */
export async function assertUniqueChildIds(
  executor: Executor,
  records: readonly ItemRecord[],
): Promise<void> {
  const itemIds = records.map(record => record.id);
  const childrenByTable = {
    repeat_entry: records.flatMap(record => record.entries),
    change_log: records.flatMap(record => record.changes),
    photo: records.flatMap(record => listPhotos(record.values)),
  };
  for (const [table, children] of Object.entries(childrenByTable)) {
    const childIds = children.map(child => child.id);
    const conflictCount = await selectCount(
      executor,
      sql`SELECT COUNT(*) AS count FROM ${createRawSql(table)}
        WHERE uuid IN ${buildListSql(childIds)}
          AND item_id NOT IN ${buildRowIdListSql('item', itemIds)}`,
    );
    if (conflictCount > 0 || new Set(childIds).size < childIds.length) {
      throw new AppError('backupInvalidRecords', { table });
    }
  }
}
