import { splitIntoBatches } from '../../domain/collections';
import type { Item, ItemRecord } from '../../domain/item';
import { insertChangeRows } from '../changeLogRepository';
import type { Transaction } from '../database';
import { listLatestEntries } from '../entryRepository';
import { writeAlertRows } from './alertRows';
import { deleteChildRows } from './deleteChildRows';
import { writeDerivedRows } from './derivedRows';
import { type ItemBatch, prepareItemBatch } from './itemBatch';
import { upsertItemRows } from './itemRows';
import { listCategoryItemIds, listItems } from './readItems';
import { deleteValueRows, insertValueRows } from './valueRows';
import { insertEntries } from './writeEntries';

/** The number of items that a bulk operation holds in memory at once. */
export const ITEM_BATCH_SIZE = 500;

/**
 * Inserts or replaces items, and brings everything derived from them in step: current values,
 * search text, tags and alerts. Call it after changing an item's entries too.
 */
export async function writeItems(
  transaction: Transaction,
  items: readonly Item[],
  now: number,
): Promise<void> {
  const itemIds = items.map(item => item.id);
  const latestEntries = await listLatestEntries(transaction, itemIds);
  await writeBatch(transaction, await prepareItemBatch(transaction, items, latestEntries), now);
}

/**
 * Like `writeItems`, and also replaces each item's entries and change log. It violates a UNIQUE
 * constraint if another item has one of the entries, changes or photos.
 */
export async function writeItemRecords(
  transaction: Transaction,
  records: readonly ItemRecord[],
  now: number,
): Promise<void> {
  const entries = records.flatMap(record => record.entries);
  const changes = records.flatMap(record => record.changes);
  const batch = await prepareItemBatch(transaction, records, entries);
  await writeBatch(transaction, batch, now);
  await deleteChildRows(transaction, ['repeat_entry', 'change_log'], batch.storedRowIds);
  await insertEntries(transaction, entries, batch.owners);
  await insertChangeRows(transaction, changes, batch.owners);
}

/** Derives the rows of a category's items again, after a change to its fields. */
export async function refreshCategoryItems(
  transaction: Transaction,
  categoryId: string,
  now: number,
): Promise<void> {
  const itemIds = await listCategoryItemIds(transaction, categoryId);
  for (const batch of splitIntoBatches(itemIds, ITEM_BATCH_SIZE)) {
    await writeItems(transaction, await listItems(transaction, batch), now);
  }
}

async function writeBatch(transaction: Transaction, batch: ItemBatch, now: number): Promise<void> {
  // Stored values are found through the stored category, which the upsert can change.
  await deleteValueRows(transaction, batch.storedRowIds);
  await upsertItemRows(transaction, batch.items);
  await insertValueRows(transaction, batch.items);
  await writeDerivedRows(transaction, batch);
  await writeAlertRows(transaction, batch, now);
}
