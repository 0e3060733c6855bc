import { useTranslation } from 'react-i18next';

import { useDialog } from '../../../components/overlays/useDialog';
import { useTask } from '../../../components/overlays/useTask';
import type { RestoreMode, RestoreResult } from '../../../domain/backup/restoreResult';
import { useNotificationPermission } from '../../../store/useNotificationPermission';
import { useOperationContext } from '../../../store/useOperationContext';
import { useApplyBackupMutation } from '../api';
import type { CheckedBackup } from '../operations/checkBackup';
import { stagePhotos } from '../operations/stagePhotos';

export interface CompletedRestore extends RestoreResult {
  skippedPhotoCount: number;
}

/** The returned function resolves with null if the user declines to skip damaged photos. */
export function useRestoreBackup() {
  const { t } = useTranslation();
  const context = useOperationContext();
  const dialog = useDialog();
  const runTask = useTask();
  const [applyBackup] = useApplyBackupMutation();
  const { requestPermission } = useNotificationPermission();

  function confirmSkippedPhotos(count: number): Promise<boolean> {
    return dialog.confirm({
      title: t('backup.restore.damagedTitle', { count }),
      message: t('backup.restore.damagedMessage', { count }),
      confirmLabel: t('backup.restore.skipDamaged', { count }),
    });
  }

  return async (backup: CheckedBackup, mode: RestoreMode): Promise<CompletedRestore | null> => {
    const photos = await runTask(
      { label: t('backup.restore.preparingPhotos'), isCancellable: true },
      task => stagePhotos(context, { backup, task }),
    );
    const skippedPhotoCount = photos.damagedIds.length;
    if (skippedPhotoCount > 0 && !(await confirmSkippedPhotos(skippedPhotoCount))) return null;

    const result = await runTask(
      { label: t('backup.restore.restoring'), isCancellable: true },
      task => applyBackup({ backup, photos, mode, task }).unwrap(),
    );
    // On a new phone no alert has been set yet, so nothing else would ask.
    if (result.hasAlerts) void requestPermission();
    return { ...result, skippedPhotoCount };
  };
}
