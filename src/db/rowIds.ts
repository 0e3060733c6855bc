import { getRequired } from '../domain/collections';
import type { Executor } from './database';
import { buildListSql, createRawSql, type Sql, sql } from './sql';

// Records are identified by UUID everywhere above this directory, and by integer row id in tables.

type TableWithUuid = 'category' | 'field' | 'item' | 'repeat_entry' | 'change_log';

export type GetRowId = (uuid: string) => number;

/** A subquery for one record's row id. It is NULL if the record does not exist. */
export function buildRowIdSql(table: TableWithUuid, uuid: string): Sql {
  return sql`(SELECT id FROM ${createRawSql(table)} WHERE uuid = ${uuid})`;
}

/** A subquery for the row ids of several records, for the right side of `IN`. */
export function buildRowIdListSql(table: TableWithUuid, uuids: readonly string[]): Sql {
  return sql`(SELECT id FROM ${createRawSql(table)} WHERE uuid IN ${buildListSql(uuids)})`;
}

/** Runs a statement that selects `uuid` and `id`, and returns a lookup over its rows. */
export async function selectRowIds(executor: Executor, statement: Sql): Promise<GetRowId> {
  const rows = await executor.execute<{ uuid: string; id: number }>(statement);
  const rowIds = new Map(rows.map(row => [row.uuid, row.id]));
  return uuid => getRequired(rowIds, uuid);
}

/** The lookup covers the stored items in `itemIds` and the fields of their categories. */
export function loadItemRowIds(executor: Executor, itemIds: readonly string[]): Promise<GetRowId> {
  return selectRowIds(
    executor,
    sql`WITH selected_item AS (
        SELECT uuid, id, category_id FROM item WHERE uuid IN ${buildListSql(itemIds)}
      )
      SELECT uuid, id FROM selected_item
      UNION ALL
      SELECT uuid, id FROM field WHERE category_id IN (SELECT category_id FROM selected_item)`,
  );
}
