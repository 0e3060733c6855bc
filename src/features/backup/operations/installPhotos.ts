import { getPhotoPath, getThumbnailPath } from '../../../domain/photo';
import type { OperationContext } from '../../operationContext';
import { createPhotoDirectories } from '../../photos/operations/photoFiles';
import type { StagedPhotos } from './stagePhotos';

interface FileMove {
  sourcePath: string;
  destinationPath: string;
}

/** Never rejects. A file that stays behind has no row, so the next launch removes it. */
async function revertMoves({ services }: OperationContext, moves: FileMove[]): Promise<void> {
  for (const { sourcePath, destinationPath } of moves.toReversed()) {
    try {
      await services.fileSystem.moveFile(destinationPath, sourcePath);
    } catch (error) {
      services.logger.logError(`Failed to move ${destinationPath} back to ${sourcePath}`, error);
    }
  }
}

/**
 * Moves the staged files into the data directory and then runs `commitRows`, so that no committed
 * row lacks its file. If either rejects, the moves are reverted. A stored file is replaced only if
 * it is shorter than the staged one, so a crash in between loses no complete photo.
 */
export async function runWithInstalledPhotos<Result>(
  context: OperationContext,
  { directory, stagedIds }: StagedPhotos,
  commitRows: () => Promise<Result>,
): Promise<Result> {
  const { fileSystem } = context.services;
  const moves: FileMove[] = [];

  async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    await fileSystem.moveFile(sourcePath, destinationPath);
    moves.push({ sourcePath, destinationPath });
  }

  async function installFile(stagedPath: string, storedPath: string): Promise<void> {
    if (await fileSystem.exists(storedPath)) {
      const storedByteCount = await fileSystem.getFileSize(storedPath);
      if (storedByteCount >= (await fileSystem.getFileSize(stagedPath))) {
        return;
      }
      await moveFile(storedPath, `${stagedPath}.replaced`);
    }
    await moveFile(stagedPath, storedPath);
  }

  try {
    await createPhotoDirectories(context);
    for (const photoId of stagedIds) {
      for (const getPath of [getPhotoPath, getThumbnailPath]) {
        await installFile(getPath(directory, photoId), getPath(fileSystem.dataDirectory, photoId));
      }
    }
    return await commitRows();
  } catch (error) {
    await revertMoves(context, moves);
    throw error;
  }
}
