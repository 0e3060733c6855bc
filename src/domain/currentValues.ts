import type { CalendarDay } from './calendarDay';
import { type Category, getRepeatableFields } from './category';
import type { FieldValue } from './fieldValue';
import { getOwnValuesDay, type Item, type ItemDetail } from './item';

/** A field's value in the latest-dated repeat entry that has one. */
export interface LatestEntryValue {
  fieldId: string;
  entryId: string;
  day: CalendarDay;
  value: FieldValue;
}

/** A repeatable field's current value is its latest-dated value; an entry wins a tie. */
export function computeCurrentValues(
  category: Category,
  item: Item,
  latestEntryValues: readonly LatestEntryValue[],
): Pick<ItemDetail, 'currentValues' | 'sourceEntryIds'> {
  const ownValuesDay = getOwnValuesDay(category, item);
  const currentValues = { ...item.values };
  const sourceEntryIds: Record<string, string> = {};
  for (const field of getRepeatableFields(category)) {
    const latest = latestEntryValues.find(({ fieldId }) => fieldId === field.id);
    if (latest && (!item.values[field.id] || latest.day >= ownValuesDay)) {
      currentValues[field.id] = latest.value;
      sourceEntryIds[field.id] = latest.entryId;
    }
  }
  return { currentValues, sourceEntryIds };
}
