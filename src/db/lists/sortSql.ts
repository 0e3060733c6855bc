import type { ItemSort, PageCursor } from '../../domain/itemQuery';
import { buildRowIdSql } from '../rowIds';
import { type Sql, sql } from '../sql';

/** Returns an expression over the `item` table's row. */
export function buildSortKeySql(sort: ItemSort): Sql {
  switch (sort.by) {
    case 'title':
      return sql`item.title_key`;
    case 'createdAt':
      return sql`item.created_at`;
    case 'updatedAt':
      return sql`item.updated_at`;
    case 'deletedAt':
      return sql`item.deleted_at`;
    case 'alertDate':
      return sql`item.alert_day`;
    case 'field':
      return sql`(SELECT sort_key FROM current_value
        WHERE item_id = item.id AND field_id = ${buildRowIdSql('field', sort.fieldId)})`;
  }
}

/** Orders by the result columns `sortKey` and `itemRowId`. Empty values sort last either way. */
export function buildOrderSql({ direction }: ItemSort): Sql {
  return direction === 'asc'
    ? sql`sortKey ASC NULLS LAST, itemRowId ASC`
    : sql`sortKey DESC NULLS LAST, itemRowId DESC`;
}

/** Selects the rows that `buildOrderSql` puts after `cursor`. */
export function buildCursorSql(sort: ItemSort, cursor: PageCursor | null): Sql {
  if (cursor === null) {
    return sql`TRUE`;
  }
  const comparator = sort.direction === 'asc' ? sql`>` : sql`<`;
  if (cursor.sortKey === null) {
    return sql`sortKey IS NULL AND itemRowId ${comparator} ${cursor.rowId}`;
  }
  const isAfterCursor = sql`(sortKey, itemRowId) ${comparator} (${cursor.sortKey}, ${cursor.rowId})`;
  // The OR prevents an index seek, so it is left out for keys that are never empty.
  const canBeEmpty = sort.by === 'field' || sort.by === 'alertDate';
  return canBeEmpty ? sql`(${isAfterCursor} OR sortKey IS NULL)` : isAfterCursor;
}
