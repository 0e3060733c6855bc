import { type FieldValues, replaceValue } from '../fieldValue';

/** A field that loses all of its photos becomes empty. */
export function omitPhotos(
  values: FieldValues,
  isOmitted: (photoId: string) => boolean,
): FieldValues {
  let remainingValues = values;
  for (const [fieldId, value] of Object.entries(values)) {
    if (value.type === 'photo') {
      const photos = value.photos.filter(photo => !isOmitted(photo.id));
      const remainingValue = photos.length > 0 ? { ...value, photos } : null;
      remainingValues = replaceValue(remainingValues, fieldId, remainingValue);
    }
  }
  return remainingValues;
}
