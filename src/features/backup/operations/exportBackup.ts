import type { BackupScope } from '../../../domain/backup/backupScope';
import {
  MANIFEST_ENTRY_NAME,
  PHOTO_DIRECTORY_NAME,
} from '../../../domain/backup/format/entryNames';
import { serializeManifest } from '../../../domain/backup/format/manifest';
import { toCalendarDay } from '../../../domain/calendarDay';
import { reportProgress, type TaskOptions } from '../../../domain/progress';
import { createLocalization } from '../../../i18n/createLocalization';
import type { OutgoingFile } from '../../../services/documents';
import { discardFiles } from '../../files/operations/discardFiles';
import { runWithFreeSpace } from '../../files/operations/storage';
import { createStagingDirectory, moveToExports } from '../../files/operations/temporaryFiles';
import type { OperationContext } from '../../operationContext';
import { getSettings } from '../../settings/operations/getSettings';
import { createEncryption } from './envelope';
import { runZipCall } from './runZipCall';
import { type Snapshot, writeSnapshot } from './writeSnapshot';

/** With application/zip, Android's save dialog would append `.zip` to the name. */
const MIME_TYPE = 'application/octet-stream';

export interface ExportRequest {
  scope: BackupScope;
  /** Without one, the backup is not encrypted. */
  password?: string;
  task?: TaskOptions;
}

export interface ExportedBackup extends Snapshot {
  file: OutgoingFile;
  fileName: string;
  byteCount: number;
  createdAt: number;
  isEncrypted: boolean;
  isFiltered: boolean;
}

async function writeEntries(
  context: OperationContext,
  { scope, password, task = {} }: ExportRequest,
  directoryPath: string,
  createdAt: number,
): Promise<Snapshot> {
  const { crypto, fileSystem } = context.services;
  const protection = password ? await createEncryption(crypto, password) : null;
  const directory = { path: directoryPath, key: protection?.key ?? null };
  const isFiltered = scope.kind !== 'all';
  const header = { filtered: isFiltered, settings: isFiltered ? null : await getSettings(context) };

  await fileSystem.createDirectory(`${directoryPath}/${PHOTO_DIRECTORY_NAME}`);
  const snapshot = await context.database.runTransaction(transaction =>
    writeSnapshot(context, transaction, { scope, header, directory, task }),
  );
  const manifest = { createdAt, counts: snapshot.counts, encryption: protection?.encryption };
  await fileSystem.writeBytes(
    `${directoryPath}/${MANIFEST_ENTRY_NAME}`,
    new TextEncoder().encode(serializeManifest(manifest)),
  );
  return snapshot;
}

async function getFileTitle(context: OperationContext, scope: BackupScope, createdAt: number) {
  const localeInfo = context.services.deviceLocale.getLocaleInfo();
  const { t } = createLocalization(await getSettings(context), localeInfo);
  const day = toCalendarDay(createdAt);
  return t(scope.kind === 'all' ? 'backup.fileTitle' : 'backup.filteredFileTitle', { day });
}

/** Writes an `.ist` file that is ready to be shared. */
export async function exportBackup(
  context: OperationContext,
  request: ExportRequest,
): Promise<ExportedBackup> {
  const { scope, password, task = {} } = request;
  const { clock, fileSystem } = context.services;
  const createdAt = clock.now();
  const title = await getFileTitle(context, scope, createdAt);
  const stagingDirectory = await runWithFreeSpace(context, 0, () =>
    createStagingDirectory(context),
  );
  const entryDirectory = `${stagingDirectory}/entries`;
  const archivePath = `${stagingDirectory}/backup.zip`;

  try {
    return await runWithFreeSpace(context, 0, async () => {
      const snapshot = await writeEntries(context, request, entryDirectory, createdAt);
      // The zip library reports no usable progress, and a totalCount of 0 means indeterminate.
      await reportProgress(task, { completedCount: 0, totalCount: 0 });
      // Ciphertext is incompressible.
      const options = { isCompressed: !password };
      await runZipCall(context, task, zip =>
        zip.createArchive(entryDirectory, archivePath, options),
      );

      const byteCount = await fileSystem.getFileSize(archivePath);
      const path = await moveToExports(context, archivePath, title, 'ist');
      return {
        ...snapshot,
        file: { path, mimeType: MIME_TYPE },
        fileName: path.slice(path.lastIndexOf('/') + 1),
        byteCount,
        createdAt,
        isEncrypted: Boolean(password),
        isFiltered: scope.kind !== 'all',
      };
    });
  } finally {
    await discardFiles(context, [stagingDirectory]);
  }
}
