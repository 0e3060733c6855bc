import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import type { Field } from '../../domain/field';
import { createEmptyDraft, type FieldDraft, parseDraft, toDraft } from '../../domain/fieldDraft';
import { type FieldDrafts, isDraftEqualToValue, parseDrafts } from '../../domain/fieldDrafts';
import { areValuesEqual, type FieldValue, type FieldValues } from '../../domain/fieldValue';
import type { ValidationIssue } from '../../domain/validation';
import { applyPhotoChanges } from '../../domain/valueEdits';
import { useFormatters } from '../../i18n/useFormatters';
import { useIssueMessage } from '../../i18n/useIssueMessage';
import { useSettings } from '../../store/useSettings';

interface FieldFormOptions {
  /** In display order, each rendered as a FormField. Other fields require a remount. */
  fields: readonly Field[];
  /** The stored values. A field follows a change to its value unless the user has edited it. */
  values: FieldValues;
  /** Drafts to start with instead of those of `values`. */
  initialDrafts?: FieldDrafts;
  /** Adds rules to those of `parseDraft`. `value` is null for an empty draft. */
  validate?: (field: Field, value: FieldValue | null) => ValidationIssue | null;
}

export type FieldForm = ReturnType<typeof useFieldForm>;

/** Holds one draft per field. Each FormField subscribes to its own, so typing renders one row. */
export function useFieldForm({ fields, values, initialDrafts, validate }: FieldFormOptions) {
  const { separators } = useFormatters();
  const { defaultCurrency } = useSettings();
  const getIssueMessage = useIssueMessage();

  function createDraft(field: Field): FieldDraft {
    const value = values[field.id];
    return value ? toDraft(value, separators) : createEmptyDraft(field, defaultCurrency);
  }

  const [defaultValues] = useState(() =>
    Object.fromEntries(
      fields.map(field => [field.id, initialDrafts?.[field.id] ?? createDraft(field)]),
    ),
  );
  const { control, formState, getValues, handleSubmit, resetField, setFocus, setValue, trigger } =
    useForm<FieldDrafts>({
      defaultValues,
      mode: 'onBlur',
      reValidateMode: 'onBlur',
      shouldFocusError: false,
    });

  function setDraft(fieldId: string, draft: FieldDraft): void {
    setValue(fieldId, draft, { shouldDirty: true, shouldValidate: true });
  }

  const previousValuesRef = useRef(values);
  const followStoredValues = useEffectEvent(() => {
    for (const field of fields) {
      const previousValue = previousValuesRef.current[field.id];
      if (areValuesEqual(previousValue, values[field.id])) continue;

      const draft = getValues(field.id);
      if (isDraftEqualToValue(draft, previousValue, separators)) {
        resetField(field.id, { defaultValue: createDraft(field) });
      } else if (draft.type === 'photo') {
        const photos = applyPhotoChanges(draft.photos, previousValue, values[field.id]);
        setDraft(field.id, { ...draft, photos });
      }
    }
    previousValuesRef.current = values;
  });
  useEffect(() => followStoredValues(), [values]);

  function getErrorMessage(field: Field, draft: FieldDraft): string | undefined {
    const result = parseDraft(draft, separators);
    const issue = result.isValid ? validate?.(field, result.value) : result.issue;
    return issue ? getIssueMessage(issue) : undefined;
  }

  /** Shows the error of every invalid field, or calls `onValid` with the non-empty values. */
  function submitForm(onValid: (values: FieldValues) => unknown): Promise<unknown> {
    return handleSubmit(drafts => onValid(parseDrafts(drafts, separators)))();
  }

  return {
    fields,
    control,
    isDirty: formState.isDirty,
    getDrafts: (): FieldDrafts => getValues(),
    setDraft,
    submitForm,
    getErrorMessage,
    validateField: (fieldId: string) => void trigger(fieldId),
    focusField: (fieldId: string) => setFocus(fieldId),
  };
}
