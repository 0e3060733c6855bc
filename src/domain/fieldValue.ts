import { z } from 'zod';

import { alertOffsetsSchema } from './alert';
import { calendarDaySchema } from './calendarDay';
import { MAX_SCALED_VALUE } from './decimal';
import { currencySchema, type FieldType } from './field';
import { type Photo, photoSchema } from './photo';

const scaledSchema = z.int().min(-MAX_SCALED_VALUE).max(MAX_SCALED_VALUE);

/** The structure of a value. `validateValue` holds the rules that users can break. */
export const fieldValueSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal(['text', 'phone', 'email', 'url', 'dropdown']),
    text: z.string().min(1),
  }),
  z.object({ type: z.literal('tags'), tags: z.array(z.string().min(1)).min(1) }),
  z.object({ type: z.literal('amount'), scaled: scaledSchema, currency: currencySchema }),
  z.object({ type: z.literal('number'), scaled: scaledSchema }),
  z.object({ type: z.literal('date'), day: calendarDaySchema }),
  z.object({
    type: z.literal('alertDate'),
    day: calendarDaySchema,
    offsetsDays: alertOffsetsSchema,
  }),
  z.object({ type: z.literal('photo'), photos: z.array(photoSchema).min(1) }),
  z.object({ type: z.literal(['switch', 'checkbox']), isOn: z.boolean() }),
]);

/** A non-empty value. `scaled` uses `AMOUNT_SCALE` or `NUMBER_SCALE`. */
export type FieldValue = z.infer<typeof fieldValueSchema>;
export type ValueOfType<Type extends FieldType> = FieldValue & { type: Type };

/** Keyed by field id. An empty field has no key. */
export type FieldValues = Record<string, FieldValue>;

export function listPhotos(values: FieldValues): Photo[] {
  const photoValues = Object.values(values).filter(value => value.type === 'photo');
  return photoValues.flatMap(value => value.photos);
}

/** Returns a copy of `values` in which the field has `value`, or is empty if that is null. */
export function replaceValue(
  values: FieldValues,
  fieldId: string,
  value: FieldValue | null,
): FieldValues {
  const newValues = { ...values };
  if (value) {
    newValues[fieldId] = value;
  } else {
    delete newValues[fieldId];
  }
  return newValues;
}

/** An absent switch or checkbox value equals off. */
export function areValuesEqual(
  first: FieldValue | null | undefined,
  second: FieldValue | null | undefined,
): boolean {
  const firstParts = first ? listValueParts(first) : [];
  const secondParts = second ? listValueParts(second) : [];
  return (
    firstParts.length === secondParts.length &&
    firstParts.every((part, index) => part === secondParts[index])
  );
}

/** Returns what distinguishes `value` from the other values of its type. */
export function listValueParts(value: FieldValue): (string | number | boolean)[] {
  switch (value.type) {
    case 'text':
    case 'phone':
    case 'email':
    case 'url':
    case 'dropdown':
      return [value.text];
    case 'tags':
      return value.tags;
    case 'amount':
      return [value.scaled, value.currency];
    case 'number':
      return [value.scaled];
    case 'date':
      return [value.day];
    case 'alertDate':
      return [value.day, ...value.offsetsDays];
    case 'photo':
      return value.photos.map(photo => photo.id);
    case 'switch':
    case 'checkbox':
      return value.isOn ? [true] : [];
  }
}
