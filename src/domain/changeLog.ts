import { areValuesEqual, type FieldValue, type FieldValues } from './fieldValue';
import type { EntryContent } from './history/entryContent';
import { toLoggedValues } from './history/entryProperties';
import { createId } from './id';
import type { Item, RepeatEntry, ValueChange } from './item';

/** Returns one change for each field whose value in `newValues` differs from the item's. */
export function listValueChanges(
  item: Pick<Item, 'id' | 'values'>,
  newValues: FieldValues,
  now: number,
): ValueChange[] {
  return Object.keys({ ...item.values, ...newValues })
    .filter(fieldId => !areValuesEqual(item.values[fieldId], newValues[fieldId]))
    .map(fieldId => ({
      id: createId(),
      itemId: item.id,
      fieldId,
      oldValue: item.values[fieldId] ?? null,
      newValue: newValues[fieldId] ?? null,
      changedAt: now,
    }));
}

/** Returns one change for each value, date or note that differs between the two versions. */
export function listEntryChanges(
  oldContent: EntryContent,
  newEntry: RepeatEntry,
  now: number,
): ValueChange[] {
  const { id, itemId, day } = newEntry;
  const oldValues = toLoggedValues(oldContent);
  const changes = listValueChanges(
    { id: itemId, values: oldValues },
    toLoggedValues(newEntry),
    now,
  );
  return changes.map(change => ({ ...change, entry: { id, day } }));
}

function listPhotoIds(value: FieldValue | null): string[] {
  return value?.type === 'photo' ? value.photos.map(photo => photo.id) : [];
}

/** Both lists are empty if the photos were only reordered, or if the field has another type. */
export function diffPhotos(change: Pick<ValueChange, 'oldValue' | 'newValue'>): {
  addedIds: string[];
  removedIds: string[];
} {
  const oldIds = listPhotoIds(change.oldValue);
  const newIds = listPhotoIds(change.newValue);
  return {
    addedIds: newIds.filter(id => !oldIds.includes(id)),
    removedIds: oldIds.filter(id => !newIds.includes(id)),
  };
}
