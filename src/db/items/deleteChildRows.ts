import type { Transaction } from '../database';
import { buildListSql, createRawSql, sql } from '../sql';

/** Deletes the items' rows from tables that have an `item_id` column. */
export async function deleteChildRows(
  transaction: Transaction,
  tables: readonly string[],
  itemRowIds: readonly number[],
): Promise<void> {
  if (itemRowIds.length === 0) {
    return;
  }
  for (const table of tables) {
    await transaction.execute(
      sql`DELETE FROM ${createRawSql(table)} WHERE item_id IN ${buildListSql(itemRowIds)}`,
    );
  }
}
