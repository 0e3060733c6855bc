import { decodeRecord } from '../../../domain/backup/format/dataRecord';
import { DATA_ENTRY_NAME } from '../../../domain/backup/format/entryNames';
import type { BackupCounts } from '../../../domain/backup/format/manifest';
import {
  type BackupContents,
  createRecordValidator,
} from '../../../domain/backup/format/recordValidator';
import { AppError } from '../../../domain/errors';
import { reportProgress, type TaskOptions } from '../../../domain/progress';
import { runWithFreeSpace } from '../../files/operations/storage';
import type { OperationContext } from '../../operationContext';
import { extractEntries } from './archiveReader';
import { moveEntryToFile } from './entryFiles';
import type { BackupKey } from './envelope';
import type { OpenedBackup } from './openBackup';
import { readDataRecords } from './readDataRecords';

interface CheckRequest {
  backup: OpenedBackup;
  key: BackupKey;
  task?: TaskOptions;
}

export interface CheckedBackup extends OpenedBackup, BackupContents {
  key: BackupKey;
  /** The authenticated plaintext of `data.json`. */
  dataPath: string;
  dataByteCount: number;
}

function assertSameCounts(actual: BackupCounts, declared: BackupCounts): void {
  if (
    actual.categories !== declared.categories ||
    actual.items !== declared.items ||
    actual.photos !== declared.photos
  ) {
    throw new AppError('backupDamaged', { ...actual });
  }
}

/** Extracts `data.json` and validates every record and reference in it. */
export async function checkBackup(
  context: OperationContext,
  { backup, key, task = {} }: CheckRequest,
): Promise<CheckedBackup> {
  const { archive, manifest, stagingDirectory } = backup;
  const directory = { path: stagingDirectory, key };
  const dataPath = `${stagingDirectory}/plaintext.json`;
  const dataByteCount = archive.entrySizes.get(DATA_ENTRY_NAME) ?? 0;
  await runWithFreeSpace(context, key ? dataByteCount * 2 : dataByteCount, async () => {
    await extractEntries(context, { archive, entryNames: [DATA_ENTRY_NAME] }, directory.path, task);
    await moveEntryToFile(context, { directory, entryName: DATA_ENTRY_NAME }, dataPath, task);
  });

  const validator = createRecordValidator();
  let completedCount = 0;
  await readDataRecords(context, dataPath, elements => {
    const records = elements.map(decodeRecord);
    records.forEach(validator.addRecord);
    completedCount += records.filter(record => record.kind === 'item').length;
    return reportProgress(task, { completedCount, totalCount: manifest.counts.items });
  });
  const contents = validator.getContents();
  assertSameCounts(contents.counts, manifest.counts);
  return { ...backup, ...contents, key, dataPath, dataByteCount };
}
