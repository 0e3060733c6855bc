import { createField } from '../category';
import { type Field, getDefaultConfiguration } from '../field';
import { type FieldValue, type FieldValues, replaceValue } from '../fieldValue';
import type { EntryContent } from './entryContent';

/** The change log treats an entry's date and note as fields with these ids. */
export const ENTRY_PROPERTY_IDS = ['entryDate', 'entryNote'] as const;

type EntryPropertyId = (typeof ENTRY_PROPERTY_IDS)[number];

export function isEntryPropertyId(fieldId: string): fieldId is EntryPropertyId {
  return ENTRY_PROPERTY_IDS.some(id => id === fieldId);
}

export function createEntryDateField(label: string): Field {
  const field = createField(label, getDefaultConfiguration('date'), 0);
  return { ...field, id: 'entryDate', isRequired: true };
}

export function createEntryNoteField(label: string): Field {
  return { ...createField(label, getDefaultConfiguration('text'), 0), id: 'entryNote' };
}

export function toNoteValue(note: string): FieldValue | null {
  return note === '' ? null : { type: 'text', text: note };
}

export function fromNoteValue(value: FieldValue | undefined): string {
  return value?.type === 'text' ? value.text : '';
}

/** Returns the entry's values, with its date and note among them. */
export function toLoggedValues({ day, values, note }: EntryContent): FieldValues {
  return replaceValue(
    { ...values, entryDate: { type: 'date', day } },
    'entryNote',
    toNoteValue(note),
  );
}

export function fromLoggedValues({ entryDate, entryNote, ...values }: FieldValues): EntryContent {
  if (entryDate?.type !== 'date') {
    throw new Error(`entryDate must be a date value, but its type is ${entryDate?.type}`);
  }
  return { day: entryDate.day, values, note: fromNoteValue(entryNote) };
}
