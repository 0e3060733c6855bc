import { decodeCheckedItems, decodeRecord } from '../../../domain/backup/format/dataRecord';
import { DATA_ENTRY_NAME } from '../../../domain/backup/format/entryNames';
import type { BackupCounts } from '../../../domain/backup/format/manifest';
import {
  type BackupContents,
  createRecordValidator,
} from '../../../domain/backup/format/recordValidator';
import { AppError } from '../../../domain/errors';
import type { ItemRecord } from '../../../domain/item';
import { reportProgress, type TaskOptions } from '../../../domain/progress';
import { runWithFreeSpace } from '../../files/operations/storage';
import type { OperationContext } from '../../operationContext';
import { extractEntries } from './archiveReader';
import { moveEntryToFile } from './entryFiles';
import type { BackupKey } from './envelope';
import type { OpenedBackup } from './openBackup';
import { readDataRecords } from './readDataRecords';

/** The items of a file up to this size stay in memory, so that a restore decodes them only once. */
const MAX_RETAINED_BYTE_COUNT = 16 * 1024 * 1024;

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
  /** Null for a large file, whose items must be read from `dataPath` again. */
  itemBatches: ItemRecord[][] | null;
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
  const itemBatches: ItemRecord[][] | null = dataByteCount <= MAX_RETAINED_BYTE_COUNT ? [] : null;
  let completedCount = 0;
  await readDataRecords(context, dataPath, elements => {
    const records = elements.map(decodeRecord);
    records.forEach(validator.addRecord);
    const items = records.filter(record => record.kind === 'item').map(record => record.content);
    itemBatches?.push(items);
    completedCount += items.length;
    return reportProgress(task, { completedCount, totalCount: manifest.counts.items });
  });
  const contents = validator.getContents();
  assertSameCounts(contents.counts, manifest.counts);
  return { ...backup, ...contents, key, dataPath, dataByteCount, itemBatches };
}

export async function forEachCheckedBatch(
  context: OperationContext,
  { dataPath, itemBatches }: CheckedBackup,
  handleBatch: (items: ItemRecord[]) => Promise<void>,
): Promise<void> {
  if (!itemBatches) {
    return readDataRecords(context, dataPath, elements =>
      handleBatch(decodeCheckedItems(elements)),
    );
  }
  for (const items of itemBatches) {
    await handleBatch(items);
  }
}
