import { groupBy } from '../../src/domain/collections';
import {
  getPhotoPath,
  getThumbnailPath,
  PHOTO_LONG_SIDE,
  THUMBNAIL_LONG_SIDE,
} from '../../src/domain/photo';
import type { OperationContext } from '../../src/features/operationContext';
import { createPhotoDirectories } from '../../src/features/photos/operations/photoFiles';
import { encodeJpeg } from '../services/photos';
import { drawIllustration } from './illustrations/drawIllustration';
import type { Illustration } from './illustrations/shapes';

const PHOTO_FILES = [
  { getPath: getPhotoPath, maxLongSide: PHOTO_LONG_SIDE },
  { getPath: getThumbnailPath, maxLongSide: THUMBNAIL_LONG_SIDE },
];

/** `illustrations` is keyed by photo id. An illustration that photos share is drawn once. */
export async function writePhotoFiles(
  context: OperationContext,
  illustrations: Map<string, Illustration>,
): Promise<void> {
  const { fileSystem } = context.services;
  await createPhotoDirectories(context);

  const groups = groupBy(illustrations, ([, illustration]) => illustration);
  const writes = [...groups].flatMap(([illustration, photos]) => {
    const canvas = drawIllustration(illustration);
    return PHOTO_FILES.map(async ({ getPath, maxLongSide }) => {
      const { blob } = await encodeJpeg(canvas, maxLongSide);
      const bytes = new Uint8Array(await blob.arrayBuffer());
      for (const [photoId] of photos) {
        await fileSystem.writeBytes(getPath(fileSystem.dataDirectory, photoId), bytes);
      }
    });
  });
  await Promise.all(writes);
}
