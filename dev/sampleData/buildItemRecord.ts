import { millisecondsInMinute } from 'date-fns/constants';
import { subDays } from 'date-fns/subDays';

import { toCalendarDay } from '../../src/domain/calendarDay';
import { getTitleField, isStatisticsDateField } from '../../src/domain/category';
import type { FieldValues } from '../../src/domain/fieldValue';
import { createId } from '../../src/domain/id';
import {
  createItem,
  type Item,
  type ItemRecord,
  type RepeatEntry,
  type ValueChange,
} from '../../src/domain/item';
import { buildFieldValue, type ValueContext } from './buildFieldValue';
import { PHOTO_SIZE } from './illustrations/shapes';
import type { SampleCategory } from './sampleCategories';
import type { SampleEntry, SampleItem, SampleValues } from './sampleItem';

interface RecordContext extends ValueContext {
  getPastTime(daysAgo: number): number;
}

function buildValues(context: RecordContext, values: SampleValues): FieldValues {
  return Object.fromEntries(
    Object.entries(values).map(([fieldKey, value]) => [
      context.getField(fieldKey).id,
      buildFieldValue(context, fieldKey, value),
    ]),
  );
}

function buildItem(context: RecordContext, sample: SampleItem): Item {
  const { category, getField, getPastTime } = context;
  const createdAt = getPastTime(sample.createdDaysAgo);
  const values = buildValues(context, sample.values);
  values[getTitleField(category).id] = { type: 'text', text: sample.title };

  const dateField = category.fields.find(isStatisticsDateField);
  if (dateField) {
    values[dateField.id] = { type: 'date', day: toCalendarDay(createdAt) };
  }
  if (sample.photos) {
    const photos = sample.photos.map(() => ({ id: createId(), ...PHOTO_SIZE, createdAt }));
    values[getField('photos').id] = { type: 'photo', photos };
  }
  return createItem(category.id, values, createdAt);
}

function buildEntry(context: RecordContext, item: Item, entry: SampleEntry): RepeatEntry {
  const createdAt = context.getPastTime(entry.daysAgo);
  return {
    id: createId(),
    itemId: item.id,
    day: toCalendarDay(createdAt),
    values: buildValues(context, entry.values),
    note: entry.note ?? '',
    createdAt,
    updatedAt: createdAt,
  };
}

function buildChanges(
  context: RecordContext,
  item: Item,
  { edits = [] }: SampleItem,
): ValueChange[] {
  return edits.flatMap(({ daysAgo, oldValues }) =>
    Object.entries(oldValues).map(([fieldKey, oldValue]) => {
      const fieldId = context.getField(fieldKey).id;
      return {
        id: createId(),
        itemId: item.id,
        fieldId,
        oldValue: oldValue === null ? null : buildFieldValue(context, fieldKey, oldValue),
        newValue: item.values[fieldId] ?? null,
        changedAt: context.getPastTime(daysAgo),
      };
    }),
  );
}

export function buildItemRecord(
  category: SampleCategory,
  sample: SampleItem,
  now: number,
): ItemRecord {
  const { currency = 'USD', entries = [], edits = [], updatedMinutesAgo, deletedDaysAgo } = sample;
  const getPastTime = (daysAgo: number) => subDays(now, daysAgo).getTime();
  const context = { ...category, currency, today: toCalendarDay(now), getPastTime };
  const item = buildItem(context, sample);
  const updatedDaysAgo = Math.min(
    deletedDaysAgo ?? sample.createdDaysAgo,
    ...[...entries, ...edits].map(({ daysAgo }) => daysAgo),
  );

  return {
    ...item,
    updatedAt:
      updatedMinutesAgo === undefined
        ? getPastTime(updatedDaysAgo)
        : now - updatedMinutesAgo * millisecondsInMinute,
    deletedAt: deletedDaysAgo === undefined ? null : getPastTime(deletedDaysAgo),
    entries: entries.map(entry => buildEntry(context, item, entry)),
    changes: buildChanges(context, item, sample),
  };
}
