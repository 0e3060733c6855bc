import { z } from 'zod';

import { calendarDaySchema } from '../../calendarDay';
import { idSchema } from '../../id';
import type { ItemRecord } from '../../item';
import { dateTimeSchema, encodeDateTime } from './primitives';
import { encodeValue, encodeValues, valueRecordSchema, valuesRecordSchema } from './valueRecord';

const entryRecordSchema = z.object({
  id: idSchema,
  date: calendarDaySchema,
  note: z.string(),
  createdAt: dateTimeSchema,
  updatedAt: dateTimeSchema,
  values: valuesRecordSchema,
});

const changeRecordSchema = z.object({
  id: idSchema,
  repeatEntry: z.object({ id: idSchema, date: calendarDaySchema }).optional(),
  fieldId: idSchema,
  changedAt: dateTimeSchema,
  oldValue: valueRecordSchema.nullable(),
  newValue: valueRecordSchema.nullable(),
});

export const itemRecordSchema = z
  .object({
    id: idSchema,
    categoryId: idSchema,
    createdAt: dateTimeSchema,
    createdDate: calendarDaySchema,
    updatedAt: dateTimeSchema,
    values: valuesRecordSchema,
    repeatEntries: z.array(entryRecordSchema),
    changeLog: z.array(changeRecordSchema),
  })
  .transform((record): ItemRecord => ({
    id: record.id,
    categoryId: record.categoryId,
    createdAt: record.createdAt,
    createdDay: record.createdDate,
    updatedAt: record.updatedAt,
    deletedAt: null,
    values: record.values,
    entries: record.repeatEntries.map(({ date, ...entry }) => ({
      ...entry,
      itemId: record.id,
      day: date,
    })),
    changes: record.changeLog.map(({ repeatEntry, ...change }) => ({
      ...change,
      itemId: record.id,
      entry: repeatEntry && { id: repeatEntry.id, day: repeatEntry.date },
    })),
  }));

export function encodeItem(item: ItemRecord): z.input<typeof itemRecordSchema> {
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
