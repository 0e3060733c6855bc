import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from '../../../components/overlays/useDialog';
import { Banner } from '../../../components/primitives/Banner';
import { Button } from '../../../components/primitives/Button';
import { Inset } from '../../../components/primitives/Inset';
import { TextButton } from '../../../components/primitives/TextButton';
import { ScrollScreen } from '../../../components/screens/Screen';
import type { StoredCounts } from '../../../db/backup/restoreRepository';
import type { RestoreMode } from '../../../domain/backup/restoreResult';
import { useFormatters } from '../../../i18n/useFormatters';
import { formatRecordCounts } from '../formatRecordCounts';
import type { CheckedBackup } from '../operations/checkBackup';
import { BackupSummary } from './BackupSummary';
import { RestoreModeGroup } from './RestoreModeGroup';

interface RestoreReviewProps {
  backup: CheckedBackup;
  storedCounts: StoredCounts;
  onRestore: (mode: RestoreMode) => Promise<void>;
  onPickAnother: () => void;
}

export function RestoreReview({
  backup,
  storedCounts,
  onRestore,
  onPickAnother,
}: RestoreReviewProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const dialog = useDialog();
  const [mode, setMode] = useState<RestoreMode>('merge');
  const hasStoredData = Object.values(storedCounts).some(count => count > 0);

  function confirmReplace(): Promise<boolean> {
    const { trashedItems } = storedCounts;
    const paragraphs = [
      t('backup.restore.replaceMessage', { contents: formatRecordCounts(t, storedCounts) }),
      trashedItems > 0 && t('backup.restore.replaceTrash', { count: trashedItems }),
      backup.header.filtered && t('backup.restore.filteredMessage'),
    ];
    return dialog.confirm({
      title: t('backup.restore.replaceTitle'),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('backup.restore.replace'),
      isDestructive: true,
    });
  }

  async function handleRestore() {
    // A new install has nothing to lose, and replacing also restores the settings.
    if (!hasStoredData) {
      await onRestore('replace');
    } else if (mode === 'merge' || (await confirmReplace())) {
      await onRestore(mode);
    }
  }

  return (
    <ScrollScreen>
      <BackupSummary
        fileName={backup.fileName}
        detail={formatDateTime(backup.manifest.createdAt)}
        isEncrypted={backup.key !== null}
        counts={backup.counts}
      />
      {backup.header.filtered && (
        <Banner
          icon="filter-variant"
          title={t('backup.restore.filteredTitle')}
          message={t('backup.restore.filteredMessage')}
        />
      )}
      {hasStoredData && <RestoreModeGroup mode={mode} onChange={setMode} />}
      <Inset>
        <Button
          variant={mode === 'replace' ? 'destructive' : 'primary'}
          label={t(hasStoredData ? `backup.restore.${mode}Action` : 'backup.restore.restoreAction')}
          onPress={handleRestore}
        />
        <TextButton label={t('common.chooseAnotherFile')} onPress={onPickAnother} />
      </Inset>
    </ScrollScreen>
  );
}
