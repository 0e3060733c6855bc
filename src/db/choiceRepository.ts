import type { FieldRenames } from '../domain/choices';
import { type Executor, selectCount, type Transaction } from './database';
import { buildFieldRowsSql } from './fieldRepository';
import { buildListSql, sql } from './sql';

/** Counts the items, trashed or not, whose current value of the field is one of `choices`. */
export function countItemsWithChoices(
  executor: Executor,
  fieldId: string,
  choices: readonly string[],
): Promise<number> {
  return selectCount(
    executor,
    sql`SELECT COUNT(*) AS count FROM current_value
      WHERE ${buildFieldRowsSql(fieldId)} AND value_text IN ${buildListSql(choices)}`,
  );
}

/**
 * Renames choices in items, entries and the change log. Each statement applies all `renames` at
 * once, so two choices can swap names. Follow it with `refreshCategoryItems`.
 */
export async function renameStoredChoices(
  transaction: Transaction,
  { fieldId, renames }: FieldRenames,
): Promise<void> {
  const isFieldRow = buildFieldRowsSql(fieldId);
  const renameTable = sql`(SELECT value ->> 'from' AS old_text, value ->> 'to' AS new_text
    FROM json_each(${JSON.stringify(renames)}))`;

  for (const table of [sql`field_value`, sql`repeat_entry_value`]) {
    await transaction.execute(
      sql`UPDATE ${table} SET value_text = new_text
        FROM ${renameTable} WHERE ${isFieldRow} AND value_text = old_text`,
    );
  }
  for (const column of [sql`old_value`, sql`new_value`]) {
    await transaction.execute(
      sql`UPDATE change_log SET ${column} = json_set(${column}, '$.text', new_text)
        FROM ${renameTable} WHERE ${isFieldRow} AND ${column} ->> 'text' = old_text`,
    );
  }
}
