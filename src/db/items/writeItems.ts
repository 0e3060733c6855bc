import { type Category, getCategoryById } from '../../domain/category';
import { splitIntoBatches } from '../../domain/collections';
import { getItemTitle, getOwnValuesDay, type Item, type ItemRecord } from '../../domain/item';
import { getNaturalSortKey } from '../../domain/text';
import { insertChanges } from '../changeLogRepository';
import type { Transaction } from '../database';
import { writeEntries } from '../entryRepository';
import { insertRows, insertSparseRows, upsertRows } from '../insertRows';
import { type GetRowId, loadItemRowIds, selectRowIds } from '../rowIds';
import { sql } from '../sql';
import { encodeValue, listColumnValues, VALUE_COLUMNS } from '../valueColumns';
import { writeAlertRows } from './alertRows';
import { deleteChildRows } from './deleteChildRows';
import { writeDerivedRows } from './derivedRows';
import { listCategoryItemIds, listItemCategories, listItems, toItemDetails } from './readItems';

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
  const categories = await listItemCategories(transaction, items);
  const getRowId = await upsertItemRows(transaction, items, categories);
  await writeItemContents(transaction, items, categories, getRowId, now);
}

/** Like `writeItems`, and also replaces each item's entries and change log. */
export async function writeItemRecords(
  transaction: Transaction,
  records: readonly ItemRecord[],
  now: number,
): Promise<void> {
  const categories = await listItemCategories(transaction, records);
  const getRowId = await upsertItemRows(transaction, records, categories);
  const itemRowIds = records.map(record => getRowId(record.id));
  await deleteChildRows(transaction, ['repeat_entry', 'change_log'], itemRowIds);
  await writeEntries(
    transaction,
    records.flatMap(record => record.entries),
  );
  await insertChanges(
    transaction,
    records.flatMap(record => record.changes),
  );
  await writeItemContents(transaction, records, categories, getRowId, now);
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

async function upsertItemRows(
  transaction: Transaction,
  items: readonly Item[],
  categories: readonly Category[],
): Promise<GetRowId> {
  const getCategoryRowId = await selectRowIds(transaction, sql`SELECT uuid, id FROM category`);
  await upsertRows(transaction, {
    table: 'item',
    columns: [
      'uuid',
      'category_id',
      'title',
      'title_key',
      'alert_day',
      'created_at',
      'created_day',
      'updated_at',
      'deleted_at',
    ],
    rows: items.map(item => {
      const category = getCategoryById(categories, item.categoryId);
      assertValuesMatchFields(category, item);
      const title = getItemTitle(category, item);
      return [
        item.id,
        getCategoryRowId(item.categoryId),
        title,
        getNaturalSortKey(title),
        getEarliestAlertDay(item),
        item.createdAt,
        item.createdDay,
        item.updatedAt,
        item.deletedAt,
      ];
    }),
  });
  const itemIds = items.map(item => item.id);
  return loadItemRowIds(transaction, itemIds);
}

/** A value is decoded by its field's type, so a mismatch would corrupt it. */
function assertValuesMatchFields(category: Category, item: Item): void {
  for (const [fieldId, value] of Object.entries(item.values)) {
    if (!category.fields.some(field => field.id === fieldId && field.type === value.type)) {
      throw new Error(`Category ${category.id} has no ${value.type} field ${fieldId}`);
    }
  }
}

function getEarliestAlertDay(item: Item): string | null {
  const alertDays = Object.values(item.values)
    .filter(value => value.type === 'alertDate')
    .map(value => value.day);
  return alertDays.sort()[0] ?? null;
}

async function writeItemContents(
  transaction: Transaction,
  items: readonly Item[],
  categories: readonly Category[],
  getRowId: GetRowId,
  now: number,
): Promise<void> {
  const itemRowIds = items.map(item => getRowId(item.id));
  await deleteChildRows(transaction, ['field_value', 'photo'], itemRowIds);
  await insertValueRows(transaction, items, categories, getRowId);
  await insertPhotoRows(transaction, items, getRowId);
  const details = await toItemDetails(transaction, items, categories);
  await writeDerivedRows(transaction, details, categories, getRowId);
  await writeAlertRows(transaction, items, getRowId, now);
}

function insertValueRows(
  transaction: Transaction,
  items: readonly Item[],
  categories: readonly Category[],
  getRowId: GetRowId,
): Promise<void> {
  return insertSparseRows(transaction, {
    table: 'field_value',
    columns: ['item_id', 'field_id', 'day', ...VALUE_COLUMNS],
    rows: items.flatMap(item => {
      const day = getOwnValuesDay(getCategoryById(categories, item.categoryId), item);
      return listColumnValues(item.values).map(([fieldId, value]) => [
        getRowId(item.id),
        getRowId(fieldId),
        day,
        ...encodeValue(value),
      ]);
    }),
  });
}

function insertPhotoRows(
  transaction: Transaction,
  items: readonly Item[],
  getRowId: GetRowId,
): Promise<void> {
  return insertRows(transaction, {
    table: 'photo',
    columns: ['item_id', 'field_id', 'sort_order', 'uuid', 'width', 'height', 'created_at'],
    rows: items.flatMap(item =>
      Object.entries(item.values).flatMap(([fieldId, value]) =>
        (value.type === 'photo' ? value.photos : []).map((photo, index) => [
          getRowId(item.id),
          getRowId(fieldId),
          index,
          photo.id,
          photo.width,
          photo.height,
          photo.createdAt,
        ]),
      ),
    ),
  });
}
