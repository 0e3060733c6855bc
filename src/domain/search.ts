import type { CalendarDay } from './calendarDay';
import { DEFAULT_SORT, getCategoryFilter, type ItemFilter, type ItemQuery } from './itemQuery';
import { MAX_NAME_LENGTH, MAX_SEARCH_LENGTH } from './limits';
import { getTabFilter, type SavedTab } from './savedTab';
import { cleanText, splitSearchTerms } from './text';
import { validateLength, type ValidationIssue } from './validation';

export interface Search {
  /** Has been through `cleanSearchText`. */
  text: string;
  /** Null searches every category. */
  categoryId: string | null;
}

/** Returns the empty string if `typedText` has no search term. */
export function cleanSearchText(typedText: string): string {
  const text = cleanText(typedText).replace(/\s+/g, ' ');
  return splitSearchTerms(text).length > 0 ? text : '';
}

export function validateSearchText(text: string): ValidationIssue | null {
  return validateLength(text, MAX_SEARCH_LENGTH);
}

/** Returns the tab that lists the results of a search whose `text` is valid and not empty. */
export function buildSearchTab({
  text,
  categoryId,
}: Search): Pick<SavedTab, 'name' | 'matchMode' | 'conditions'> {
  return {
    name: [...text].slice(0, MAX_NAME_LENGTH).join('').trim(),
    matchMode: 'all',
    conditions: [{ operator: 'anyTextContains', categoryId, value: text }],
  };
}

/** Without a text, it lists the recently changed items. An invalid text matches nothing. */
export function buildSearchQuery(search: Search, today: CalendarDay): ItemQuery {
  return { filter: buildSearchFilter(search, today), sort: DEFAULT_SORT };
}

function buildSearchFilter(search: Search, today: CalendarDay): ItemFilter {
  const { text, categoryId } = search;
  if (validateSearchText(text)) {
    return getTabFilter({ matchMode: 'all', conditions: [] }, today);
  }
  if (text !== '') {
    return getTabFilter(buildSearchTab(search), today);
  }
  return categoryId === null ? { kind: 'all' } : getCategoryFilter(categoryId, today);
}
