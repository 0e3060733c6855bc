import { getItem } from '../../../db/items/readItems';
import { type FieldValues, listPhotos } from '../../../domain/fieldValue';
import { createId } from '../../../domain/id';
import type { Photo } from '../../../domain/photo';
import type { OperationContext } from '../../operationContext';
import { copyPhotoFiles, discardPhotoFiles } from '../../photos/operations/photoFiles';
import { saveItem } from './saveItem';

export interface DuplicateItemInput {
  sourceItemId: string;
  /** Can hold photos of the source item, and newly imported photos. */
  values: FieldValues;
}

function replacePhotos(values: FieldValues, replacementsById: Map<string, Photo>): FieldValues {
  const newValues = { ...values };
  for (const [fieldId, value] of Object.entries(values)) {
    if (value.type === 'photo') {
      const photos = value.photos.map(photo => replacementsById.get(photo.id) ?? photo);
      newValues[fieldId] = { ...value, photos };
    }
  }
  return newValues;
}

/** Creates an item with its own copies of the source item's photo files, and returns its id. */
export async function duplicateItem(
  context: OperationContext,
  { sourceItemId, values }: DuplicateItemInput,
): Promise<string> {
  const { categoryId, values: sourceValues } = await getItem(context.database, sourceItemId);
  const sourcePhotoIds = new Set(listPhotos(sourceValues).map(photo => photo.id));
  const createdAt = context.services.clock.now();
  const copiesBySourceId = new Map(
    listPhotos(values)
      .filter(photo => sourcePhotoIds.has(photo.id))
      .map(photo => [photo.id, { ...photo, id: createId(), createdAt }]),
  );

  try {
    for (const [sourceId, copy] of copiesBySourceId) {
      await copyPhotoFiles(context, sourceId, copy.id);
    }
    return await saveItem(context, { categoryId, values: replacePhotos(values, copiesBySourceId) });
  } catch (error) {
    const copyIds = [...copiesBySourceId.values()].map(copy => copy.id);
    await discardPhotoFiles(context, copyIds);
    throw error;
  }
}
