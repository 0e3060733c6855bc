import type { ItemFilter } from '../../domain/itemQuery';
import { buildRowIdListSql, buildRowIdSql } from '../rowIds';
import { combineSql, type Sql, sql } from '../sql';
import { buildConditionSql } from './conditionSql';

/** Returns a test of the `item` table's row. */
export function buildFilterSql(filter: ItemFilter): Sql {
  switch (filter.kind) {
    case 'all':
      return sql`item.deleted_at IS NULL`;
    case 'trash':
      return sql`item.deleted_at IS NOT NULL`;
    case 'conditions':
      return sql`item.deleted_at IS NULL AND ${combineSql('OR', listCategoryBranches(filter))}`;
  }
}

/** One branch for each category that a condition names, and one for all the other categories. */
function listCategoryBranches({
  matchMode,
  conditions,
  today,
}: Extract<ItemFilter, { kind: 'conditions' }>): Sql[] {
  const buildTestsSql = (categoryId: string | null) =>
    combineSql(
      matchMode === 'all' ? 'AND' : 'OR',
      conditions
        .filter(condition => condition.categoryId === null || condition.categoryId === categoryId)
        .map(condition => buildConditionSql(condition, today)),
    );

  const scopes = [...new Set(conditions.map(condition => condition.categoryId))];
  const namedCategories = buildRowIdListSql(
    'category',
    scopes.filter(scope => scope !== null),
  );
  return scopes.map(categoryId =>
    categoryId === null
      ? sql`(item.category_id NOT IN ${namedCategories} AND ${buildTestsSql(null)})`
      : sql`(item.category_id = ${buildRowIdSql('category', categoryId)}
          AND ${buildTestsSql(categoryId)})`,
  );
}
