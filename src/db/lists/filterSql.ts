import type { CalendarDay } from '../../domain/calendarDay';
import type { Condition } from '../../domain/condition';
import type { ItemFilter } from '../../domain/itemQuery';
import { buildRowIdListSql } from '../rowIds';
import { joinSql, type Sql, sql } from '../sql';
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

/** Returns a subquery of the matching rows of the `item` table, for use in FROM. */
export function buildFilterSql(filter: ItemFilter): Sql {
  switch (filter.kind) {
    case 'all':
      return sql`(SELECT * FROM item WHERE deleted_at IS NULL)`;
    case 'trash':
      return sql`(SELECT * FROM item WHERE deleted_at IS NOT NULL)`;
    case 'conditions': {
      const { matchMode, conditions, today } = filter;
      if (conditions.length === 0) {
        return sql`(SELECT * FROM item WHERE FALSE)`;
      }
      const idQueries =
        matchMode === 'all'
          ? listCategoryQueries(conditions, today)
          : conditions.map(condition => buildConditionSql(condition, today));
      return sql`(SELECT item.* FROM (${joinSql(idQueries, ' UNION ')})
        CROSS JOIN item ON item.id = item_id WHERE deleted_at IS NULL)`;
    }
  }
}

/** Returns an expression for the number of matching items. */
export function buildCountSql(filter: ItemFilter): Sql {
  // SQLite counts a whole table by its pages, without visiting each row.
  return filter.kind === 'all'
    ? sql`(SELECT COUNT(*) FROM item) - ${buildCountSql({ kind: 'trash' })}`
    : sql`(SELECT COUNT(*) FROM ${buildFilterSql(filter)})`;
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
