import { hasBinarySignature } from '../../../domain/csv/file/binaryFormats';
import { MAX_CSV_BYTE_COUNT, MAX_CSV_MEGABYTE_COUNT } from '../../../domain/csv/limits';
import { AppError } from '../../../domain/errors';
import type { PickedDocument } from '../../../services/documents';
import { discardFiles } from '../../files/operations/discardFiles';
import { runWithFreeSpace } from '../../files/operations/storage';
import { createStagingDirectory } from '../../files/operations/temporaryFiles';
import type { OperationContext } from '../../operationContext';

export interface CsvFile {
  name: string;
  /** Kept undecoded, because the user can choose another encoding. */
  bytes: Uint8Array;
}

function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_CSV_BYTE_COUNT) {
    throw new AppError('csvFileTooLarge', { max: MAX_CSV_MEGABYTE_COUNT });
  }
}

/** An import continues with `parseCsvFile`, `planImport` and `importCsv`. */
export async function readCsvFile(
  context: OperationContext,
  document: PickedDocument,
): Promise<CsvFile> {
  const { fileSystem } = context.services;
  const reportedByteCount = document.byteCount ?? 0;
  assertFileSize(reportedByteCount);
  const stagingDirectory = await runWithFreeSpace(context, 0, () =>
    createStagingDirectory(context),
  );
  try {
    const path = `${stagingDirectory}/import.csv`;
    await runWithFreeSpace(context, reportedByteCount, () => document.copyTo(path));
    const byteCount = await fileSystem.getFileSize(path);
    assertFileSize(byteCount);
    if (byteCount === 0) {
      throw new AppError('csvNoRows');
    }
    const bytes = await fileSystem.readBytes(path, 0, byteCount);
    if (hasBinarySignature(bytes)) {
      throw new AppError('csvNotText');
    }
    return { name: document.name, bytes };
  } finally {
    await discardFiles(context, [stagingDirectory]);
  }
}
