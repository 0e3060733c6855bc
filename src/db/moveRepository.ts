import type { CategoryContent, FieldContent, MoveInventory } from '../domain/move/moveInventory';
import { type Executor, selectIds } from './database';
import { buildItemValuesSql } from './items/valueRows';
import { buildRowIdListSql, buildRowIdSql } from './rowIds';
import { buildListSql, sql } from './sql';

export async function getMoveInventory(
  executor: Executor,
  itemIds: readonly string[],
): Promise<MoveInventory> {
  return {
    categoryContents: await getCategoryContents(executor, itemIds),
    fieldContents: await getFieldContents(executor, itemIds),
    fieldIdsWithEntryValues: await selectIds(
      executor,
      sql`SELECT uuid FROM field WHERE id IN (SELECT field_id FROM repeat_entry_value)`,
    ),
  };
}

async function getCategoryContents(
  executor: Executor,
  itemIds: readonly string[],
): Promise<Record<string, CategoryContent>> {
  const rows = await executor.execute<CategoryContent & { uuid: string }>(
    sql`SELECT category.uuid, COUNT(*) AS itemCount, COUNT(deleted_at) AS trashedItemCount,
        SUM((SELECT COUNT(*) FROM repeat_entry WHERE item_id = item.id)) AS entryCount
      FROM item JOIN category ON category.id = item.category_id
      WHERE item.uuid IN ${buildListSql(itemIds)}
      GROUP BY category.id`,
  );
  return Object.fromEntries(rows.map(({ uuid, ...content }) => [uuid, content]));
}

async function getFieldContents(
  executor: Executor,
  itemIds: readonly string[],
): Promise<Record<string, FieldContent>> {
  const rows = await executor.execute<
    Omit<FieldContent, 'choices'> & { uuid: string; choicesJson: string }
  >(
    sql`WITH selected_item AS MATERIALIZED ${buildRowIdListSql('item', itemIds)},
      content (field_id, kind, count, text) AS (
        SELECT field_id, 'value', 1, value_text FROM own_value
          WHERE ${buildItemValuesSql(sql`selected_item`)} AND value_bool IS NOT 0
        UNION ALL SELECT field_id, 'photos', COUNT(*), NULL FROM photo
          WHERE item_id IN selected_item GROUP BY item_id, field_id
        UNION ALL SELECT field_id, 'entryValue', 1, value_text FROM repeat_entry_value
          WHERE item_id IN selected_item
        UNION ALL SELECT field_id, 'oldValue', 1, old_value ->> 'text' FROM change_log
          WHERE item_id IN selected_item
        UNION ALL SELECT field_id, 'newValue', 1, new_value ->> 'text' FROM change_log
          WHERE item_id IN selected_item
      )
      SELECT field.uuid,
        SUM(iif(kind IN ('value', 'photos'), count, 0)) AS ownValueCount,
        SUM(kind = 'entryValue') AS entryValueCount,
        SUM(kind = 'newValue') AS changeCount,
        MAX(iif(kind = 'photos', count, 0)) AS maxPhotoCount,
        json_group_array(DISTINCT text)
          FILTER (WHERE field.type = 'dropdown' AND text IS NOT NULL) AS choicesJson
      FROM content JOIN field ON field.id = field_id
      GROUP BY field.id`,
  );
  return Object.fromEntries(
    rows.map(({ uuid, choicesJson, ...counts }) => [
      uuid,
      { ...counts, choices: JSON.parse(choicesJson) },
    ]),
  );
}

/** Returns those of `itemIds` that exist in another category than `categoryId`. */
export function listItemIdsOutsideCategory(
  executor: Executor,
  itemIds: readonly string[],
  categoryId: string,
): Promise<string[]> {
  return selectIds(
    executor,
    sql`SELECT uuid FROM item
      WHERE uuid IN ${buildListSql(itemIds)} AND category_id <> ${buildRowIdSql('category', categoryId)}`,
  );
}

/** Keeps the rows of moved alerts, so that one that fired today is not scheduled again. */
export async function reassignAlertRows(
  executor: Executor,
  itemIds: readonly string[],
  sourceFieldId: string,
  targetFieldId: string,
): Promise<void> {
  await executor.execute(
    sql`UPDATE alert SET field_id = ${buildRowIdSql('field', targetFieldId)}
      WHERE item_id IN ${buildRowIdListSql('item', itemIds)}
        AND field_id = ${buildRowIdSql('field', sourceFieldId)}`,
  );
}
