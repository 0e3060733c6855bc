import { listAllPhotoIds } from '../../../db/photoRepository';
import { getPhotoEntryName, PHOTO_DIRECTORY_NAME } from '../../../domain/backup/format/entryNames';
import { splitIntoBatches } from '../../../domain/collections';
import { hasErrorCode } from '../../../domain/errors';
import {
  getPhotoDirectory,
  getPhotoFileName,
  getPhotoPath,
  getThumbnailDirectory,
  getThumbnailPath,
  THUMBNAIL_LONG_SIDE,
} from '../../../domain/photo';
import { reportFileProgress, type TaskOptions } from '../../../domain/progress';
import { assertFreeSpace, runWithFreeSpace } from '../../files/operations/storage';
import type { OperationContext } from '../../operationContext';
import { writeResizedPhoto } from '../../photos/operations/photoFiles';
import { extractEntries } from './archiveReader';
import type { CheckedBackup } from './checkBackup';
import { moveEntryToFile } from './entryFiles';
import { getEnvelopeOverhead } from './envelope';
import { listFileSizes } from './listFileSizes';

/** Selecting entries by name takes quadratic time, so more are selected by their directory. */
const MAX_SELECTED_NAME_COUNT = 50;

interface StageRequest {
  backup: CheckedBackup;
  task?: TaskOptions;
}

export interface StagedPhotos {
  /** Has the layout of the data directory. */
  directory: string;
  /** The photos that have a file and a thumbnail in `directory`. */
  stagedIds: string[];
  /** The photos that neither the backup nor the device has a usable file for. */
  damagedIds: string[];
}

function getEntrySize(backup: CheckedBackup, photoId: string): number {
  return backup.archive.entrySizes.get(getPhotoEntryName(photoId)) ?? 0;
}

/** A file without a row counts as absent, because the cleanup at launch can still be removing it. */
async function loadStoredSizes(context: OperationContext) {
  const { dataDirectory } = context.services.fileSystem;
  const storedIds = new Set(await listAllPhotoIds(context.database));
  const createLookup = (sizes: Map<string, number>) => (photoId: string) =>
    storedIds.has(photoId) ? (sizes.get(getPhotoFileName(photoId)) ?? 0) : 0;
  return {
    getPhotoSize: createLookup(await listFileSizes(context, getPhotoDirectory(dataDirectory))),
    getThumbnailSize: createLookup(
      await listFileSizes(context, getThumbnailDirectory(dataDirectory)),
    ),
  };
}

/** Returns false if `step` rejects because of the backup's bytes. Any other failure is rethrown. */
async function isUndamaged(context: OperationContext, step: Promise<unknown>): Promise<boolean> {
  try {
    await step;
    return true;
  } catch (error) {
    if (!hasErrorCode(error, 'backupDamaged') && !hasErrorCode(error, 'photoUnreadable')) {
      throw error;
    }
    // The resizer fails in the same way on a full disk.
    await assertFreeSpace(context, 0);
    return false;
  }
}

/** Returns the extracted ids. One damaged entry fails its whole call, which is then split up. */
async function extractPhotos(
  context: OperationContext,
  { backup, task = {} }: StageRequest,
  photoIds: string[],
  entryDirectory: string,
): Promise<string[]> {
  const hasManyPhotos = photoIds.length > MAX_SELECTED_NAME_COUNT;
  const extraction = {
    archive: backup.archive,
    entryNames: photoIds.map(getPhotoEntryName),
    selectedNames: hasManyPhotos ? [PHOTO_DIRECTORY_NAME] : undefined,
  };
  if (await isUndamaged(context, extractEntries(context, extraction, entryDirectory, task))) {
    return photoIds;
  }
  if (photoIds.length === 1) {
    return [];
  }
  const extractedIds: string[] = [];
  for (const batch of splitIntoBatches(photoIds, hasManyPhotos ? MAX_SELECTED_NAME_COUNT : 1)) {
    extractedIds.push(...(await extractPhotos(context, { backup, task }, batch, entryDirectory)));
  }
  return extractedIds;
}

/** Returns the ids of the photos that were extracted, authenticated and decoded. */
async function writeStagedFiles(
  context: OperationContext,
  { backup, task = {} }: StageRequest,
  photoIds: string[],
  outputDirectory: string,
): Promise<string[]> {
  const directory = { path: `${outputDirectory}/entries`, key: backup.key };

  async function writePhotoFiles(photoId: string): Promise<void> {
    const entryName = getPhotoEntryName(photoId);
    const photoPath = getPhotoPath(outputDirectory, photoId);
    const thumbnailPath = getThumbnailPath(outputDirectory, photoId);
    await moveEntryToFile(context, { directory, entryName }, photoPath, task);
    await writeResizedPhoto(context, photoPath, thumbnailPath, THUMBNAIL_LONG_SIDE);
  }

  const extractedIds = await extractPhotos(context, { backup, task }, photoIds, directory.path);
  const stagedIds: string[] = [];
  for (const [index, photoId] of extractedIds.entries()) {
    if (await isUndamaged(context, writePhotoFiles(photoId))) {
      stagedIds.push(photoId);
    }
    reportFileProgress(task, { completedCount: index + 1, totalCount: extractedIds.length });
  }
  await context.services.fileSystem.remove(directory.path);
  return stagedIds;
}

/** Prepares the files of the backup's photos that the device lacks. It changes no stored data. */
export async function stagePhotos(
  context: OperationContext,
  request: StageRequest,
): Promise<StagedPhotos> {
  const { backup } = request;
  const { fileSystem } = context.services;
  const directory = `${backup.stagingDirectory}/staged`;
  const { getPhotoSize, getThumbnailSize } = await loadStoredSizes(context);
  // The bytes of a photo never change, so a stored file is complete unless it is shorter.
  const neededIds = backup.photoIds.filter(photoId => {
    const byteCount = getEntrySize(backup, photoId) - getEnvelopeOverhead(backup.key);
    return byteCount > 0 && (getPhotoSize(photoId) < byteCount || getThumbnailSize(photoId) === 0);
  });
  const neededByteCount = neededIds.reduce((sum, id) => sum + getEntrySize(backup, id), 0);

  // An earlier attempt can have been cancelled halfway.
  await fileSystem.remove(directory);
  const stagedIds = await runWithFreeSpace(context, neededByteCount, async () => {
    await fileSystem.createDirectory(getPhotoDirectory(directory));
    await fileSystem.createDirectory(getThumbnailDirectory(directory));
    return writeStagedFiles(context, request, neededIds, directory);
  });

  const stagedIdSet = new Set(stagedIds);
  const damagedIds = backup.photoIds.filter(id => !stagedIdSet.has(id) && getPhotoSize(id) === 0);
  return { directory, stagedIds, damagedIds };
}
