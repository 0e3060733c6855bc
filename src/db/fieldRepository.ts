import { type Executor, selectCount, selectIds, type Transaction } from './database';
import { buildRowIdListSql, buildRowIdSql } from './rowIds';
import { buildListSql, type Sql, sql } from './sql';

/**
 * Selects a field's rows in a table that has `item_id` and `field_id`. Most of them are indexed by
 * item, so the test of `item_id` avoids a scan of other categories.
 */
export function buildFieldRowsSql(fieldId: string): Sql {
  return sql`field_id = ${buildRowIdSql('field', fieldId)} AND item_id IN (
    SELECT item.id FROM field JOIN item USING (category_id) WHERE field.uuid = ${fieldId})`;
}

/**
 * Counts items' own values, entry values and photos, in Trash too. An item's own switch or checkbox
 * that is off equals an absent value, so it is not counted.
 */
export function countFieldValues(executor: Executor, fieldId: string): Promise<number> {
  const isFieldRow = buildFieldRowsSql(fieldId);
  return selectCount(
    executor,
    sql`SELECT (SELECT COUNT(*) FROM own_value WHERE ${isFieldRow} AND value_bool IS NOT 0)
      + (SELECT COUNT(*) FROM repeat_entry_value WHERE ${isFieldRow})
      + (SELECT COUNT(*) FROM photo WHERE ${isFieldRow}) AS count`,
  );
}

export function countFieldChanges(executor: Executor, fieldId: string): Promise<number> {
  return selectCount(
    executor,
    sql`SELECT COUNT(*) AS count FROM change_log WHERE ${buildFieldRowsSql(fieldId)}`,
  );
}

/** Deletes fields with their values and change-log rows, and returns the ids of their photos. */
export async function deleteFields(
  transaction: Transaction,
  fieldIds: readonly string[],
): Promise<string[]> {
  if (fieldIds.length === 0) {
    return [];
  }
  const photoIds = await selectIds(
    transaction,
    sql`SELECT uuid FROM photo WHERE field_id IN ${buildRowIdListSql('field', fieldIds)}`,
  );
  await transaction.execute(sql`DELETE FROM field WHERE uuid IN ${buildListSql(fieldIds)}`);
  return photoIds;
}
