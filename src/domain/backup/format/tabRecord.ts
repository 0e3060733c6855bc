import { z } from 'zod';

import type { Condition, FieldCondition } from '../../condition';
import { type SavedTab, savedTabSchema } from '../../savedTab';
import { dateTimeSchema, encodeDateTime } from './primitives';
import { encodeSort, sortRecordSchema } from './sortRecord';
import { encodeValue, valueRecordSchema } from './valueRecord';

const fieldReferenceSchema = z.object({
  categoryId: z.string(),
  fieldId: z.string(),
  fieldType: z.enum([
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
  ]),
});

const conditionRecordSchema = z.discriminatedUnion('operator', [
  z.object({ operator: z.literal('inCategory'), categoryId: z.string() }),
  z.object({
    operator: z.literal('anyTextContains'),
    categoryId: z.string().nullable(),
    value: z.string(),
  }),
  fieldReferenceSchema.extend({
    operator: z.literal(['equals', 'greaterThan', 'lessThan', 'before', 'after']),
    value: valueRecordSchema,
  }),
  fieldReferenceSchema.extend({
    operator: z.literal('between'),
    value: z.object({ from: valueRecordSchema, to: valueRecordSchema }),
  }),
  fieldReferenceSchema.extend({ operator: z.literal(['contains', 'hasTag']), value: z.string() }),
  fieldReferenceSchema.extend({ operator: z.literal('withinNextDays'), value: z.int() }),
  fieldReferenceSchema.extend({ operator: z.literal(['isOn', 'isOff']) }),
]);

type ConditionRecord = z.input<typeof conditionRecordSchema>;

export const tabRecordSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    matchMode: z.enum(['all', 'any']),
    conditions: z.array(conditionRecordSchema),
    sort: sortRecordSchema,
    updatedAt: dateTimeSchema,
  })
  .pipe(savedTabSchema);

function encodeFieldCondition(condition: FieldCondition): ConditionRecord {
  const { categoryId, fieldId, fieldType, operator } = condition;
  const reference = { categoryId, fieldId, fieldType };
  switch (operator) {
    case 'equals':
    case 'greaterThan':
    case 'lessThan':
    case 'before':
    case 'after':
      return { ...reference, operator, value: encodeValue(condition.value) };
    case 'between': {
      const { from, to } = condition.value;
      return { ...reference, operator, value: { from: encodeValue(from), to: encodeValue(to) } };
    }
    case 'contains':
    case 'hasTag':
      return { ...reference, operator, value: condition.value };
    case 'withinNextDays':
      return { ...reference, operator, value: condition.value };
    case 'isOn':
    case 'isOff':
      return { ...reference, operator };
  }
}

function encodeCondition(condition: Condition): ConditionRecord {
  switch (condition.operator) {
    case 'inCategory':
      return { operator: 'inCategory', categoryId: condition.categoryId };
    case 'anyTextContains':
      return {
        operator: 'anyTextContains',
        categoryId: condition.categoryId,
        value: condition.value,
      };
    default:
      return encodeFieldCondition(condition);
  }
}

export function encodeTab(tab: SavedTab): z.input<typeof tabRecordSchema> {
  return {
    id: tab.id,
    name: tab.name,
    matchMode: tab.matchMode,
    conditions: tab.conditions.map(encodeCondition),
    sort: encodeSort(tab.sort),
    updatedAt: encodeDateTime(tab.updatedAt),
  };
}
