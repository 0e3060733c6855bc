import type { OperationContext } from '../../operationContext';

/** Also bounds a batch of restored items, and so the time between two progress reports. */
const CHUNK_BYTE_COUNT = 512 * 1024;

export interface FileRange {
  path: string;
  start?: number;
  /** Exclusive. Defaults to the size of the file. */
  end?: number;
}

export async function readFileChunks(
  { services: { fileSystem } }: OperationContext,
  { path, start = 0, end }: FileRange,
  handleChunk: (chunk: Uint8Array) => Promise<void>,
): Promise<void> {
  const endPosition = end ?? (await fileSystem.getFileSize(path));
  for (let position = start; position < endPosition; position += CHUNK_BYTE_COUNT) {
    const length = Math.min(CHUNK_BYTE_COUNT, endPosition - position);
    await handleChunk(await fileSystem.readBytes(path, position, length));
  }
}
