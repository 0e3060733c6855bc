import { z } from 'zod';

import { AppError } from './errors';
import { canBeRepeatable, type Field, type FieldConfiguration, fieldSchema } from './field';
import { createId, idSchema } from './id';
import { MAX_CARD_FIELD_COUNT, MAX_FIELD_COUNT, MAX_NAME_LENGTH } from './limits';
import { createTextSchema } from './text';

export const CATEGORY_COLORS = [
  '#3478F6',
  '#9D7A4F',
  '#34A853',
  '#F08A24',
  '#EA4459',
  '#A357D7',
  '#2F9FB8',
  '#6361E0',
  '#8E8E92',
] as const;

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1);

export function isStatisticsDateField(field: Field): boolean {
  return field.type === 'date' && field.options.isStatisticsDate;
}

const fieldsSchema = z
  .array(fieldSchema)
  .max(MAX_FIELD_COUNT)
  .refine(
    ([title]) => title?.type === 'text' && title.isRequired && !title.isRepeatable,
    'fields[0] must be a required, non-repeatable text field',
  )
  .refine(
    fields => new Set(fields.map(field => field.id)).size === fields.length,
    'Field ids must be unique',
  )
  .refine(
    fields => fields.filter(field => field.isShownOnCard).length <= MAX_CARD_FIELD_COUNT,
    `At most ${MAX_CARD_FIELD_COUNT} fields can set isShownOnCard`,
  )
  .refine(
    fields => fields.filter(isStatisticsDateField).length <= 1,
    'At most one field can set isStatisticsDate',
  )
  .refine(
    fields => fields.every(field => !field.isRepeatable || canBeRepeatable(field.type)),
    'A photo or alertDate field cannot set isRepeatable',
  );

export const categorySchema = z.object({
  id: idSchema,
  name: nameSchema,
  /** A Material Design Icons name. */
  icon: z.string().regex(/^[a-z0-9-]{1,64}$/),
  color: z.string().regex(/^#[0-9A-Fa-f]{6}$/),
  isRepeatable: z.boolean(),
  /** In display order. The first is the title field. */
  fields: fieldsSchema,
  createdAt: z.int(),
  updatedAt: z.int(),
});

export type Category = z.infer<typeof categorySchema>;

type FieldFlags = Pick<Field, 'isRequired' | 'isShownOnCard' | 'isRepeatable'>;

export function createField(
  label: string,
  configuration: FieldConfiguration & Partial<FieldFlags>,
  now: number,
): Field {
  const defaultFlags = { isRequired: false, isShownOnCard: false, isRepeatable: false };
  return { id: createId(), label, ...defaultFlags, ...configuration, updatedAt: now };
}

export function createTitleField(label: string, now: number): Field {
  return createField(label, { type: 'text', options: {}, isRequired: true }, now);
}

export function getTitleField(category: Category): Field {
  const [titleField] = category.fields;
  if (!titleField) {
    throw new Error(`Category ${category.id} has no fields`);
  }
  return titleField;
}

export function getRepeatableFields(category: Category): Field[] {
  return category.isRepeatable ? category.fields.filter(field => field.isRepeatable) : [];
}

export function getCategoryById(categories: readonly Category[], categoryId: string): Category {
  const category = categories.find(({ id }) => id === categoryId);
  if (!category) {
    throw new AppError('categoryNotFound');
  }
  return category;
}
