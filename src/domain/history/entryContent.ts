import { type Category, getRepeatableFields } from '../category';
import { AppError } from '../errors';
import type { Field } from '../field';
import type { FieldDrafts } from '../fieldDrafts';
import type { FieldValue, FieldValues } from '../fieldValue';
import type { RepeatEntry } from '../item';
import { validateItemValue } from '../validateValue';
import type { ValidationIssue } from '../validation';

/** The part of an entry that the user edits. */
export type EntryContent = Pick<RepeatEntry, 'day' | 'values' | 'note'>;

/** Returns the repeatable fields, and those that have a value from when they were repeatable. */
export function listEntryFields(category: Category, entryValues: FieldValues): Field[] {
  const repeatableFields = getRepeatableFields(category);
  return category.fields.filter(field => repeatableFields.includes(field) || entryValues[field.id]);
}

/** Keeps the values that belong to one of `fields` and have its type. */
export function pickValues(values: FieldValues, fields: readonly Field[]): FieldValues {
  return Object.fromEntries(
    Object.entries(values).filter(([fieldId, value]) =>
      fields.some(field => field.id === fieldId && field.type === value.type),
    ),
  );
}

/** Returns an empty draft in the previous currency for each amount that `entryValues` lacks. */
export function createAmountDrafts(
  previousValues: FieldValues,
  entryValues: FieldValues,
): FieldDrafts {
  const drafts: FieldDrafts = {};
  for (const [fieldId, value] of Object.entries(previousValues)) {
    if (value.type === 'amount' && !entryValues[fieldId]) {
      drafts[fieldId] = { type: 'amount', text: '', currency: value.currency };
    }
  }
  return drafts;
}

export function isRequiredInEntry(category: Category, field: Field): boolean {
  return category.isRepeatable && field.isRepeatable && field.isRequired;
}

/** Applies an item's rules, except that a field that is no longer repeatable can be empty. */
export function validateEntryValue(
  category: Category,
  field: Field,
  value: FieldValue | null | undefined,
): ValidationIssue | null {
  return value || isRequiredInEntry(category, field)
    ? validateItemValue(category, field, value)
    : null;
}

/** Guards a write. The editor reports the same issues beside its inputs before it saves. */
export function assertValidEntryValues(category: Category, values: FieldValues): void {
  for (const field of category.fields) {
    const value = values[field.id];
    if ((value && value.type !== field.type) || validateEntryValue(category, field, value)) {
      throw new AppError('invalidValue', { label: field.label });
    }
  }
}
