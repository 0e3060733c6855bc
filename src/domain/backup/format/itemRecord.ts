import { z } from 'zod';

import { calendarDaySchema } from '../../calendarDay';
import { ENTRY_PROPERTY_IDS } from '../../history/entryProperties';
import { idSchema } from '../../id';
import type { ItemRecord } from '../../item';
import { dateTimeTextSchema, encodeDateTime } from './primitives';
import {
  decodeValue,
  decodeValues,
  encodeValue,
  encodeValues,
  valueJsonSchema,
  valuesJsonSchema,
} from './valueRecord';

const entryRecordSchema = z.object({
  id: idSchema,
  date: calendarDaySchema,
  note: z.string(),
  createdAt: dateTimeTextSchema,
  updatedAt: dateTimeTextSchema,
  values: valuesJsonSchema,
});

const changeRecordSchema = z.object({
  id: idSchema,
  repeatEntry: z.object({ id: idSchema, date: calendarDaySchema }).optional(),
  fieldId: z.union([idSchema, z.literal(ENTRY_PROPERTY_IDS)]),
  changedAt: dateTimeTextSchema,
  oldValue: valueJsonSchema.nullable(),
  newValue: valueJsonSchema.nullable(),
});

/** Separate from `decodeItem`, because a restore reads a large file twice and validates it once. */
export const itemJsonSchema = z.compile(
  z.object({
    id: idSchema,
    categoryId: idSchema,
    createdAt: dateTimeTextSchema,
    createdDate: calendarDaySchema,
    updatedAt: dateTimeTextSchema,
    values: valuesJsonSchema,
    repeatEntries: z.array(entryRecordSchema),
    changeLog: z.array(changeRecordSchema),
  }),
);

export type ItemJson = z.infer<typeof itemJsonSchema>;

export function decodeItem(json: ItemJson): ItemRecord {
  return {
    id: json.id,
    categoryId: json.categoryId,
    createdAt: Date.parse(json.createdAt),
    createdDay: json.createdDate,
    updatedAt: Date.parse(json.updatedAt),
    deletedAt: null,
    values: decodeValues(json.values),
    entries: json.repeatEntries.map(entry => ({
      id: entry.id,
      itemId: json.id,
      day: entry.date,
      note: entry.note,
      createdAt: Date.parse(entry.createdAt),
      updatedAt: Date.parse(entry.updatedAt),
      values: decodeValues(entry.values),
    })),
    changes: json.changeLog.map(change => ({
      id: change.id,
      itemId: json.id,
      entry: change.repeatEntry && { id: change.repeatEntry.id, day: change.repeatEntry.date },
      fieldId: change.fieldId,
      changedAt: Date.parse(change.changedAt),
      oldValue: change.oldValue && decodeValue(change.oldValue),
      newValue: change.newValue && decodeValue(change.newValue),
    })),
  };
}

export function encodeItem(item: ItemRecord): ItemJson {
  return {
    id: item.id,
    categoryId: item.categoryId,
    createdAt: encodeDateTime(item.createdAt),
    createdDate: item.createdDay,
    updatedAt: encodeDateTime(item.updatedAt),
    values: encodeValues(item.values),
    repeatEntries: item.entries.map(entry => ({
      id: entry.id,
      date: entry.day,
      note: entry.note,
      createdAt: encodeDateTime(entry.createdAt),
      updatedAt: encodeDateTime(entry.updatedAt),
      values: encodeValues(entry.values),
    })),
    changeLog: item.changes.map(change => ({
      id: change.id,
      repeatEntry: change.entry && { id: change.entry.id, date: change.entry.day },
      fieldId: change.fieldId,
      changedAt: encodeDateTime(change.changedAt),
      oldValue: change.oldValue && encodeValue(change.oldValue),
      newValue: change.newValue && encodeValue(change.newValue),
    })),
  };
}
