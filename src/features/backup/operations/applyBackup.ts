import {
  countStoredRecords,
  deleteAllRecords,
  runWithoutIndexes,
} from '../../../db/backup/restoreRepository';
import type { Transaction } from '../../../db/database';
import { listAllPhotoIds } from '../../../db/photoRepository';
import { writeSettings } from '../../../db/settingsRepository';
import { omitPhotos } from '../../../domain/backup/omitPhotos';
import {
  addCount,
  type RestoreMode,
  type RestoreResult,
} from '../../../domain/backup/restoreResult';
import type { ItemRecord } from '../../../domain/item';
import { reportProgress, type TaskOptions } from '../../../domain/progress';
import type { Settings } from '../../../domain/settings';
import { runWithFreeSpace } from '../../files/operations/storage';
import type { OperationContext } from '../../operationContext';
import { discardPhotoFiles } from '../../photos/operations/photoFiles';
import { cacheSettings } from '../../settings/operations/cacheSettings';
import { type CheckedBackup, forEachCheckedBatch } from './checkBackup';
import { runWithInstalledPhotos } from './installPhotos';
import { openMergeWriter } from './mergeWriter';
import type { StagedPhotos } from './stagePhotos';

interface ApplyRequest {
  backup: CheckedBackup;
  /** The items are restored without the photos in `damagedIds`. */
  photos: StagedPhotos;
  mode: RestoreMode;
  task?: TaskOptions;
}

/** After Replace all the data equals the file, which is therefore the last full export. */
function getRestoredSettings({ backup, mode }: ApplyRequest, now: number): Settings | null {
  const { settings } = backup.header;
  const lastFullExportAt = Math.min(backup.manifest.createdAt, now);
  return mode === 'replace' && settings ? { ...settings, lastFullExportAt } : null;
}

async function mergeRecords(
  context: OperationContext,
  transaction: Transaction,
  { backup, photos, task = {} }: ApplyRequest,
): Promise<RestoreResult> {
  const now = context.services.clock.now();
  const damagedIds = new Set(photos.damagedIds);
  const omitDamagedPhotos = (item: ItemRecord) => ({
    ...item,
    values: omitPhotos(item.values, photoId => damagedIds.has(photoId)),
  });
  const writer = await openMergeWriter(transaction, backup.definitions, now);
  let completedCount = 0;
  await forEachCheckedBatch(context, backup, async items => {
    await writer.mergeItems(damagedIds.size > 0 ? items.map(omitDamagedPhotos) : items);
    completedCount += items.length;
    await reportProgress(task, { completedCount, totalCount: backup.counts.items });
  });
  return writer.finishMerge();
}

async function writeRecords(
  context: OperationContext,
  transaction: Transaction,
  request: ApplyRequest,
): Promise<RestoreResult> {
  if (request.mode === 'merge' && (await countStoredRecords(transaction)).items > 0) {
    return mergeRecords(context, transaction, request);
  }
  return runWithoutIndexes(transaction, async () => {
    if (request.mode === 'replace') {
      await deleteAllRecords(transaction);
    }
    return mergeRecords(context, transaction, request);
  });
}

/** The only step of a restore that changes stored data. It commits once, or changes nothing. */
export async function applyBackup(
  context: OperationContext,
  request: ApplyRequest,
): Promise<RestoreResult> {
  const { backup, photos, mode } = request;
  const settings = getRestoredSettings(request, context.services.clock.now());

  async function writeRows(transaction: Transaction) {
    const previousPhotoIds = await listAllPhotoIds(transaction);
    if (settings) {
      await writeSettings(transaction, settings);
    }
    const result = await writeRecords(context, transaction, request);
    if (mode === 'merge') {
      const stagedIds = new Set(photos.stagedIds);
      const repairedIds = previousPhotoIds.filter(id => stagedIds.has(id));
      addCount(result.counts.updated, 'photos', repairedIds.length);
    }
    const photoIds = new Set(await listAllPhotoIds(transaction));
    return { result, removedPhotoIds: previousPhotoIds.filter(id => !photoIds.has(id)) };
  }

  const { result, removedPhotoIds } = await runWithFreeSpace(context, backup.dataByteCount, () =>
    runWithInstalledPhotos(context, photos, () => context.database.runTransaction(writeRows)),
  );
  await discardPhotoFiles(context, removedPhotoIds);
  if (settings) {
    await cacheSettings(context, settings);
  }
  return result;
}
