import { groupBy } from '../../domain/collections';
import type {
  ItemFilter,
  ItemPage,
  ItemQuery,
  ItemSummary,
  PageCursor,
} from '../../domain/itemQuery';
import type { LabeledValue } from '../../domain/searchMatch';
import { type Executor, selectCount, selectIds } from '../database';
import { buildListSql, sql } from '../sql';
import { decodeValue, decodeValues, VALUE_TUPLE } from '../valueColumns';
import { buildCountSql } from './filterSql';
import { buildListedSql, planPage } from './pagePlan';
import { buildCursorSql, buildOrderSql } from './sortSql';

interface SummaryRow extends Omit<ItemSummary, 'values'> {
  valuesJson: string;
  sortKey: PageCursor['sortKey'];
  itemRowId: number;
  totalCount: number | null;
}

/** An expression over the `item` table's row: the first photo of its first photo field. */
export const COVER_PHOTO_ID = sql`(SELECT photo.uuid FROM photo JOIN field ON field.id = photo.field_id
  WHERE photo.item_id = item.id ORDER BY field.sort_order, photo.sort_order LIMIT 1)`;

/** One statement finds the page, and then reads card values only for its rows. */
export async function getItemPage(
  executor: Executor,
  query: ItemQuery,
  cursor: PageCursor | null,
  pageSize: number,
): Promise<ItemPage> {
  const { sort } = query;
  const { withClause, countSql } = await planPage(executor, query, cursor, pageSize);
  const rows = await executor.execute<SummaryRow>(
    sql`${withClause}
      SELECT item.uuid AS id, category.uuid AS categoryId, title, deleted_at AS deletedAt,
        sortKey, itemRowId, ${cursor ? null : countSql} AS totalCount,
        ${COVER_PHOTO_ID} AS coverPhotoId,
        (SELECT json_group_array(${VALUE_TUPLE}) FROM field
          CROSS JOIN current_value ON field_id = field.id AND item_id = item.id
          WHERE field.category_id = category.id AND (is_shown_on_card OR type = 'alertDate')
        ) AS valuesJson
      FROM (
        SELECT * FROM listed WHERE ${buildCursorSql(sort, cursor)}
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
    totalCount: cursor ? null : (rows[0]?.totalCount ?? 0),
  };
}

/** Returns the current values that search looks in besides the title, by item id, in field order. */
export async function getSearchableValues(
  executor: Executor,
  itemIds: readonly string[],
): Promise<Map<string, LabeledValue[]>> {
  const rows = await executor.execute<{ itemId: string; label: string; valueJson: string }>(
    sql`SELECT item.uuid AS itemId, label, ${VALUE_TUPLE} AS valueJson FROM item
      CROSS JOIN field ON field.category_id = item.category_id AND field.sort_order > 0
      CROSS JOIN current_value ON field_id = field.id AND item_id = item.id
      WHERE item.uuid IN ${buildListSql(itemIds)} AND (value_text IS NOT NULL OR type = 'tags')
      ORDER BY field.sort_order`,
  );
  const values = rows.map(({ valueJson, ...row }) => ({ ...row, ...decodeValue(valueJson) }));
  return groupBy(values, value => value.itemId);
}

export function countItems(executor: Executor, filter: ItemFilter): Promise<number> {
  return selectCount(executor, sql`SELECT ${buildCountSql(filter)} AS count`);
}

/** Returns the id of every matching item, in list order. */
export function listItemIds(executor: Executor, query: ItemQuery): Promise<string[]> {
  return selectIds(
    executor,
    sql`SELECT uuid FROM (${buildListedSql(query)}) CROSS JOIN item ON item.id = itemRowId
      ORDER BY ${buildOrderSql(query.sort)}`,
  );
}
