import { z } from 'zod';

import { normalizeOffsets } from '../../alert';
import { calendarDaySchema } from '../../calendarDay';
import { mapProperties } from '../../collections';
import { AMOUNT_SCALE, NUMBER_SCALE, serializeDecimal } from '../../decimal';
import { currencySchema } from '../../field';
import type { FieldValue, FieldValues } from '../../fieldValue';
import { idSchema } from '../../id';
import {
  alertOffsetsRecordSchema,
  dateTimeTextSchema,
  encodeDateTime,
  nonEmptyTextSchema,
} from './primitives';

const photoRecordSchema = z.object({
  id: idSchema,
  width: z.int().positive(),
  height: z.int().positive(),
  createdAt: dateTimeTextSchema,
});

export const valueJsonSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal(['text', 'phone', 'email', 'url', 'dropdown']),
    valueText: nonEmptyTextSchema,
  }),
  z.object({ type: z.literal('tags'), valueList: z.array(nonEmptyTextSchema).min(1) }),
  z.object({
    type: z.literal('amount'),
    valueNumber: z.string().regex(/^-?\d{1,13}(\.\d{1,2})?$/),
    valueCurrency: currencySchema,
  }),
  z.object({ type: z.literal('number'), valueNumber: z.string().regex(/^-?\d{1,9}(\.\d{1,6})?$/) }),
  z.object({ type: z.literal('date'), valueDate: calendarDaySchema }),
  z.object({
    type: z.literal('alertDate'),
    valueDate: calendarDaySchema,
    alertOffsetsDays: alertOffsetsRecordSchema,
  }),
  z.object({ type: z.literal('photo'), photos: z.array(photoRecordSchema).min(1) }),
  z.object({ type: z.literal(['switch', 'checkbox']), valueBool: z.boolean() }),
]);

export const valueRecordSchema = valueJsonSchema.transform(decodeValue);
/** `createRecordValidator` checks the keys, against the ids of the category's fields. */
export const valuesJsonSchema = z.record(z.string(), valueJsonSchema);

type ValueRecord = z.infer<typeof valueJsonSchema>;

function toScaledInteger(decimal: string, scale: number): number {
  // Adding 0 turns -0 into 0.
  return Number(`${decimal}e${scale}`) + 0;
}

export function decodeValue(record: ValueRecord): FieldValue {
  const { type } = record;
  switch (type) {
    case 'text':
    case 'phone':
    case 'email':
    case 'url':
    case 'dropdown':
      return { type, text: record.valueText };
    case 'tags':
      return { type, tags: record.valueList };
    case 'amount':
      return {
        type,
        scaled: toScaledInteger(record.valueNumber, AMOUNT_SCALE),
        currency: record.valueCurrency,
      };
    case 'number':
      return { type, scaled: toScaledInteger(record.valueNumber, NUMBER_SCALE) };
    case 'date':
      return { type, day: record.valueDate };
    case 'alertDate':
      return {
        type,
        day: record.valueDate,
        offsetsDays: normalizeOffsets(record.alertOffsetsDays),
      };
    case 'photo':
      return {
        type,
        photos: record.photos.map(({ id, width, height, createdAt }) => ({
          id,
          width,
          height,
          createdAt: Date.parse(createdAt),
        })),
      };
    case 'switch':
    case 'checkbox':
      return { type, isOn: record.valueBool };
  }
}

export function decodeValues(records: Record<string, ValueRecord>): FieldValues {
  return mapProperties(records, decodeValue);
}

export function encodeValue(value: FieldValue): ValueRecord {
  const { type } = value;
  switch (type) {
    case 'text':
    case 'phone':
    case 'email':
    case 'url':
    case 'dropdown':
      return { type, valueText: value.text };
    case 'tags':
      return { type, valueList: value.tags };
    case 'amount':
      return {
        type,
        valueNumber: serializeDecimal(value.scaled, AMOUNT_SCALE, '.'),
        valueCurrency: value.currency,
      };
    case 'number':
      return { type, valueNumber: serializeDecimal(value.scaled, NUMBER_SCALE, '.') };
    case 'date':
      return { type, valueDate: value.day };
    case 'alertDate':
      return { type, valueDate: value.day, alertOffsetsDays: value.offsetsDays };
    case 'photo':
      return {
        type,
        photos: value.photos.map(({ id, width, height, createdAt }) => ({
          id,
          width,
          height,
          createdAt: encodeDateTime(createdAt),
        })),
      };
    case 'switch':
    case 'checkbox':
      return { type, valueBool: value.isOn };
  }
}

export function encodeValues(values: FieldValues): Record<string, ValueRecord> {
  return mapProperties(values, encodeValue);
}
