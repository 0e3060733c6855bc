import { z } from 'zod';

import { alertOffsetsSchema } from './alert';
import { idSchema } from './id';
import { MAX_CHOICE_COUNT, MAX_LABEL_LENGTH, MAX_PHOTO_COUNT } from './limits';
import { createTextSchema } from './text';

export const FIELD_TYPES = [
  'text',
  'tags',
  'amount',
  'number',
  'date',
  'alertDate',
  'phone',
  'email',
  'url',
  'photo',
  'dropdown',
  'switch',
  'checkbox',
] as const;

export type FieldType = (typeof FIELD_TYPES)[number];

const labelSchema = createTextSchema(MAX_LABEL_LENGTH).min(1);

/** Checks only the form, so that stored amounts stay readable after ISO 4217 withdraws a code. */
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

/** What one save did to a dropdown's choices. The renames apply at once, before the removals. */
export const choiceEditSchema = z.object({
  id: idSchema,
  renames: z.array(z.object({ from: labelSchema, to: labelSchema })),
  removedChoices: z.array(labelSchema),
});

export type ChoiceEdit = z.infer<typeof choiceEditSchema>;

function createFieldSchema<Type extends FieldType, Options extends z.ZodRawShape>(
  type: Type,
  options: Options,
) {
  return z.object({
    id: idSchema,
    label: labelSchema,
    type: z.literal(type),
    options: z.object(options),
    isRequired: z.boolean(),
    isShownOnCard: z.boolean(),
    isRepeatable: z.boolean(),
    updatedAt: z.int(),
  });
}

export const fieldSchema = z.discriminatedUnion('type', [
  createFieldSchema('text', {}),
  createFieldSchema('tags', {}),
  // A null currency follows the default currency in Settings.
  createFieldSchema('amount', { currency: currencySchema.nullable(), isInTotals: z.boolean() }),
  createFieldSchema('number', { unit: createTextSchema(MAX_LABEL_LENGTH) }),
  createFieldSchema('date', { isStatisticsDate: z.boolean() }),
  createFieldSchema('alertDate', { alertOffsetsDays: alertOffsetsSchema }),
  createFieldSchema('phone', {}),
  createFieldSchema('email', {}),
  createFieldSchema('url', {}),
  createFieldSchema('photo', { maxPhotos: z.int().min(1).max(MAX_PHOTO_COUNT) }),
  createFieldSchema('dropdown', {
    choices: z.array(labelSchema).max(MAX_CHOICE_COUNT),
    /** Oldest first. Merge replays those that the other device lacks. */
    choiceEdits: z.array(choiceEditSchema).optional(),
  }),
  createFieldSchema('switch', {}),
  createFieldSchema('checkbox', {}),
]);

export type Field = z.infer<typeof fieldSchema>;
export type FieldOfType<Type extends FieldType> = Extract<Field, { type: Type }>;

/** A field's `type` paired with its `options`. */
export type FieldConfiguration = {
  [Type in FieldType]: Pick<FieldOfType<Type>, 'type' | 'options'>;
}[FieldType];

export function getDefaultConfiguration(type: FieldType): FieldConfiguration {
  switch (type) {
    case 'amount':
      return { type, options: { currency: null, isInTotals: true } };
    case 'number':
      return { type, options: { unit: '' } };
    case 'date':
      return { type, options: { isStatisticsDate: false } };
    case 'alertDate':
      return { type, options: { alertOffsetsDays: [0] } };
    case 'photo':
      return { type, options: { maxPhotos: MAX_PHOTO_COUNT } };
    case 'dropdown':
      return { type, options: { choices: [] } };
    case 'text':
    case 'tags':
    case 'phone':
    case 'email':
    case 'url':
    case 'switch':
    case 'checkbox':
      return { type, options: {} };
  }
}

export function canBeRepeatable(type: FieldType): boolean {
  return type !== 'photo' && type !== 'alertDate';
}

/** An untouched switch or checkbox is off, never empty. */
export function canBeRequired(type: FieldType): boolean {
  return type !== 'switch' && type !== 'checkbox';
}

/** A card already shows the item's first photo. */
export function canBeShownOnCard(type: FieldType): boolean {
  return type !== 'photo';
}
