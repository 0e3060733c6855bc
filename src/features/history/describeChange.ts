import type { TFunction } from 'i18next';

import type { Category } from '../../domain/category';
import { diffPhotos } from '../../domain/changeLog';
import type { Field } from '../../domain/field';
import type { FieldValue } from '../../domain/fieldValue';
import { createEntryDateField, createEntryNoteField } from '../../domain/history/entryProperties';
import type { ValueChange } from '../../domain/item';
import { buildExcerpt } from '../../domain/snippet';
import type { Localization } from '../../i18n/createLocalization';
import { describeAlertOffsets } from '../../i18n/describeAlertOffsets';

/** Returns every field that a change to an item of `category` can refer to. */
export function listLoggedFields(t: TFunction, category: Category): Field[] {
  return [
    ...category.fields,
    createEntryDateField(t('history.changes.entryDate')),
    createEntryNoteField(t('history.editor.note')),
  ];
}

/** Names the field, and the entry if the change was to an entry's value or note. */
export function describeChangeTarget(
  { label }: Field,
  { entry, fieldId }: ValueChange,
  { t, formatters }: Pick<Localization, 't' | 'formatters'>,
): string {
  return entry && fieldId !== 'entryDate'
    ? t('history.changes.entryField', { label, day: formatters.formatDay(entry.day) })
    : label;
}

/** Includes an alert date's reminders, since they can be all that a change altered. */
export function describeLoggedValue(
  field: Field,
  value: FieldValue | null,
  { t, formatters }: Pick<Localization, 't' | 'formatters'>,
): string {
  const text = formatters.formatValue(field, value) || t('common.notSet');
  if (value?.type !== 'alertDate') return text;
  const offsets = describeAlertOffsets(t, value.offsetsDays).join(' · ');
  const reminders = offsets
    ? t('history.changes.reminders', { offsets })
    : t('fields.alert.noReminder');
  return `${text} (${reminders})`;
}

/** Returns both values as excerpts, without the reminders that they have in common. */
export function summarizeChange(
  field: Field,
  { oldValue, newValue }: Pick<ValueChange, 'oldValue' | 'newValue'>,
  { t, formatters }: Pick<Localization, 't' | 'formatters'>,
): { oldValue: string; newValue: string } {
  const hasSameReminders =
    oldValue?.type === 'alertDate' &&
    newValue?.type === 'alertDate' &&
    oldValue.offsetsDays.join() === newValue.offsetsDays.join();
  const summarizeValue = (value: FieldValue | null) =>
    buildExcerpt(
      hasSameReminders
        ? formatters.formatValue(field, value)
        : describeLoggedValue(field, value, { t, formatters }),
    );
  return { oldValue: summarizeValue(oldValue), newValue: summarizeValue(newValue) };
}

/** Reads the values' types, because the field's type can have changed since. */
export function isPhotoChange({ oldValue, newValue }: ValueChange): boolean {
  return oldValue?.type === 'photo' || newValue?.type === 'photo';
}

function getCoverPhotoId(value: FieldValue | null): string | undefined {
  return value?.type === 'photo' ? value.photos[0]?.id : undefined;
}

export function describePhotoChange(t: TFunction, change: ValueChange): string {
  const { addedIds, removedIds } = diffPhotos(change);
  const countTexts = [
    addedIds.length > 0 && t('history.photos.added', { count: addedIds.length }),
    removedIds.length > 0 && t('history.photos.removed', { count: removedIds.length }),
  ].filter(Boolean);
  if (countTexts.length > 0) return countTexts.join(' · ');

  const hasSameCover = getCoverPhotoId(change.oldValue) === getCoverPhotoId(change.newValue);
  return t(hasSameCover ? 'history.photos.reordered' : 'history.photos.coverChanged');
}
