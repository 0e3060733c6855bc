import { diffPhotos } from './changeLog';
import { areValuesEqual, type FieldValue, type FieldValues, replaceValue } from './fieldValue';
import type { Photo } from './photo';

/** Applies to `storedValues` only the fields in which `editedValues` differs from `baseValues`. */
export function mergeValueEdits(
  storedValues: FieldValues,
  baseValues: FieldValues,
  editedValues: FieldValues,
): FieldValues {
  return Object.keys({ ...baseValues, ...editedValues })
    .filter(fieldId => !areValuesEqual(baseValues[fieldId], editedValues[fieldId]))
    .reduce(
      (values, fieldId) => replaceValue(values, fieldId, editedValues[fieldId] ?? null),
      storedValues,
    );
}

/**
 * Repeats in `editedPhotos` the additions and removals between two stored values. Without them, a
 * save would delete an added photo, or store a removed one whose files no longer exist.
 */
export function applyPhotoChanges(
  editedPhotos: readonly Photo[],
  oldValue: FieldValue | null = null,
  newValue: FieldValue | null = null,
): Photo[] {
  const { addedIds, removedIds } = diffPhotos({ oldValue, newValue });
  const storedPhotos = newValue?.type === 'photo' ? newValue.photos : [];
  const editedIds = editedPhotos.map(photo => photo.id);
  return [
    ...editedPhotos.filter(({ id }) => !removedIds.includes(id)),
    ...storedPhotos.filter(({ id }) => addedIds.includes(id) && !editedIds.includes(id)),
  ];
}
