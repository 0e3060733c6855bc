import { Buffer } from 'buffer';

import { splitIntoBatches } from '../../../domain/collections';
import { MAX_PDF_PHOTO_COUNT, SMALL_COVER_LONG_SIDE } from '../../../domain/pdf/limits';
import { getThumbnailPath, type Photo } from '../../../domain/photo';
import { reportProgress, type TaskOptions } from '../../../domain/progress';
import { discardFiles } from '../../files/operations/discardFiles';
import type { OperationContext } from '../../operationContext';
import type { EmbeddedPhotos } from '../markup/photos';

const PHOTO_BATCH_SIZE = 10;

async function readDataUri({ services }: OperationContext, path: string): Promise<string> {
  const byteCount = await services.fileSystem.getFileSize(path);
  if (byteCount === 0) {
    throw new Error(`Image file is empty: ${path}`);
  }
  const bytes = await services.fileSystem.readBytes(path, 0, byteCount);
  return `data:image/jpeg;base64,${Buffer.from(bytes).toString('base64')}`;
}

async function readSmallDataUri(context: OperationContext, path: string): Promise<string> {
  const cover = await context.services.photoResizer.resizePhoto(path, SMALL_COVER_LONG_SIDE);
  try {
    return await readDataUri(context, cover.path);
  } finally {
    await discardFiles(context, [cover.path]);
  }
}

/** Returns null for a missing or unreadable file, so that one photo cannot prevent an export. */
async function readThumbnail(
  context: OperationContext,
  photoId: string,
  isSmall: boolean,
): Promise<string | null> {
  const { fileSystem, logger } = context.services;
  const path = getThumbnailPath(fileSystem.dataDirectory, photoId);
  if (!(await fileSystem.exists(path))) return null;
  try {
    return await (isSmall ? readSmallDataUri(context, path) : readDataUri(context, path));
  } catch (error) {
    logger.logError(`Failed to read ${path}`, error);
    return null;
  }
}

/** Reads thumbnails as data URIs, because the iOS renderer cannot load files from the sandbox. */
export async function embedPhotos(
  context: OperationContext,
  photosPerItem: readonly Photo[][],
  task: TaskOptions,
): Promise<EmbeddedPhotos> {
  const allPhotos = photosPerItem.flat();
  const hasCoversOnly = allPhotos.length > MAX_PDF_PHOTO_COUNT;
  const photos = hasCoversOnly ? photosPerItem.flatMap(([cover]) => cover ?? []) : allPhotos;

  const dataUris = new Map<string, string | null>();
  for (const batch of splitIntoBatches(photos, PHOTO_BATCH_SIZE)) {
    await reportProgress(task, { completedCount: dataUris.size, totalCount: photos.length });
    for (const { id } of batch) {
      dataUris.set(id, await readThumbnail(context, id, hasCoversOnly));
    }
  }
  return { dataUris, hasCoversOnly };
}
