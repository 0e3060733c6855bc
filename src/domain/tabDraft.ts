import type { Category } from './category';
import { createId } from './id';
import { DEFAULT_SORT } from './itemQuery';
import { MAX_NAME_LENGTH } from './limits';
import type { SavedTab } from './savedTab';
import { isTabBroken } from './tabReferences';
import { cleanText } from './text';
import { validateRequiredText, type ValidationIssue } from './validation';

/** A tab while it is edited: its name is exactly as typed, and it can lack conditions. */
export type TabDraft = Omit<SavedTab, 'updatedAt'>;

export function createTabDraft(initial?: Partial<TabDraft>): TabDraft {
  return {
    id: createId(),
    name: '',
    matchMode: 'all',
    conditions: [],
    sort: DEFAULT_SORT,
    ...initial,
  };
}

export function validateTabName(typedName: string): ValidationIssue | null {
  return validateRequiredText(cleanText(typedName), MAX_NAME_LENGTH);
}

export function isTabDraftValid(draft: TabDraft, categories: readonly Category[]): boolean {
  return (
    validateTabName(draft.name) === null &&
    draft.conditions.length > 0 &&
    !isTabBroken(draft, categories)
  );
}

/** Returns the categories whose items can match the conditions. */
export function listTabCategories(
  { conditions }: Pick<TabDraft, 'conditions'>,
  categories: readonly Category[],
): Category[] {
  return categories.filter(({ id }) =>
    conditions.some(({ categoryId }) => categoryId === null || categoryId === id),
  );
}
