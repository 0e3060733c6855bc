import { AppError } from '../../../domain/errors';
import {
  getPhotoDirectory,
  getPhotoPath,
  getThumbnailDirectory,
  getThumbnailPath,
} from '../../../domain/photo';
import { discardFiles } from '../../files/operations/discardFiles';
import { runWithFreeSpace } from '../../files/operations/storage';
import type { OperationContext } from '../../operationContext';

export async function createPhotoDirectories({ services }: OperationContext): Promise<void> {
  const { fileSystem } = services;
  await fileSystem.createDirectory(getPhotoDirectory(fileSystem.dataDirectory));
  await fileSystem.createDirectory(getThumbnailDirectory(fileSystem.dataDirectory));
}

/** Writes an upright JPEG without metadata to `destinationPath`, and returns its size in pixels. */
export async function writeResizedPhoto(
  context: OperationContext,
  sourcePath: string,
  destinationPath: string,
  maxLongSide: number,
): Promise<{ width: number; height: number }> {
  const { fileSystem, photoResizer } = context.services;
  const { path, width, height } = await photoResizer
    .resizePhoto(sourcePath, maxLongSide)
    .catch((cause: unknown) => {
      throw new AppError('photoUnreadable', {}, { cause });
    });
  try {
    await fileSystem.moveFile(path, destinationPath);
  } catch (error) {
    await discardFiles(context, [path]);
    throw error;
  }
  return { width, height };
}

/** Copies a photo and its thumbnail. After a failure, the caller discards the files of `copyId`. */
export async function copyPhotoFiles(
  context: OperationContext,
  sourceId: string,
  copyId: string,
): Promise<void> {
  const { fileSystem } = context.services;
  for (const getPath of [getPhotoPath, getThumbnailPath]) {
    const sourcePath = getPath(fileSystem.dataDirectory, sourceId);
    if (!(await fileSystem.exists(sourcePath))) {
      throw new AppError('photoUnreadable');
    }
    await runWithFreeSpace(context, await fileSystem.getFileSize(sourcePath), () =>
      fileSystem.copyFile(sourcePath, getPath(fileSystem.dataDirectory, copyId)),
    );
  }
}

/** Call it only for photos without a row: after their deletion commits, or if it never existed. */
export function discardPhotoFiles(
  context: OperationContext,
  photoIds: readonly string[],
): Promise<void> {
  const { dataDirectory } = context.services.fileSystem;
  return discardFiles(
    context,
    photoIds.flatMap(id => [getPhotoPath(dataDirectory, id), getThumbnailPath(dataDirectory, id)]),
  );
}
