import type {
  ItemFilter,
  ItemPage,
  ItemQuery,
  ItemSummary,
  PageCursor,
} from '../../domain/itemQuery';
import { type Executor, selectCount, selectIds } from '../database';
import { sql } from '../sql';
import { decodeValues, VALUE_TUPLE } from '../valueColumns';
import { buildFilterSql } from './filterSql';
import { buildCursorSql, buildOrderSql, buildSortKeySql } from './sortSql';

interface SummaryRow extends Omit<ItemSummary, 'values'> {
  valuesJson: string;
  sortKey: PageCursor['sortKey'];
  itemRowId: number;
}

/** An expression over the `item` table's row: the first photo of its first photo field. */
export const COVER_PHOTO_ID = sql`(SELECT photo.uuid FROM photo JOIN field ON field.id = photo.field_id
  WHERE photo.item_id = item.id ORDER BY field.sort_order, photo.sort_order LIMIT 1)`;

/** The inner query finds the page, so that card values are read only for its rows. */
export async function getItemPage(
  executor: Executor,
  { filter, sort }: ItemQuery,
  cursor: PageCursor | null,
  pageSize: number,
): Promise<ItemPage> {
  const rows = await executor.execute<SummaryRow>(
    sql`SELECT item.uuid AS id, category.uuid AS categoryId, title, deleted_at AS deletedAt,
        sortKey, itemRowId, ${COVER_PHOTO_ID} AS coverPhotoId,
        (SELECT json_group_array(${VALUE_TUPLE}) FROM current_value JOIN field ON field.id = field_id
          WHERE item_id = item.id AND (is_shown_on_card OR type = 'alertDate')) AS valuesJson
      FROM (
        SELECT item.id AS itemRowId, ${buildSortKeySql(sort)} AS sortKey FROM item
        WHERE ${buildFilterSql(filter)} AND ${buildCursorSql(sort, cursor)}
        ORDER BY ${buildOrderSql(sort)} LIMIT ${pageSize}
      )
      CROSS JOIN item ON item.id = itemRowId
      CROSS JOIN category ON category.id = item.category_id
      ORDER BY ${buildOrderSql(sort)}`,
  );
  const lastRow = rows[pageSize - 1];
  return {
    items: rows.map(({ id, categoryId, title, coverPhotoId, deletedAt, valuesJson }) => ({
      id,
      categoryId,
      title,
      coverPhotoId,
      deletedAt,
      values: decodeValues(valuesJson),
    })),
    nextCursor: lastRow ? { sortKey: lastRow.sortKey, rowId: lastRow.itemRowId } : null,
  };
}

export function countItems(executor: Executor, filter: ItemFilter): Promise<number> {
  return selectCount(
    executor,
    sql`SELECT COUNT(*) AS count FROM item WHERE ${buildFilterSql(filter)}`,
  );
}

/** Returns the id of every matching item, in list order. */
export function listItemIds(executor: Executor, { filter, sort }: ItemQuery): Promise<string[]> {
  return selectIds(
    executor,
    sql`SELECT uuid FROM (
        SELECT uuid, item.id AS itemRowId, ${buildSortKeySql(sort)} AS sortKey FROM item
        WHERE ${buildFilterSql(filter)}
      ) ORDER BY ${buildOrderSql(sort)}`,
  );
}
