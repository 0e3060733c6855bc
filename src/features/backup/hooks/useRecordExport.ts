import { useTranslation } from 'react-i18next';

import { useDialog } from '../../../components/overlays/useDialog';
import type { ShareOutcome } from '../../../services/documents';
import { useSettings } from '../../../store/useSettings';
import { useUpdateSettingsMutation } from '../../settings/api';
import type { ExportedBackup } from '../operations/exportBackup';

/** Sets `lastFullExportAt` once a file has left the app, because until then it protects nothing. */
export function useRecordExport() {
  const { t } = useTranslation();
  const dialog = useDialog();
  const { lastFullExportAt } = useSettings();
  const [updateSettings] = useUpdateSettingsMutation();

  function confirmDelivery(): Promise<boolean> {
    return dialog.confirm({
      title: t('backup.export.delivery.title'),
      message: t('backup.export.delivery.message'),
      confirmLabel: t('backup.export.delivery.confirm'),
      cancelLabel: t('backup.export.delivery.deny'),
    });
  }

  return async ({ isFiltered, createdAt }: ExportedBackup, outcome: ShareOutcome) => {
    if (isFiltered || lastFullExportAt === createdAt || outcome === 'dismissed') return;
    if (outcome === 'delivered' || (await confirmDelivery())) {
      await updateSettings({ lastFullExportAt: createdAt }).unwrap();
    }
  };
}
