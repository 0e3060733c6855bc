import {
  listMatchingCategoryIds,
  listMatchingPhotoIds,
  readDefinitions,
  splitByHistorySize,
} from '../../../db/backup/exportRepository';
import type { Transaction } from '../../../db/database';
import { listItemRecords } from '../../../db/items/readItems';
import { ITEM_BATCH_SIZE } from '../../../db/items/writeItems';
import { listItemIds } from '../../../db/lists/itemListRepository';
import {
  type BackupScope,
  getScopeFilter,
  selectDefinitions,
} from '../../../domain/backup/backupScope';
import { getPhotoEntryName } from '../../../domain/backup/format/entryNames';
import type { BackupHeader } from '../../../domain/backup/format/headerRecord';
import {
  assertEntryCount,
  assertPhotoSize,
  MAX_RECORD_MEBIBYTES,
} from '../../../domain/backup/format/limits';
import type { BackupCounts } from '../../../domain/backup/format/manifest';
import { omitPhotos } from '../../../domain/backup/omitPhotos';
import { toCalendarDay } from '../../../domain/calendarDay';
import { type Category, getCategoryById } from '../../../domain/category';
import { splitIntoBatches } from '../../../domain/collections';
import { AppError, hasErrorCode } from '../../../domain/errors';
import { listPhotos } from '../../../domain/fieldValue';
import { getItemTitle, type ItemRecord } from '../../../domain/item';
import type { ItemSort } from '../../../domain/itemQuery';
import { getPhotoDirectory, getPhotoFileName, getPhotoPath } from '../../../domain/photo';
import { reportFileProgress, reportProgress, type TaskOptions } from '../../../domain/progress';
import { assertFreeSpace } from '../../files/operations/storage';
import type { OperationContext } from '../../operationContext';
import { type DataWriter, openDataWriter } from './dataWriter';
import { copyFileToEntry, type EntryDirectory } from './entryFiles';
import { type BackupKey, getEnvelopeOverhead } from './envelope';
import { listFileSizes } from './listFileSizes';

/** Lists break ties by insertion order, which restoring in this order reproduces. */
const EXPORT_SORT: ItemSort = { by: 'createdAt', direction: 'asc' };
/** `manifest.json` and `data.json`. */
const JSON_ENTRY_COUNT = 2;

interface SnapshotRequest {
  scope: BackupScope;
  header: BackupHeader;
  directory: EntryDirectory;
  task: TaskOptions;
}

export interface Snapshot {
  counts: BackupCounts;
  missingPhotoCount: number;
}

/** Checks the limits and the free space before any photo is copied. */
async function findMissingPhotoIds(
  context: OperationContext,
  photoIds: readonly string[],
  key: BackupKey,
): Promise<Set<string>> {
  const { dataDirectory } = context.services.fileSystem;
  const sizes = await listFileSizes(context, getPhotoDirectory(dataDirectory));
  const missingIds = new Set<string>();
  let totalByteCount = 0;
  for (const photoId of photoIds) {
    const byteCount = sizes.get(getPhotoFileName(photoId)) ?? 0;
    assertPhotoSize(byteCount + getEnvelopeOverhead(key));
    totalByteCount += byteCount;
    if (byteCount === 0) {
      missingIds.add(photoId);
    }
  }
  assertEntryCount(photoIds.length - missingIds.size + JSON_ENTRY_COUNT);
  // Each photo is written twice: to the entry directory, and to the archive.
  await assertFreeSpace(context, totalByteCount * 2);
  return missingIds;
}

/** Names the item in a failure, so that the user can correct it. */
function addItem(writer: DataWriter, item: ItemRecord, categories: readonly Category[]): void {
  try {
    writer.addRecord({ kind: 'item', content: item });
  } catch (cause) {
    const title = getItemTitle(getCategoryById(categories, item.categoryId), item);
    throw hasErrorCode(cause, 'backupRecordTooLarge')
      ? new AppError('backupItemTooLarge', { title, max: MAX_RECORD_MEBIBYTES }, { cause })
      : new AppError('backupItemInvalid', { title }, { cause });
  }
}

async function forEachItemBatch(
  transaction: Transaction,
  itemIds: readonly string[],
  handleBatch: (items: ItemRecord[]) => Promise<void>,
): Promise<void> {
  for (const idBatch of splitIntoBatches(itemIds, ITEM_BATCH_SIZE)) {
    for (const boundedIds of await splitByHistorySize(transaction, idBatch)) {
      await handleBatch(await listItemRecords(transaction, boundedIds));
    }
  }
}

/** Writes `data.json` and the photos. The transaction keeps rows and photo files from changing. */
export async function writeSnapshot(
  context: OperationContext,
  transaction: Transaction,
  { scope, header, directory, task }: SnapshotRequest,
): Promise<Snapshot> {
  const { clock, fileSystem } = context.services;
  const filter = getScopeFilter(scope, toCalendarDay(clock.now()));
  const itemIds = await listItemIds(transaction, { filter, sort: EXPORT_SORT });
  const photoIds = await listMatchingPhotoIds(transaction, filter);
  const missingPhotoIds = await findMissingPhotoIds(context, photoIds, directory.key);
  const { categories, tabs, statistics } = selectDefinitions(
    await readDefinitions(transaction),
    scope,
    await listMatchingCategoryIds(transaction, filter),
  );

  const writer = await openDataWriter(context, directory);
  writer.addRecord({ kind: 'header', content: header });
  categories.forEach(content => writer.addRecord({ kind: 'category', content }));
  tabs.forEach(content => writer.addRecord({ kind: 'savedTab', content }));
  statistics.forEach(content => writer.addRecord({ kind: 'customStat', content }));

  let completedCount = 0;
  const totalCount = itemIds.length;
  await forEachItemBatch(transaction, itemIds, async items => {
    for (const item of items) {
      const values = omitPhotos(item.values, photoId => missingPhotoIds.has(photoId));
      addItem(writer, { ...item, values }, categories);
      for (const { id } of listPhotos(values)) {
        const photoPath = getPhotoPath(fileSystem.dataDirectory, id);
        await copyFileToEntry(context, photoPath, directory, getPhotoEntryName(id));
        reportFileProgress(task, { completedCount, totalCount });
      }
      completedCount += 1;
    }
    await writer.flushRecords();
    await reportProgress(task, { completedCount, totalCount });
  });
  return { counts: await writer.closeData(), missingPhotoCount: missingPhotoIds.size };
}
