import {
  DATA_ENTRY_NAME,
  isUnsafeEntryName,
  PHOTO_DIRECTORY_NAME,
} from '../../../domain/backup/format/entryNames';
import {
  assertDataSize,
  assertEntryCount,
  assertPhotoSize,
} from '../../../domain/backup/format/limits';
import { AppError } from '../../../domain/errors';
import { type TaskOptions, throwIfCancelled } from '../../../domain/progress';
import type { ZipEntry } from '../../../services/zip';
import { assertFreeSpace } from '../../files/operations/storage';
import type { OperationContext } from '../../operationContext';
import { runZipCall } from './runZipCall';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

export interface Archive {
  path: string;
  /** The declared size of each file, by entry name. */
  entrySizes: ReadonlyMap<string, number>;
}

async function hasZipSignature({ services }: OperationContext, path: string): Promise<boolean> {
  if ((await services.fileSystem.getFileSize(path)) < ZIP_SIGNATURE.length) {
    return false;
  }
  const bytes = await services.fileSystem.readBytes(path, 0, ZIP_SIGNATURE.length);
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

async function listEntries(context: OperationContext, path: string): Promise<ZipEntry[]> {
  try {
    return await runZipCall(context, {}, zip => zip.listEntries(path));
  } catch (cause) {
    // The directory of a zip file is at its end, so a truncated file fails here too.
    const isZip = await hasZipSignature(context, path);
    throw new AppError(isZip ? 'backupDamaged' : 'backupNotRecognized', {}, { cause });
  }
}

/** Reads and checks the archive's directory, without extracting anything. */
export async function openArchive(context: OperationContext, path: string): Promise<Archive> {
  const entries = await listEntries(context, path);
  if (entries.some(entry => isUnsafeEntryName(entry.name))) {
    throw new AppError('backupUnsafeEntry');
  }
  const files = entries.filter(entry => !entry.isDirectory);
  assertEntryCount(files.length);
  const entrySizes = new Map(files.map(file => [file.name, file.byteCount]));
  if (entrySizes.size < files.length) {
    throw new AppError('backupDamaged', { duplicateEntryCount: files.length - entrySizes.size });
  }
  return { path, entrySizes };
}

export function assertEntrySizes({ entrySizes }: Archive): void {
  for (const [entryName, byteCount] of entrySizes) {
    if (entryName === DATA_ENTRY_NAME) {
      assertDataSize(byteCount);
    } else if (entryName.startsWith(`${PHOTO_DIRECTORY_NAME}/`)) {
      assertPhotoSize(byteCount);
    }
  }
}

interface Extraction {
  archive: Archive;
  entryNames: string[];
  /** The names to pass to the zip library, if a directory's name covers `entryNames`. */
  selectedNames?: string[];
}

/** Rejects with `backupDamaged` unless each entry is extracted with the size that it declares. */
export async function extractEntries(
  context: OperationContext,
  { archive, entryNames, selectedNames = entryNames }: Extraction,
  outputDirectory: string,
  task: TaskOptions,
): Promise<void> {
  const { fileSystem } = context.services;
  try {
    await runZipCall(context, task, zip =>
      zip.extractArchive(archive.path, outputDirectory, selectedNames),
    );
    // The native library skips missing entries and symbolic links without an error.
    for (const entryName of entryNames) {
      const byteCount = await fileSystem.getFileSize(`${outputDirectory}/${entryName}`);
      const declaredByteCount = archive.entrySizes.get(entryName);
      if (byteCount !== declaredByteCount) {
        throw new Error(`Entry ${entryName} has ${byteCount} bytes; expected ${declaredByteCount}`);
      }
    }
  } catch (cause) {
    throwIfCancelled(task);
    await assertFreeSpace(context, 0);
    throw new AppError('backupDamaged', {}, { cause });
  }
}
