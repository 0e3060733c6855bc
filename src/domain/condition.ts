import { z } from 'zod';

import { FIELD_TYPES, type FieldType } from './field';
import { fieldValueSchema } from './fieldValue';
import { idSchema } from './id';

export const MAX_WITHIN_DAY_COUNT = 3650;

const fieldReferenceSchema = z.object({
  categoryId: idSchema,
  fieldId: idSchema,
  /** A condition matches nothing once its field is deleted or has another type. */
  fieldType: z.enum(FIELD_TYPES),
});

const fieldConditionSchema = z.discriminatedUnion('operator', [
  fieldReferenceSchema.extend({
    operator: z.literal(['equals', 'greaterThan', 'lessThan', 'before', 'after']),
    value: fieldValueSchema,
  }),
  fieldReferenceSchema.extend({
    operator: z.literal('between'),
    /** Includes both ends. Amounts share one currency. */
    value: z.object({ from: fieldValueSchema, to: fieldValueSchema }),
  }),
  fieldReferenceSchema.extend({
    operator: z.literal(['contains', 'hasTag']),
    value: z.string().min(1),
  }),
  fieldReferenceSchema.extend({
    operator: z.literal('withinNextDays'),
    value: z.int().min(0).max(MAX_WITHIN_DAY_COUNT),
  }),
  fieldReferenceSchema.extend({ operator: z.literal(['isOn', 'isOff']) }),
]);

export const conditionSchema = z.discriminatedUnion('operator', [
  z.object({ operator: z.literal('inCategory'), categoryId: idSchema }),
  z.object({
    operator: z.literal('anyTextContains'),
    /** Null applies the condition to every category. */
    categoryId: idSchema.nullable(),
    value: z.string().min(1),
  }),
  ...fieldConditionSchema.options,
]);

export const matchModeSchema = z.enum(['all', 'any']);

export type Condition = z.infer<typeof conditionSchema>;
export type FieldCondition = z.infer<typeof fieldConditionSchema>;
export type FieldOperator = FieldCondition['operator'];
export type MatchMode = z.infer<typeof matchModeSchema>;

const TEXT_OPERATORS = ['contains', 'equals'] as const;
const DECIMAL_OPERATORS = ['equals', 'greaterThan', 'lessThan', 'between'] as const;
const DAY_OPERATORS = ['withinNextDays', 'before', 'after', 'between', 'equals'] as const;
const BOOLEAN_OPERATORS = ['isOn', 'isOff'] as const;

export const OPERATORS_BY_FIELD_TYPE: Record<FieldType, readonly FieldOperator[]> = {
  text: TEXT_OPERATORS,
  tags: ['hasTag', 'contains'],
  amount: DECIMAL_OPERATORS,
  number: DECIMAL_OPERATORS,
  date: DAY_OPERATORS,
  alertDate: DAY_OPERATORS,
  phone: TEXT_OPERATORS,
  email: TEXT_OPERATORS,
  url: TEXT_OPERATORS,
  photo: [],
  dropdown: ['equals', 'contains'],
  switch: BOOLEAN_OPERATORS,
  checkbox: BOOLEAN_OPERATORS,
};
