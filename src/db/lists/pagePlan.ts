import type { ItemQuery, PageCursor } from '../../domain/itemQuery';
import { type Executor, selectCount } from '../database';
import { type Sql, sql } from '../sql';
import { buildCountSql, buildFilterSql, buildItemTestSql } from './filterSql';
import { buildCursorSql, buildOrderSql, buildSortKeySql } from './sortSql';

/** Items are tested in list order if at least one in this many matches the conditions. */
const MAX_ITEMS_PER_MATCH = 3;

interface PagePlan {
  /** Defines `listed`, which has the columns of `buildListedSql`. */
  withClause: Sql;
  countSql: Sql;
}

/** Selects the `itemRowId` and `sortKey` of each matching item. */
export function buildListedSql({ filter, sort }: ItemQuery): Sql {
  return sql`SELECT item.id AS itemRowId, ${buildSortKeySql(sort)} AS sortKey
    FROM ${buildFilterSql(filter)} AS item`;
}

/**
 * Where most items match, the index of the sort order is read only until the page is full.
 * Otherwise all matches are found once, for both the page and its count, and then sorted.
 */
export async function planPage(
  executor: Executor,
  query: ItemQuery,
  cursor: PageCursor | null,
  pageSize: number,
): Promise<PagePlan> {
  const { filter, sort } = query;
  const planOrderedRead = (listedSql: Sql) => ({
    withClause: sql`WITH listed AS NOT MATERIALIZED (${listedSql})`,
    countSql: buildCountSql(filter),
  });
  if (filter.kind !== 'conditions') {
    return planOrderedRead(buildListedSql(query));
  }

  // The order of a field has no index.
  if (sort.by !== 'field') {
    const allItems = buildListedSql({ filter: { kind: 'all' }, sort });
    const isMatch = buildItemTestSql(filter, sql`itemRowId`);
    const leadingMatchCount = await selectCount(
      executor,
      sql`SELECT COUNT(*) AS count FROM (
          SELECT itemRowId FROM (${allItems}) WHERE ${buildCursorSql(sort, cursor)}
          ORDER BY ${buildOrderSql(sort)} LIMIT ${pageSize * MAX_ITEMS_PER_MATCH}
        ) WHERE ${isMatch}`,
    );
    if (leadingMatchCount >= pageSize) {
      return planOrderedRead(sql`SELECT * FROM (${allItems}) WHERE ${isMatch}`);
    }
  }
  return {
    withClause: sql`WITH listed AS MATERIALIZED (${buildListedSql(query)})`,
    countSql: sql`(SELECT COUNT(*) FROM listed)`,
  };
}
