import type { CalendarDay } from '../../domain/calendarDay';
import type { Condition } from '../../domain/condition';
import type { ItemFilter } from '../../domain/itemQuery';
import { buildRowIdListSql } from '../rowIds';
import { combineSql, joinSql, type Sql, sql } from '../sql';
import { buildConditionSql, intersectIdQueries } from './conditionSql';

/** Operators that usually match few items come first, because the first condition is scanned. */
const OPERATORS_BY_SELECTIVITY: Condition['operator'][] = [
  'equals',
  'withinNextDays',
  'between',
  'contains',
  'greaterThan',
  'lessThan',
  'before',
  'after',
  'isOn',
  'hasTag',
  'isOff',
  'inCategory',
  'anyTextContains',
];

/**
 * Tests an `item_id` column. Trash is small, so this is faster than joining each row to its item.
 * `NOT IN` takes twice as long as this form, because SQLite applies no Bloom filter to it.
 */
export const IS_ITEM_ACTIVE = sql`iif(
  item_id IN (SELECT id FROM item WHERE deleted_at IS NOT NULL), FALSE, TRUE)`;

type ConditionFilter = Extract<ItemFilter, { kind: 'conditions' }>;

/** Returns a subquery of the matching rows of the `item` table, for use in FROM. */
export function buildFilterSql(filter: ItemFilter): Sql {
  switch (filter.kind) {
    case 'all':
      return sql`(SELECT * FROM item WHERE deleted_at IS NULL)`;
    case 'trash':
      return sql`(SELECT * FROM item WHERE deleted_at IS NOT NULL)`;
    case 'conditions':
      return sql`(SELECT item.* FROM ${buildMatchingIdsSql(filter)}
        CROSS JOIN item ON item.id = item_id WHERE deleted_at IS NULL)`;
  }
}

/** Returns an expression for the number of matching items. */
export function buildCountSql(filter: ItemFilter): Sql {
  switch (filter.kind) {
    case 'all':
      // SQLite counts a whole table by its pages, without visiting each row.
      return sql`(SELECT COUNT(*) FROM item) - ${buildCountSql({ kind: 'trash' })}`;
    case 'trash':
      return sql`(SELECT COUNT(*) FROM ${buildFilterSql(filter)})`;
    case 'conditions':
      return sql`(SELECT COUNT(*) FROM ${buildMatchingIdsSql(filter)} WHERE ${IS_ITEM_ACTIVE})`;
  }
}

/** Returns an expression that tests one item against the conditions, by lookups and not a scan. */
export function buildItemTestSql(filter: ConditionFilter, itemRowId: Sql): Sql {
  const tests = listIdQueries(filter).map(
    query => sql`EXISTS (SELECT 1 FROM (${query}) WHERE item_id = ${itemRowId})`,
  );
  return combineSql('OR', tests);
}

function buildMatchingIdsSql(filter: ConditionFilter): Sql {
  return filter.conditions.length === 0
    ? sql`(SELECT NULL AS item_id WHERE FALSE)`
    : sql`(${joinSql(listIdQueries(filter), ' UNION ')})`;
}

/** An item matches if any of these id queries selects it. */
function listIdQueries({ matchMode, conditions, today }: ConditionFilter): Sql[] {
  return matchMode === 'all'
    ? listCategoryQueries(conditions, today)
    : conditions.map(condition => buildConditionSql(condition, today));
}

/** One id query for each category that a condition names, and one for all the other categories. */
function listCategoryQueries(conditions: readonly Condition[], today: CalendarDay): Sql[] {
  const getRank = ({ operator }: Condition) => OPERATORS_BY_SELECTIVITY.indexOf(operator);
  const scopes = [...new Set(conditions.map(condition => condition.categoryId))];
  const namedCategoryIds = scopes.filter(scope => scope !== null);

  return scopes.map(scope => {
    const queries = conditions
      .filter(({ categoryId }) => categoryId === null || categoryId === scope)
      .sort((first, second) => getRank(first) - getRank(second))
      .map(condition => buildConditionSql(condition, today));
    if (scope === null && namedCategoryIds.length > 0) {
      queries.push(sql`SELECT id AS item_id FROM item
        WHERE category_id NOT IN ${buildRowIdListSql('category', namedCategoryIds)}`);
    }
    return intersectIdQueries(queries);
  });
}
