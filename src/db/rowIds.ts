import { getRequired } from '../domain/collections';
import { type Executor, selectRow, type Transaction } from './database';
import { buildListSql, createRawSql, type Sql, sql } from './sql';

// Records are identified by UUID everywhere above this directory, and by integer row id in tables.

type TableWithUuid = 'category' | 'field' | 'item' | 'repeat_entry' | 'change_log';

export type GetRowId = (uuid: string) => number;

interface IdRow {
  uuid: string;
  id: number;
}

/** A subquery for one record's row id. It is NULL if the record does not exist. */
export function buildRowIdSql(table: TableWithUuid, uuid: string): Sql {
  return sql`(SELECT id FROM ${createRawSql(table)} WHERE uuid = ${uuid})`;
}

/** A subquery for the row ids of several records, for the right side of `IN`. */
export function buildRowIdListSql(table: TableWithUuid, uuids: readonly string[]): Sql {
  return sql`(SELECT id FROM ${createRawSql(table)} WHERE uuid IN ${buildListSql(uuids)})`;
}

function createRowIdLookup(rows: readonly IdRow[]): GetRowId {
  const rowIds = new Map(rows.map(row => [row.uuid, row.id]));
  return uuid => getRequired(rowIds, uuid);
}

/** Runs a statement that selects `uuid` and `id`, and returns a lookup over its rows. */
async function selectRowIds(executor: Executor, statement: Sql): Promise<GetRowId> {
  return createRowIdLookup(await executor.execute<IdRow>(statement));
}

/** The lookup covers the categories and their fields. */
export function loadDefinitionRowIds(
  executor: Executor,
  categoryIds: readonly string[],
): Promise<GetRowId> {
  const categoryRowIds = buildRowIdListSql('category', categoryIds);
  return selectRowIds(
    executor,
    sql`SELECT uuid, id FROM category WHERE id IN ${categoryRowIds}
      UNION ALL SELECT uuid, id FROM field WHERE category_id IN ${categoryRowIds}`,
  );
}

export async function getNextRowId(
  transaction: Transaction,
  table: TableWithUuid,
): Promise<number> {
  const { maxRowId } = await selectRow<{ maxRowId: number | null }>(
    transaction,
    sql`SELECT MAX(id) AS maxRowId FROM ${createRawSql(table)}`,
  );
  return (maxRowId ?? 0) + 1;
}

/**
 * Stored records keep their row ids, and the others get the next free ones, in order. Choosing ids
 * before an insert is faster than reading them back after it.
 */
export async function allocateRowIds(
  transaction: Transaction,
  table: TableWithUuid,
  uuids: readonly string[],
): Promise<{ getRowId: GetRowId; storedRowIds: number[] }> {
  const storedRows = await transaction.execute<IdRow>(
    sql`SELECT uuid, stored.id FROM json_each(${JSON.stringify(uuids)})
      CROSS JOIN ${createRawSql(table)} AS stored ON uuid = value`,
  );
  const storedUuids = new Set(storedRows.map(row => row.uuid));
  const nextRowId = await getNextRowId(transaction, table);
  const newRows = uuids
    .filter(uuid => !storedUuids.has(uuid))
    .map((uuid, index) => ({ uuid, id: nextRowId + index }));
  return {
    getRowId: createRowIdLookup([...storedRows, ...newRows]),
    storedRowIds: storedRows.map(row => row.id),
  };
}
