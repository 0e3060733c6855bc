import { createArrayDecoder } from '../../../domain/backup/format/jsonLines';
import type { OperationContext } from '../../operationContext';
import { readFileChunks } from './readFileChunks';

/** Reads the plaintext of `data.json`, holding one chunk's records in memory at a time. */
export async function readDataRecords(
  context: OperationContext,
  path: string,
  handleBatch: (elements: unknown[]) => Promise<void>,
): Promise<void> {
  const decoder = createArrayDecoder();
  await readFileChunks(context, { path }, chunk => handleBatch(decoder.decodeChunk(chunk)));
  decoder.assertComplete();
}
