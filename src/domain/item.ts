import { type CalendarDay, toCalendarDay } from './calendarDay';
import { type Category, getTitleField, isStatisticsDateField } from './category';
import type { FieldValue, FieldValues } from './fieldValue';
import { createId } from './id';
import type { Photo } from './photo';

// Every `...At` property is in milliseconds since the epoch.

export interface Item {
  id: string;
  categoryId: string;
  /** The item's own values, including its title and photos. Repeat entries do not change them. */
  values: FieldValues;
  createdAt: number;
  /** The local day of `createdAt`, fixed at creation so that travel does not change statistics. */
  createdDay: CalendarDay;
  updatedAt: number;
  /** Null unless the item is in Trash. */
  deletedAt: number | null;
}

export interface RepeatEntry {
  id: string;
  itemId: string;
  day: CalendarDay;
  values: FieldValues;
  note: string;
  createdAt: number;
  updatedAt: number;
}

/** One row of the change log. */
export interface ValueChange {
  id: string;
  itemId: string;
  /** Absent if one of the item's own values changed. The entry can have been deleted since. */
  entry?: Pick<RepeatEntry, 'id' | 'day'>;
  /** With `entry`, it can also be one of `ENTRY_PROPERTY_IDS`. */
  fieldId: string;
  oldValue: FieldValue | null;
  newValue: FieldValue | null;
  changedAt: number;
}

/** An item with its whole history, oldest first. */
export interface ItemRecord extends Item {
  entries: RepeatEntry[];
  changes: ValueChange[];
}

/** An item with the values that it currently shows. */
export interface ItemDetail extends Item {
  title: string;
  currentValues: FieldValues;
  /** By field id, the entry that supplies the current value, where the item's own does not. */
  sourceEntryIds: Record<string, string>;
}

export function createItem(categoryId: string, values: FieldValues, now: number): Item {
  return {
    id: createId(),
    categoryId,
    values,
    createdAt: now,
    createdDay: toCalendarDay(now),
    updatedAt: now,
    deletedAt: null,
  };
}

export function getItemTitle(category: Category, item: Item): string {
  const value = item.values[getTitleField(category).id];
  if (value?.type !== 'text') {
    throw new Error(`Item ${item.id} has no value for the title field of category ${category.id}`);
  }
  return value.text;
}

/** Returns the photos in field order. The first is the item's cover. */
export function listItemPhotos(category: Category, item: Item): Photo[] {
  return category.fields.flatMap(field => {
    const value = item.values[field.id];
    return value?.type === 'photo' ? value.photos : [];
  });
}

/** Returns the day that dates the item's own values, in statistics and against its entries. */
export function getOwnValuesDay(category: Category, item: Item): CalendarDay {
  const dateField = category.fields.find(isStatisticsDateField);
  const value = dateField && item.values[dateField.id];
  return value?.type === 'date' ? value.day : item.createdDay;
}
