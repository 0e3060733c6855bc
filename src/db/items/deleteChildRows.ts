import type { Item } from '../../domain/item';
import type { Transaction } from '../database';
import { buildRowIdListSql } from '../rowIds';
import { createRawSql, sql } from '../sql';

/** Deletes the items' rows from tables that have an `item_id` column. */
export async function deleteChildRows(
  transaction: Transaction,
  tables: readonly string[],
  items: readonly Item[],
): Promise<void> {
  const itemRowIds = buildRowIdListSql(
    'item',
    items.map(item => item.id),
  );
  for (const table of tables) {
    await transaction.execute(
      sql`DELETE FROM ${createRawSql(table)} WHERE item_id IN ${itemRowIds}`,
    );
  }
}
