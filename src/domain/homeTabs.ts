import type { CalendarDay } from './calendarDay';
import type { Category } from './category';
import type { ItemQuery, ItemSort } from './itemQuery';
import { getTabFilter, type SavedTab } from './savedTab';

export const ALL_TAB_ID = 'all';
export const TRASH_TAB_ID = 'trash';

export const TRASH_QUERY: ItemQuery = {
  filter: { kind: 'trash' },
  sort: { by: 'deletedAt', direction: 'desc' },
};

export interface HomeTab {
  id: string;
  query: ItemQuery;
  /** Absent for All and Trash. */
  savedTab?: SavedTab;
}

/** Returns All, the saved tabs and Trash, in that order. */
export function listHomeTabs(
  savedTabs: readonly SavedTab[],
  homeSort: ItemSort,
  today: CalendarDay,
): HomeTab[] {
  return [
    { id: ALL_TAB_ID, query: { filter: { kind: 'all' }, sort: homeSort } },
    ...savedTabs.map(savedTab => ({
      id: savedTab.id,
      query: { filter: getTabFilter(savedTab, today), sort: savedTab.sort },
      savedTab,
    })),
    { id: TRASH_TAB_ID, query: TRASH_QUERY },
  ];
}

/** Returns the categories that the tab's conditions name. */
export function listTabCategories(
  { conditions }: SavedTab,
  categories: readonly Category[],
): Category[] {
  return categories.filter(({ id }) => conditions.some(({ categoryId }) => categoryId === id));
}
