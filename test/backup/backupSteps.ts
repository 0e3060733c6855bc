import { readDefinitions } from '../../src/db/backup/exportRepository';
import { selectIds } from '../../src/db/database';
import { listItemRecords } from '../../src/db/items/readItems';
import { sql } from '../../src/db/sql';
import type { RestoreMode } from '../../src/domain/backup/restoreResult';
import { listPhotos } from '../../src/domain/fieldValue';
import type { ItemRecord } from '../../src/domain/item';
import { getPhotoPath, getThumbnailPath } from '../../src/domain/photo';
import type { TaskOptions } from '../../src/domain/progress';
import { applyBackup } from '../../src/features/backup/operations/applyBackup';
import { checkBackup } from '../../src/features/backup/operations/checkBackup';
import { deriveVerifiedKey } from '../../src/features/backup/operations/envelope';
import {
  exportBackup,
  type ExportRequest,
} from '../../src/features/backup/operations/exportBackup';
import { closeBackup, openBackup } from '../../src/features/backup/operations/openBackup';
import { stagePhotos } from '../../src/features/backup/operations/stagePhotos';
import type { OperationContext } from '../../src/features/operationContext';
import type { PickedDocument } from '../../src/services/documents';
import { insertItemRecords, writePhoto } from '../builders';
import { createTestContext, type TestContext } from '../createTestContext';
import { encodeJpeg } from '../fakes/jpeg';

interface RestoreOptions {
  mode?: RestoreMode;
  password?: string;
  /** The answer to the offer to restore without damaged photos. Declining rejects. */
  skipsDamagedPhotos?: boolean;
  task?: TaskOptions;
}

/** Restore rebuilds thumbnails, so a photo in a backup must decode. `comment` makes it unique. */
export function writeJpegPhoto(context: TestContext, comment = 'photo') {
  return writePhoto(context, encodeJpeg({ comment }));
}

/** Stores the records, and a distinct file for each of their photos. */
export async function insertItemsWithPhotos(context: TestContext, records: ItemRecord[]) {
  const { fileSystem } = context.services;
  for (const { id } of records.flatMap(record => listPhotos(record.values))) {
    fileSystem.addFile(getPhotoPath(fileSystem.dataDirectory, id), encodeJpeg({ comment: id }));
    fileSystem.addFile(getThumbnailPath(fileSystem.dataDirectory, id), encodeJpeg({ comment: id }));
  }
  await insertItemRecords(context, records);
}

export async function exportBytes(context: TestContext, request: Partial<ExportRequest> = {}) {
  const { file } = await exportBackup(context, { scope: { kind: 'all' }, ...request });
  return context.services.fileSystem.readFile(file.path);
}

/** Runs the operations of a restore in the order that its screen does. */
export async function restoreDocument(
  context: OperationContext,
  document: PickedDocument,
  { mode = 'merge', password = '', skipsDamagedPhotos = false, task }: RestoreOptions = {},
) {
  const { crypto } = context.services;
  const openedBackup = await openBackup(context, document);
  try {
    const { encryption } = openedBackup.manifest;
    const key = encryption ? await deriveVerifiedKey(crypto, password, encryption) : null;
    const backup = await checkBackup(context, { backup: openedBackup, key, task });
    const photos = await stagePhotos(context, { backup, task });
    if (photos.damagedIds.length > 0 && !skipsDamagedPhotos) {
      throw new Error(`Declined to skip ${photos.damagedIds.length} damaged photos`);
    }
    const result = await applyBackup(context, { backup, photos, mode, task });
    return { ...result, damagedPhotoIds: photos.damagedIds };
  } finally {
    await closeBackup(context, openedBackup);
  }
}

export function restoreBytes(context: TestContext, bytes: Uint8Array, options?: RestoreOptions) {
  const copyTo = (path: string) => context.services.fileSystem.writeBytes(path, bytes);
  return restoreDocument(context, { name: 'backup.ist', byteCount: bytes.length, copyTo }, options);
}

/** Returns a second device that holds the same data. */
export async function cloneDevice(context: TestContext): Promise<TestContext> {
  const clone = await createTestContext();
  await restoreBytes(clone, await exportBytes(context), { mode: 'replace' });
  return clone;
}

/** Returns every stored record, Trash included, and the photo files. Settings are left out. */
export async function readStoredData({ database, services: { fileSystem } }: TestContext) {
  const itemIds = await selectIds(database, sql`SELECT uuid FROM item ORDER BY title, uuid`);
  const photoPaths = fileSystem.listFiles(`${fileSystem.dataDirectory}/photos`);
  return {
    ...(await readDefinitions(database)),
    items: await listItemRecords(database, itemIds),
    photoFiles: Object.fromEntries(photoPaths.map(path => [path, fileSystem.readFile(path)])),
    thumbnailPaths: fileSystem.listFiles(`${fileSystem.dataDirectory}/thumbnails`),
  };
}

export function readSchema({ database }: TestContext) {
  return database.execute(sql`SELECT name, sql FROM sqlite_schema ORDER BY name`);
}

export function listStagingFiles({ services: { fileSystem } }: TestContext): string[] {
  return fileSystem.listFiles(`${fileSystem.cacheDirectory}/staging`);
}
