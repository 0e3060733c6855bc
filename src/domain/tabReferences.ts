import type { Category } from './category';
import type { Condition } from './condition';
import type { Field } from './field';
import type { ItemSort } from './itemQuery';
import type { SavedTab } from './savedTab';

type TabReferences = Pick<SavedTab, 'conditions' | 'sort'>;

export function usesField({ conditions, sort }: TabReferences, fieldId: string): boolean {
  return [...conditions, sort].some(part => 'fieldId' in part && part.fieldId === fieldId);
}

/** Returns undefined if the condition names no field, or if its field was deleted or retyped. */
export function findConditionField(
  condition: Condition,
  categories: readonly Category[],
): Field | undefined {
  if (!('fieldId' in condition)) {
    return undefined;
  }
  return categories
    .find(({ id }) => id === condition.categoryId)
    ?.fields.find(({ id, type }) => id === condition.fieldId && type === condition.fieldType);
}

/** A broken condition has lost its field or its category, and matches no item. */
export function isConditionBroken(condition: Condition, categories: readonly Category[]): boolean {
  if ('fieldId' in condition) {
    return findConditionField(condition, categories) === undefined;
  }
  return condition.categoryId !== null && !categories.some(({ id }) => id === condition.categoryId);
}

export function isSortBroken(sort: ItemSort, categories: readonly Category[]): boolean {
  return (
    sort.by === 'field' &&
    !categories.some(({ fields }) => fields.some(({ id }) => id === sort.fieldId))
  );
}

export function isTabBroken(
  { conditions, sort }: TabReferences,
  categories: readonly Category[],
): boolean {
  return (
    isSortBroken(sort, categories) ||
    conditions.some(condition => isConditionBroken(condition, categories))
  );
}
