import { listAllPhotoIds } from '../../../db/photoRepository';
import { MILLISECONDS_PER_DAY } from '../../../domain/calendarDay';
import { getPhotoDirectory, getPhotoFileName, getThumbnailDirectory } from '../../../domain/photo';
import type { FileSystem } from '../../../services/fileSystem';
import type { OperationContext } from '../../operationContext';
import { discardFiles } from './discardFiles';
import { getExportRoot, getStagingRoot } from './temporaryFiles';

async function listFiles(fileSystem: FileSystem, directory: string) {
  const entries = (await fileSystem.exists(directory))
    ? await fileSystem.listDirectory(directory)
    : [];
  return entries.map(entry => ({ ...entry, path: `${directory}/${entry.name}` }));
}

/**
 * Removes staging files, exports older than a day, and photo files without a row. Call it only at
 * launch: it lists every directory first, before a draft or a restore can have written to one.
 */
export async function cleanUpFiles(context: OperationContext): Promise<void> {
  const { fileSystem, clock } = context.services;
  const [stagingFiles, exportFiles, photoFiles, thumbnailFiles] = await Promise.all([
    listFiles(fileSystem, getStagingRoot(context)),
    listFiles(fileSystem, getExportRoot(context)),
    listFiles(fileSystem, getPhotoDirectory(fileSystem.dataDirectory)),
    listFiles(fileSystem, getThumbnailDirectory(fileSystem.dataDirectory)),
  ]);
  const storedNames = new Set((await listAllPhotoIds(context.database)).map(getPhotoFileName));
  const obsoleteFiles = [
    ...stagingFiles,
    ...exportFiles.filter(file => file.modifiedAt < clock.now() - MILLISECONDS_PER_DAY),
    ...[...photoFiles, ...thumbnailFiles].filter(file => !storedNames.has(file.name)),
  ];
  await discardFiles(
    context,
    obsoleteFiles.map(file => file.path),
  );
}
