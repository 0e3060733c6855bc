import { useController } from 'react-hook-form';

import type { Field, FieldType } from '../../domain/field';
import type { FieldDraft } from '../../domain/fieldDraft';
import { FieldInput, type FieldInputProps } from './FieldInput';
import type { FieldForm } from './useFieldForm';

const KEYBOARD_FIELD_TYPES: FieldType[] = [
  'text',
  'tags',
  'amount',
  'number',
  'phone',
  'email',
  'url',
];

interface FormFieldProps extends Omit<FieldInputProps, 'draft' | 'error' | 'onChange'> {
  form: FieldForm;
  /** Called after the user's edit has reached the form. */
  onChange?: () => void;
}

/** A FieldInput whose draft, error and return key are managed by `form`. */
export function FormField({ form, field, keyboard, onChange, ...inputProps }: FormFieldProps) {
  const {
    field: { value: draft, ref, onChange: setDraft, onBlur },
    fieldState: { error, isDirty },
  } = useController({
    control: form.control,
    name: field.id,
    rules: { validate: (newDraft: FieldDraft) => form.getErrorMessage(field, newDraft) },
  });
  const nextField = findNextKeyboardField(form.fields, field);

  function handleChange(newDraft: FieldDraft) {
    setDraft(newDraft);
    // Typing can clear an error, but only a blur or a submit raises one.
    if (error) form.validateField(field.id);
    onChange?.();
  }

  return (
    <FieldInput
      {...inputProps}
      field={field}
      draft={draft}
      error={error?.message}
      keyboard={{
        ...keyboard,
        ref,
        // Passing through a required field without typing is not an error until a submit.
        onBlur: isDirty ? onBlur : undefined,
        onNext: nextField && (() => form.focusField(nextField.id)),
      }}
      onChange={handleChange}
    />
  );
}

function findNextKeyboardField(fields: readonly Field[], field: Field): Field | undefined {
  const laterFields = fields.slice(fields.findIndex(({ id }) => id === field.id) + 1);
  return laterFields.find(({ type }) => KEYBOARD_FIELD_TYPES.includes(type));
}
