import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFieldForm } from '../../../components/fields/useFieldForm';
import type { Category } from '../../../domain/category';
import type { Field } from '../../../domain/field';
import { type FieldValue, type FieldValues, replaceValue } from '../../../domain/fieldValue';
import {
  createAmountDrafts,
  listEntryFields,
  pickValues,
  validateEntryValue,
} from '../../../domain/history/entryContent';
import {
  createEntryNoteField,
  fromNoteValue,
  toNoteValue,
} from '../../../domain/history/entryProperties';
import type { ItemDetail, RepeatEntry } from '../../../domain/item';
import { validateItemValue } from '../../../domain/validateValue';
import { useToday } from '../../../store/useToday';
import type { SaveEntryInput } from '../operations/saveEntry';

/** Holds an entry's input. Without `entry` it starts empty and includes the item's alert dates. */
export function useEntryForm(item: ItemDetail, category: Category, entry?: RepeatEntry) {
  const { t } = useTranslation();
  const today = useToday();
  const [initialDay] = useState(entry?.day ?? today);
  const [day, setDay] = useState(initialDay);
  // As a text field, the note has the same length limit and inline error as any other text.
  const noteField = createEntryNoteField(t('history.editor.note'));

  const entryValues = entry?.values ?? {};
  const valueFields = listEntryFields(category, entryValues);
  const alertFields = entry ? [] : category.fields.filter(field => field.type === 'alertDate');
  const alertValues = pickValues(item.values, alertFields);

  function validateField(field: Field, value: FieldValue | null) {
    return field.id in alertValues
      ? validateItemValue(category, field, value)
      : validateEntryValue(category, field, value);
  }

  const form = useFieldForm({
    fields: [...valueFields, noteField, ...alertFields],
    values: replaceValue(
      { ...entryValues, ...alertValues },
      noteField.id,
      toNoteValue(entry?.note ?? ''),
    ),
    initialDrafts: createAmountDrafts(item.currentValues, entryValues),
    validate: validateField,
  });

  function buildSaveInput(values: FieldValues): SaveEntryInput {
    const alertDateEdit = { baseValues: alertValues, values: pickValues(values, alertFields) };
    return {
      itemId: item.id,
      entryId: entry?.id,
      day,
      values: pickValues(values, valueFields),
      note: fromNoteValue(values[noteField.id]),
      alertDateEdit: alertFields.length > 0 ? alertDateEdit : undefined,
    };
  }

  return {
    form,
    valueFields,
    noteField,
    alertFields,
    day,
    setDay,
    isDirty: form.isDirty || day !== initialDay,
    submitForm: (onValid: (input: SaveEntryInput) => Promise<void>) =>
      form.submitForm(values => onValid(buildSaveInput(values))),
  };
}
