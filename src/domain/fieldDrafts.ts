import type { NumberSeparators } from './decimal';
import { type FieldDraft, parseDraft } from './fieldDraft';
import { areValuesEqual, type FieldValue, type FieldValues } from './fieldValue';
import type { Photo } from './photo';

/** The drafts of a form, keyed by field id. */
export type FieldDrafts = Record<string, FieldDraft>;

/** An empty draft equals an undefined `value`. An invalid draft equals nothing. */
export function isDraftEqualToValue(
  draft: FieldDraft,
  value: FieldValue | undefined,
  separators: NumberSeparators,
): boolean {
  const result = parseDraft(draft, separators);
  return result.isValid && areValuesEqual(result.value, value);
}

/** Returns the values of the drafts that are not empty. Every draft must be valid. */
export function parseDrafts(drafts: FieldDrafts, separators: NumberSeparators): FieldValues {
  const values: FieldValues = {};
  for (const [fieldId, draft] of Object.entries(drafts)) {
    const result = parseDraft(draft, separators);
    if (!result.isValid) {
      throw new Error(`The draft of field ${fieldId} is invalid: ${result.issue.code}`);
    }
    if (result.value) values[fieldId] = result.value;
  }
  return values;
}

export function listDraftPhotos(drafts: FieldDrafts): Photo[] {
  return Object.values(drafts).flatMap(draft => (draft.type === 'photo' ? draft.photos : []));
}
