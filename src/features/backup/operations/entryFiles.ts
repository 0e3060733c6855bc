import { AppError } from '../../../domain/errors';
import { type TaskOptions, throwIfCancelled } from '../../../domain/progress';
import type { OperationContext } from '../../operationContext';
import {
  type BackupKey,
  createEnvelopeDecipher,
  finishDecryption,
  NONCE_BYTE_COUNT,
  startEnvelope,
  TAG_BYTE_COUNT,
} from './envelope';
import { readFileChunks } from './readFileChunks';

/** A directory that holds an archive's entries as files: before zipping, or after extraction. */
export interface EntryDirectory {
  path: string;
  key: BackupKey;
}

export interface EntryWriter {
  appendBytes(plaintext: Uint8Array): Promise<void>;
  closeEntry(): Promise<void>;
}

export async function openEntryWriter(
  { services: { crypto, fileSystem } }: OperationContext,
  directory: EntryDirectory,
  entryName: string,
): Promise<EntryWriter> {
  const path = `${directory.path}/${entryName}`;
  const envelope = directory.key && startEnvelope(crypto, directory.key, entryName);
  if (envelope) {
    await fileSystem.writeBytes(path, envelope.nonce);
  }
  return {
    appendBytes: bytes => fileSystem.appendBytes(path, envelope?.encryptChunk(bytes) ?? bytes),
    async closeEntry() {
      if (envelope) {
        await fileSystem.appendBytes(path, envelope.finishEnvelope());
      }
    },
  };
}

export async function copyFileToEntry(
  context: OperationContext,
  sourcePath: string,
  directory: EntryDirectory,
  entryName: string,
): Promise<void> {
  if (!directory.key) {
    return context.services.fileSystem.copyFile(sourcePath, `${directory.path}/${entryName}`);
  }
  const writer = await openEntryWriter(context, directory, entryName);
  await readFileChunks(context, { path: sourcePath }, writer.appendBytes);
  await writer.closeEntry();
}

/**
 * Moves an extracted entry to `destinationPath` as plaintext. After a rejection with
 * `backupDamaged`, that file holds unauthenticated bytes and must not be read.
 */
export async function moveEntryToFile(
  context: OperationContext,
  { directory, entryName }: { directory: EntryDirectory; entryName: string },
  destinationPath: string,
  task: TaskOptions,
): Promise<void> {
  const { crypto, fileSystem } = context.services;
  const path = `${directory.path}/${entryName}`;
  if (!directory.key) {
    return fileSystem.moveFile(path, destinationPath);
  }

  const tagPosition = (await fileSystem.getFileSize(path)) - TAG_BYTE_COUNT;
  if (tagPosition <= NONCE_BYTE_COUNT) {
    throw new AppError('backupDamaged', { entryName });
  }
  const decipher = createEnvelopeDecipher(crypto, directory.key, {
    name: entryName,
    nonce: await fileSystem.readBytes(path, 0, NONCE_BYTE_COUNT),
    tag: await fileSystem.readBytes(path, tagPosition, TAG_BYTE_COUNT),
  });
  await readFileChunks(context, { path, start: NONCE_BYTE_COUNT, end: tagPosition }, chunk => {
    throwIfCancelled(task);
    return fileSystem.appendBytes(destinationPath, decipher.update(chunk));
  });
  await fileSystem.appendBytes(destinationPath, finishDecryption(decipher, 'backupDamaged'));
  await fileSystem.remove(path);
}
