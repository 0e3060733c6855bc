import { buildFileName } from '../../../domain/fileName';
import { createId } from '../../../domain/id';
import type { OperationContext } from '../../operationContext';

/** Holds work in progress. Every launch empties it. */
export function getStagingRoot({ services }: OperationContext): string {
  return `${services.fileSystem.cacheDirectory}/staging`;
}

/** Holds shared files, which another app can still be reading after the share sheet closes. */
export function getExportRoot({ services }: OperationContext): string {
  return `${services.fileSystem.cacheDirectory}/exports`;
}

/** Returns a new, empty directory. The caller discards it. */
export async function createStagingDirectory(context: OperationContext): Promise<string> {
  const directory = `${getStagingRoot(context)}/${createId()}`;
  await context.services.fileSystem.createDirectory(directory);
  return directory;
}

/** Moves a finished file to where it can be shared, under a name made from the user's `title`. */
export async function moveToExports(
  context: OperationContext,
  sourcePath: string,
  title: string,
  extension: string,
): Promise<string> {
  const directory = `${getExportRoot(context)}/${createId()}`;
  const path = `${directory}/${buildFileName(title, extension)}`;
  await context.services.fileSystem.createDirectory(directory);
  await context.services.fileSystem.moveFile(sourcePath, path);
  return path;
}
