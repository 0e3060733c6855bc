import { MANIFEST_ENTRY_NAME } from '../../../domain/backup/format/entryNames';
import { type Manifest, parseManifest } from '../../../domain/backup/format/manifest';
import { AppError } from '../../../domain/errors';
import type { PickedDocument } from '../../../services/documents';
import { discardFiles } from '../../files/operations/discardFiles';
import { runWithFreeSpace } from '../../files/operations/storage';
import { createStagingDirectory } from '../../files/operations/temporaryFiles';
import type { OperationContext } from '../../operationContext';
import { type Archive, assertEntrySizes, extractEntries, openArchive } from './archiveReader';

const MAX_MANIFEST_BYTE_COUNT = 64 * 1024;

export interface OpenedBackup {
  fileName: string;
  /** Holds the archive and everything extracted from it, until `closeBackup`. */
  stagingDirectory: string;
  archive: Archive;
  manifest: Manifest;
}

async function readManifest(
  context: OperationContext,
  archive: Archive,
  outputDirectory: string,
): Promise<Manifest> {
  const byteCount = archive.entrySizes.get(MANIFEST_ENTRY_NAME) ?? 0;
  if (byteCount <= 0 || byteCount > MAX_MANIFEST_BYTE_COUNT) {
    throw new AppError('backupNotRecognized');
  }
  const entryNames = [MANIFEST_ENTRY_NAME];
  await extractEntries(context, { archive, entryNames }, outputDirectory, {});
  const path = `${outputDirectory}/${MANIFEST_ENTRY_NAME}`;
  const bytes = await context.services.fileSystem.readBytes(path, 0, byteCount);
  return parseManifest(new TextDecoder().decode(bytes));
}

/**
 * Copies a picked file and reads its manifest. A restore continues with `deriveVerifiedKey` if the
 * file is encrypted, then `checkBackup`, `stagePhotos`, `applyBackup` and `closeBackup`.
 */
export async function openBackup(
  context: OperationContext,
  document: PickedDocument,
): Promise<OpenedBackup> {
  const stagingDirectory = await runWithFreeSpace(context, 0, () =>
    createStagingDirectory(context),
  );
  try {
    const archivePath = `${stagingDirectory}/backup.zip`;
    await runWithFreeSpace(context, document.byteCount ?? 0, () => document.copyTo(archivePath));
    const archive = await openArchive(context, archivePath);
    const manifest = await readManifest(context, archive, stagingDirectory);
    // After the manifest, because a newer format can have other limits.
    assertEntrySizes(archive);
    return { fileName: document.name, stagingDirectory, archive, manifest };
  } catch (error) {
    await discardFiles(context, [stagingDirectory]);
    throw error;
  }
}

/** Removes the copy of the file and everything that was decrypted from it. Never rejects. */
export function closeBackup(context: OperationContext, backup: OpenedBackup): Promise<void> {
  return discardFiles(context, [backup.stagingDirectory]);
}
