import type { Category } from './category';
import { createId } from './id';
import { DEFAULT_SORT } from './itemQuery';
import { MAX_NAME_LENGTH } from './limits';
import type { SavedTab } from './savedTab';
import { isTabBroken } from './tabReferences';
import { cleanText } from './text';
import { validateRequiredText, type ValidationIssue } from './validation';

/** A tab while it is edited: its name is exactly as typed, and it can lack conditions. */
export type TabDraft = SavedTab;

export function createTabDraft(now: number): TabDraft {
  return {
    id: createId(),
    name: '',
    matchMode: 'all',
    conditions: [],
    sort: DEFAULT_SORT,
    updatedAt: now,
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
