import type { OperationContext } from '../../operationContext';

/** Removes files that nothing refers to. Never rejects: the next launch removes what is left. */
export async function discardFiles(
  { services }: OperationContext,
  paths: readonly string[],
): Promise<void> {
  for (const path of paths) {
    try {
      await services.fileSystem.remove(path);
    } catch (error) {
      services.logger.logError(`Failed to remove ${path}`, error);
    }
  }
}
