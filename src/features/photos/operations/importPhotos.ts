import { hasErrorCode } from '../../../domain/errors';
import { createId } from '../../../domain/id';
import {
  getPhotoPath,
  getThumbnailPath,
  type Photo,
  PHOTO_LONG_SIDE,
  THUMBNAIL_LONG_SIDE,
} from '../../../domain/photo';
import type { PhotoSource } from '../../../services/photos';
import { discardFiles } from '../../files/operations/discardFiles';
import { runWithFreeSpace } from '../../files/operations/storage';
import type { OperationContext } from '../../operationContext';
import { createPhotoDirectories, discardPhotoFiles, writeResizedPhoto } from './photoFiles';

/** An upper estimate for a photo at PHOTO_LONG_SIDE together with its thumbnail. */
const PHOTO_BYTE_COUNT = 4 * 1024 * 1024;

interface PhotoImport {
  photos: Photo[];
  /** The number of picked files that were skipped because they could not be decoded. */
  unreadableCount: number;
}

/** Returns null if `sourcePath` cannot be decoded. A failure leaves no stored file. */
async function storePhoto(context: OperationContext, sourcePath: string): Promise<Photo | null> {
  const { fileSystem, clock } = context.services;
  const id = createId();
  const photoPath = getPhotoPath(fileSystem.dataDirectory, id);
  const thumbnailPath = getThumbnailPath(fileSystem.dataDirectory, id);
  try {
    return await runWithFreeSpace(context, PHOTO_BYTE_COUNT, async () => {
      await createPhotoDirectories(context);
      const size = await writeResizedPhoto(context, sourcePath, photoPath, PHOTO_LONG_SIDE);
      await writeResizedPhoto(context, photoPath, thumbnailPath, THUMBNAIL_LONG_SIDE);
      return { id, ...size, createdAt: clock.now() };
    });
  } catch (error) {
    await discardPhotoFiles(context, [id]);
    if (hasErrorCode(error, 'photoUnreadable')) return null;
    throw error;
  }
}

/**
 * Opens the picker, and stores each picked photo as an upright JPEG with a thumbnail. The photos
 * have no rows yet: the caller saves or discards them. A rejection leaves no file.
 */
export async function importPhotos(
  context: OperationContext,
  source: PhotoSource,
  maxCount: number,
): Promise<PhotoImport> {
  // Free space is checked first, so that nobody takes a photo that cannot be stored.
  const pickedPaths = await runWithFreeSpace(context, PHOTO_BYTE_COUNT, () =>
    context.services.photoPicker.pickPhotos(source, maxCount),
  );
  const photos: Photo[] = [];
  try {
    for (const path of pickedPaths) {
      const photo = await storePhoto(context, path);
      if (photo) photos.push(photo);
    }
    return { photos, unreadableCount: pickedPaths.length - photos.length };
  } catch (error) {
    await discardPhotoFiles(
      context,
      photos.map(photo => photo.id),
    );
    throw error;
  } finally {
    await discardFiles(context, pickedPaths);
  }
}
