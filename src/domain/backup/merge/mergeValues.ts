import { type FieldValue, type FieldValues, listPhotos } from '../../fieldValue';
import { MAX_PHOTO_COUNT } from '../../limits';
import type { Photo } from '../../photo';
import { omitPhotos } from '../omitPhotos';
import type { CategoryMerge, FieldMapper, Side } from './categoryMerge';

/** The category that a merged item ends in, and the way to it from each side's category. */
export interface MergeTarget {
  categories: CategoryMerge;
  categoryId: string;
  mappers: Record<Side, FieldMapper>;
}

/** `neither` means that both sides hold the same version of the record. */
export type NewerSide = Side | 'neither';

/** Returns the side that takes precedence, and then the other. */
export function orderSides(newerSide: NewerSide): [Side, Side] {
  return newerSide === 'incoming' ? ['incoming', 'local'] : ['local', 'incoming'];
}

export function mapValues(values: FieldValues, mapper: FieldMapper): FieldValues {
  const mappedValues: FieldValues = {};
  for (const [fieldId, value] of Object.entries(values)) {
    mappedValues[mapper.mapFieldId(fieldId)] = value;
  }
  return mappedValues;
}

function filterValues(
  values: FieldValues,
  isKept: (fieldId: string, value: FieldValue) => boolean,
): FieldValues {
  return Object.fromEntries(Object.entries(values).filter(entry => isKept(...entry)));
}

function chooseValues(
  values: Record<Side, FieldValues>,
  newerSide: NewerSide,
  { mappers }: MergeTarget,
): FieldValues {
  const [firstSide, secondSide] = orderSides(newerSide);
  // A side cannot have cleared a field that it lacks, and a tie means that neither cleared any:
  // deleting a field removes its values without changing the updatedAt of any item.
  const remainingValues = filterValues(
    mapValues(values[secondSide], mappers[secondSide]),
    fieldId => newerSide === 'neither' || !mappers[firstSide].hasSource(fieldId),
  );
  return { ...remainingValues, ...mapValues(values[firstSide], mappers[firstSide]) };
}

function appendPhotos(
  values: FieldValues,
  fieldId: string,
  addedPhotos: readonly Photo[],
  target: MergeTarget,
): FieldValues {
  const value = values[fieldId];
  const photos = [...(value?.type === 'photo' ? value.photos : []), ...addedPhotos];
  const excessPhotos = photos.splice(MAX_PHOTO_COUNT);
  const newValues: FieldValues = { ...values, [fieldId]: { type: 'photo', photos } };
  if (excessPhotos.length === 0) {
    return newValues;
  }
  const overflowFieldId = target.categories.getOverflowFieldId(target.categoryId, fieldId);
  return appendPhotos(newValues, overflowFieldId, excessPhotos, target);
}

/** The newer side's photos keep their fields and order, and the other side's follow them. */
function unitePhotos(
  values: Record<Side, FieldValues>,
  newerSide: NewerSide,
  target: MergeTarget,
): FieldValues {
  const [firstSide, secondSide] = orderSides(newerSide);
  const firstPhotoIds = new Set(listPhotos(values[firstSide]).map(photo => photo.id));
  const secondValues = omitPhotos(values[secondSide], photoId => firstPhotoIds.has(photoId));

  let photoValues = mapValues(
    filterValues(values[firstSide], (_, value) => value.type === 'photo'),
    target.mappers[firstSide],
  );
  for (const [fieldId, value] of Object.entries(secondValues)) {
    if (value.type === 'photo') {
      const targetFieldId = target.mappers[secondSide].mapFieldId(fieldId);
      photoValues = appendPhotos(photoValues, targetFieldId, value.photos, target);
    }
  }
  return photoValues;
}

/** Takes the newer side's values and the photos of both, keyed by the target's field ids. */
export function mergeValues(
  values: Record<Side, FieldValues>,
  newerSide: NewerSide,
  target: MergeTarget,
): FieldValues {
  const omitAllPhotos = (side: Side) => omitPhotos(values[side], () => true);
  const otherValues = { local: omitAllPhotos('local'), incoming: omitAllPhotos('incoming') };
  return {
    ...chooseValues(otherValues, newerSide, target),
    ...unitePhotos(values, newerSide, target),
  };
}
