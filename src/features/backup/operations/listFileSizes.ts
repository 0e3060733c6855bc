import type { OperationContext } from '../../operationContext';

/** Returns sizes by file name, with one native call instead of one per file. */
export async function listFileSizes(
  { services: { fileSystem } }: OperationContext,
  directory: string,
): Promise<Map<string, number>> {
  const entries = (await fileSystem.exists(directory))
    ? await fileSystem.listDirectory(directory)
    : [];
  return new Map(entries.map(entry => [entry.name, entry.byteCount]));
}
