import { type Category, getCategoryById } from '../domain/category';
import type { Field } from '../domain/field';
import type { Executor, Transaction } from './database';
import { upsertRows } from './insertRows';
import { loadDefinitionRowIds } from './rowIds';
import { getNextSortOrder } from './sortOrder';
import { buildListSql, sql } from './sql';

interface CategoryRow extends Omit<Category, 'isRepeatable' | 'fields'> {
  isRepeatable: number;
  fields: string;
}

function toCategory(row: CategoryRow): Category {
  const fields: Field[] = JSON.parse(row.fields);
  return { ...row, isRepeatable: row.isRepeatable === 1, fields };
}

/** Returns categories in the user's order: all of them, or those in `categoryIds`. */
export async function listCategories(
  executor: Executor,
  categoryIds?: readonly string[],
): Promise<Category[]> {
  const rows = await executor.execute<CategoryRow>(
    sql`SELECT uuid AS id, name, icon, color, is_repeatable AS isRepeatable,
        created_at AS createdAt, updated_at AS updatedAt,
        (SELECT json_group_array(json_object(
            'id', field.uuid, 'label', label, 'type', type, 'options', json(options),
            'isRequired', json(iif(is_required, 'true', 'false')),
            'isShownOnCard', json(iif(is_shown_on_card, 'true', 'false')),
            'isRepeatable', json(iif(field.is_repeatable, 'true', 'false')),
            'updatedAt', field.updated_at
          ) ORDER BY field.sort_order)
          FROM field WHERE category_id = category.id) AS fields
      FROM category
      WHERE ${categoryIds ? sql`uuid IN ${buildListSql(categoryIds)}` : sql`TRUE`}
      ORDER BY sort_order, category.id`,
  );
  return rows.map(toCategory);
}

export async function getCategory(executor: Executor, categoryId: string): Promise<Category> {
  return getCategoryById(await listCategories(executor, [categoryId]), categoryId);
}

/** Returns the number of active items by category id. */
export async function countItemsByCategory(executor: Executor): Promise<Record<string, number>> {
  const rows = await executor.execute<{ uuid: string; count: number }>(
    sql`SELECT uuid,
        (SELECT COUNT(*) FROM item WHERE category_id = category.id AND deleted_at IS NULL) AS count
      FROM category`,
  );
  return Object.fromEntries(rows.map(row => [row.uuid, row.count]));
}

/** Deletes a category with its fields. A foreign key makes it fail while the category has items. */
export async function deleteCategoryRow(executor: Executor, categoryId: string): Promise<void> {
  await executor.execute(sql`DELETE FROM category WHERE uuid = ${categoryId}`);
}

/**
 * Inserts a category last, or updates it in place. A stored field that `category` lacks is deleted
 * with its values. Call `refreshCategoryItems` after a change that affects derived rows.
 */
export async function writeCategory(transaction: Transaction, category: Category): Promise<void> {
  const { id, name, icon, color, isRepeatable, createdAt, updatedAt } = category;
  const sortOrder = await getNextSortOrder(transaction, 'category');
  await upsertRows(
    transaction,
    {
      table: 'category',
      columns: [
        'uuid',
        'name',
        'icon',
        'color',
        'is_repeatable',
        'sort_order',
        'created_at',
        'updated_at',
      ],
      rows: [[id, name, icon, color, Number(isRepeatable), sortOrder, createdAt, updatedAt]],
    },
    ['sort_order'],
  );
  const getRowId = await loadDefinitionRowIds(transaction, [id]);
  await writeFields(transaction, getRowId(id), category.fields);
}

async function writeFields(
  transaction: Transaction,
  categoryRowId: number,
  fields: readonly Field[],
): Promise<void> {
  await transaction.execute(
    sql`DELETE FROM field WHERE category_id = ${categoryRowId}
      AND uuid NOT IN ${buildListSql(fields.map(field => field.id))}`,
  );
  await upsertRows(
    transaction,
    {
      table: 'field',
      columns: [
        'uuid',
        'category_id',
        'label',
        'type',
        'options',
        'is_required',
        'is_shown_on_card',
        'is_repeatable',
        'sort_order',
        'updated_at',
      ],
      rows: fields.map((field, index) => [
        field.id,
        categoryRowId,
        field.label,
        field.type,
        JSON.stringify(field.options),
        Number(field.isRequired),
        Number(field.isShownOnCard),
        Number(field.isRepeatable),
        index,
        field.updatedAt,
      ]),
    },
    ['category_id'],
  );
}
