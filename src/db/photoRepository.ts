import { type Executor, selectIds } from './database';
import { buildRowIdListSql } from './rowIds';
import { sql } from './sql';

export function listAllPhotoIds(executor: Executor): Promise<string[]> {
  return selectIds(executor, sql`SELECT uuid FROM photo`);
}

export function listItemPhotoIds(
  executor: Executor,
  itemIds: readonly string[],
): Promise<string[]> {
  return selectIds(
    executor,
    sql`SELECT uuid FROM photo WHERE item_id IN ${buildRowIdListSql('item', itemIds)}`,
  );
}
