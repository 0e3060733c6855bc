import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTask } from '../../../components/overlays/useTask';
import { Header } from '../../../components/screens/Header';
import { ScrollScreen } from '../../../components/screens/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { useCategories } from '../../../store/useCategories';
import { useExportBackupMutation } from '../api';
import { ExportForm } from '../components/ExportForm';
import { ExportResult } from '../components/ExportResult';
import { useRecordExport } from '../hooks/useRecordExport';
import type { ExportedBackup, ExportRequest } from '../operations/exportBackup';

export function BackupExportScreen({ navigation }: ScreenProps<'BackupExport'>) {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const categories = useCategories();
  const runTask = useTask();
  const [exportBackup] = useExportBackupMutation();
  const recordExport = useRecordExport();
  const [exportedBackup, setExportedBackup] = useState<ExportedBackup>();

  async function handleExport(request: ExportRequest) {
    const backup = await runTask(
      { label: t('backup.export.progress'), isCancellable: true },
      task => exportBackup({ ...request, task }).unwrap(),
    );
    setExportedBackup(backup);
    await recordExport(backup, await shareSheet.shareFile(backup.file));
  }

  if (categories.length === 0) {
    return (
      <ScrollScreen>
        <Header title={t('backup.export.title')} />
        <EmptyState
          icon="archive-outline"
          title={t('backup.export.emptyTitle')}
          message={t('backup.export.emptyMessage')}
          action={{
            label: t('backup.export.createCategory'),
            onPress: () => navigation.replace('CategoryEditor'),
          }}
        />
      </ScrollScreen>
    );
  }
  return exportedBackup ? (
    <ExportResult backup={exportedBackup} />
  ) : (
    <ExportForm onExport={handleExport} />
  );
}
