import type { CalendarDay } from '../calendarDay';
import type { ItemFilter } from '../itemQuery';
import { getTabFilter, type SavedTab } from '../savedTab';
import type { Definitions } from './definitions';

export type BackupScope =
  { kind: 'all' } | { kind: 'categories'; categoryIds: string[] } | { kind: 'tab'; tab: SavedTab };

export function getScopeFilter(scope: BackupScope, today: CalendarDay): ItemFilter {
  switch (scope.kind) {
    case 'all':
      return { kind: 'all' };
    case 'categories':
      return {
        kind: 'conditions',
        matchMode: 'any',
        conditions: scope.categoryIds.map(categoryId => ({ operator: 'inCategory', categoryId })),
        today,
      };
    case 'tab':
      return getTabFilter(scope.tab, today);
  }
}

/**
 * Returns the definitions that an export carries. `itemCategoryIds` are the categories of its items.
 * A condition without a category covers every category, so only the exported tab may have one.
 */
export function selectDefinitions(
  definitions: Definitions,
  scope: BackupScope,
  itemCategoryIds: readonly string[],
): Definitions {
  if (scope.kind === 'all') {
    return definitions;
  }
  const categoryIds = new Set(scope.kind === 'categories' ? scope.categoryIds : itemCategoryIds);
  const exportedTabId = scope.kind === 'tab' ? scope.tab.id : null;
  return {
    categories: definitions.categories.filter(category => categoryIds.has(category.id)),
    tabs: definitions.tabs.filter(tab =>
      tab.conditions.every(({ categoryId }) =>
        categoryId === null ? tab.id === exportedTabId : categoryIds.has(categoryId),
      ),
    ),
    statistics: definitions.statistics.filter(statistic => categoryIds.has(statistic.categoryId)),
  };
}
