import { type Category, getRepeatableFields } from './category';
import { getOwnValuesDay, type Item, type ItemDetail, type RepeatEntry } from './item';

/** What decides whether an entry supplies a current value. */
export type DatedValues = Pick<RepeatEntry, 'id' | 'itemId' | 'day' | 'createdAt' | 'values'>;

function isEarlier(first: DatedValues, second: DatedValues): boolean {
  return first.day === second.day ? first.createdAt < second.createdAt : first.day < second.day;
}

/** Of entries with the same day and creation time, returns the last. */
function findLatestEntry(entries: readonly DatedValues[], fieldId: string) {
  let latestEntry: DatedValues | undefined;
  for (const entry of entries) {
    if (entry.values[fieldId] && !(latestEntry && isEarlier(entry, latestEntry))) {
      latestEntry = entry;
    }
  }
  return latestEntry;
}

/**
 * A repeatable field's current value is its latest-dated value; an entry wins a tie. `entries` are
 * the item's, and need only include the latest one that has a value for each field.
 */
export function computeCurrentValues(
  category: Category,
  item: Item,
  entries: readonly DatedValues[],
): Pick<ItemDetail, 'currentValues' | 'sourceEntryIds'> {
  const sourceEntryIds: Record<string, string> = {};
  if (entries.length === 0) {
    return { currentValues: item.values, sourceEntryIds };
  }

  const ownValuesDay = getOwnValuesDay(category, item);
  const currentValues = { ...item.values };
  for (const field of getRepeatableFields(category)) {
    const entry = findLatestEntry(entries, field.id);
    const value = entry?.values[field.id];
    if (value && (!item.values[field.id] || entry.day >= ownValuesDay)) {
      currentValues[field.id] = value;
      sourceEntryIds[field.id] = entry.id;
    }
  }
  return { currentValues, sourceEntryIds };
}
