import { AppError } from '../../errors';

const MEBIBYTE = 1024 * 1024;

const MAX_DATA_GIBIBYTES = 1;
export const MAX_RECORD_MEBIBYTES = 16;
const MAX_PHOTO_MEBIBYTES = 32;
const MAX_ENTRY_COUNT = 500_000;

// Export and restore call the same assertions, so no exported file exceeds a limit of restore.

export function assertDataSize(byteCount: number): void {
  if (byteCount > MAX_DATA_GIBIBYTES * 1024 * MEBIBYTE) {
    throw new AppError('backupDataTooLarge', { max: MAX_DATA_GIBIBYTES });
  }
}

export function assertRecordSize(byteCount: number): void {
  if (byteCount > MAX_RECORD_MEBIBYTES * MEBIBYTE) {
    throw new AppError('backupRecordTooLarge', { max: MAX_RECORD_MEBIBYTES });
  }
}

export function assertPhotoSize(byteCount: number): void {
  if (byteCount > MAX_PHOTO_MEBIBYTES * MEBIBYTE) {
    throw new AppError('backupPhotoTooLarge', { max: MAX_PHOTO_MEBIBYTES });
  }
}

/** Directory entries are not counted, because only some zip libraries write them. */
export function assertEntryCount(fileCount: number): void {
  if (fileCount > MAX_ENTRY_COUNT) {
    throw new AppError('backupTooManyEntries', { max: MAX_ENTRY_COUNT });
  }
}
