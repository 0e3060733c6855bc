import { type Category, getCategoryById } from '../../domain/category';
import { groupBy } from '../../domain/collections';
import { computeCurrentValues } from '../../domain/currentValues';
import { AppError } from '../../domain/errors';
import type { FieldValues } from '../../domain/fieldValue';
import { getItemTitle, type Item, type ItemDetail, type ItemRecord } from '../../domain/item';
import type { Photo } from '../../domain/photo';
import { listCategories } from '../categoryRepository';
import { listItemChanges } from '../changeLogRepository';
import { type Executor, selectIds } from '../database';
import { listItemEntries, listLatestEntries } from '../entryRepository';
import { buildRowIdSql } from '../rowIds';
import { sql } from '../sql';
import { decodeValues, VALUE_TUPLE } from '../valueColumns';

interface ItemRow extends Omit<Item, 'values'> {
  valuesJson: string;
  photosJson: string;
}

function decodePhotoValues(json: string): FieldValues {
  const rows: { fieldId: string; photo: Photo }[] = JSON.parse(json);
  const values: FieldValues = {};
  for (const [fieldId, fieldRows] of groupBy(rows, row => row.fieldId)) {
    values[fieldId] = { type: 'photo', photos: fieldRows.map(row => row.photo) };
  }
  return values;
}

/** Returns the items that exist, trashed or not, in the order of `itemIds`. */
export async function listItems(executor: Executor, itemIds: readonly string[]): Promise<Item[]> {
  const rows = await executor.execute<ItemRow>(
    sql`SELECT item.uuid AS id, category.uuid AS categoryId, item.created_at AS createdAt,
        created_day AS createdDay, item.updated_at AS updatedAt, deleted_at AS deletedAt,
        (SELECT json_group_array(${VALUE_TUPLE}) FROM field
          CROSS JOIN own_value ON field_id = field.id AND item_id = item.id
          WHERE field.category_id = item.category_id) AS valuesJson,
        (SELECT json_group_array(json_object('fieldId', field.uuid, 'photo', json_object(
            'id', photo.uuid, 'width', width, 'height', height, 'createdAt', photo.created_at
          )) ORDER BY photo.sort_order)
          FROM photo JOIN field ON field.id = field_id WHERE item_id = item.id) AS photosJson
      FROM json_each(${JSON.stringify(itemIds)}) AS requested_id
      CROSS JOIN item ON item.uuid = requested_id.value
      JOIN category ON category.id = item.category_id
      ORDER BY requested_id.key`,
  );
  return rows.map(({ valuesJson, photosJson, ...item }) => ({
    ...item,
    values: { ...decodeValues(valuesJson), ...decodePhotoValues(photosJson) },
  }));
}

export function listItemCategories(
  executor: Executor,
  items: readonly Item[],
): Promise<Category[]> {
  return listCategories(executor, [...new Set(items.map(item => item.categoryId))]);
}

/** Combines each item with its stored entries. */
export async function toItemDetails(
  executor: Executor,
  items: readonly Item[],
  categories: readonly Category[],
): Promise<ItemDetail[]> {
  const itemIds = items.map(item => item.id);
  const latestEntries = groupBy(await listLatestEntries(executor, itemIds), entry => entry.itemId);
  return items.map(item => {
    const category = getCategoryById(categories, item.categoryId);
    return {
      ...item,
      title: getItemTitle(category, item),
      ...computeCurrentValues(category, item, latestEntries.get(item.id) ?? []),
    };
  });
}

/** Like `listItems`, with titles and current values. */
export async function listItemDetails(
  executor: Executor,
  itemIds: readonly string[],
): Promise<ItemDetail[]> {
  const items = await listItems(executor, itemIds);
  return toItemDetails(executor, items, await listItemCategories(executor, items));
}

/** Like `listItems`, with every entry and change-log row. */
export async function listItemRecords(
  executor: Executor,
  itemIds: readonly string[],
): Promise<ItemRecord[]> {
  const items = await listItems(executor, itemIds);
  if (items.length === 0) {
    // Inside `runWithoutIndexes`, the queries below have no index and would scan their tables.
    return [];
  }
  const storedIds = items.map(item => item.id);
  const entries = groupBy(await listItemEntries(executor, storedIds), entry => entry.itemId);
  const changes = groupBy(await listItemChanges(executor, storedIds), change => change.itemId);
  return items.map(item => ({
    ...item,
    entries: entries.get(item.id) ?? [],
    changes: changes.get(item.id) ?? [],
  }));
}

export async function getItem(executor: Executor, itemId: string): Promise<Item> {
  const [item] = await listItems(executor, [itemId]);
  if (!item) {
    throw new AppError('itemNotFound');
  }
  return item;
}

/** Includes trashed items. */
export function listCategoryItemIds(executor: Executor, categoryId: string): Promise<string[]> {
  return selectIds(
    executor,
    sql`SELECT uuid FROM item WHERE category_id = ${buildRowIdSql('category', categoryId)}`,
  );
}
