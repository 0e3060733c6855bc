import { writeTab } from '../src/db/tabRepository';
import type { Category } from '../src/domain/category';
import type { Condition, FieldOperator } from '../src/domain/condition';
import type { SavedTab } from '../src/domain/savedTab';
import { createTabDraft } from '../src/domain/tabDraft';
import type { OperationContext } from '../src/features/operationContext';
import { getField } from './builders';

/** `value` has the form that `operator` stores. */
export function buildCondition(
  category: Category,
  label: string,
  operator: FieldOperator,
  value?: unknown,
): Condition {
  const { id: fieldId, type: fieldType } = getField(category, label);
  return { categoryId: category.id, fieldId, fieldType, operator, value } as Condition;
}

export function buildTab(name: string, overrides: Partial<SavedTab> = {}): SavedTab {
  const conditions: Condition[] = [{ operator: 'anyTextContains', categoryId: null, value: name }];
  return { ...createTabDraft(0), name, conditions, ...overrides };
}

/** Without `conditions`, the tab lists the items that contain its name. */
export async function insertTab(
  { database }: OperationContext,
  ...parameters: Parameters<typeof buildTab>
): Promise<SavedTab> {
  const tab = buildTab(...parameters);
  await database.runTransaction(transaction => writeTab(transaction, tab));
  return tab;
}
