import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../../components/overlays/useSnackbar';
import { Banner } from '../../../components/primitives/Banner';
import { Button } from '../../../components/primitives/Button';
import { Inset } from '../../../components/primitives/Inset';
import { ScrollScreen } from '../../../components/screens/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { useFormatters } from '../../../i18n/useFormatters';
import { useServices } from '../../../services/ServicesContext';
import { tileColors } from '../../../theme/tokens';
import type { ExportedBackup } from '../operations/exportBackup';
import { BackupSummary } from './BackupSummary';
import { DoneHeader } from './DoneHeader';

export function ExportResult({ backup }: { backup: ExportedBackup }) {
  const { t } = useTranslation();
  const { formatByteCount } = useFormatters();
  const { documentPicker, shareSheet } = useServices();
  const showSnackbar = useSnackbar();

  async function handleSave() {
    if (await documentPicker.saveDocument(backup.file)) showSnackbar(t('backup.export.saved'));
  }

  return (
    <ScrollScreen>
      <DoneHeader title={t('backup.export.title')} />
      <EmptyState
        icon="check-bold"
        iconColor={tileColors.green}
        title={t('backup.export.readyTitle')}
        message={t('backup.export.readyMessage')}
      />
      <BackupSummary
        fileName={backup.fileName}
        detail={formatByteCount(backup.byteCount)}
        isEncrypted={backup.isEncrypted}
        counts={backup.counts}
      />
      {backup.missingPhotoCount > 0 && (
        <Banner
          tone="warning"
          message={t('backup.export.missingPhotos', { count: backup.missingPhotoCount })}
        />
      )}
      <Inset>
        <Button
          icon="export-variant"
          label={t('common.share')}
          onPress={() => shareSheet.shareFile(backup.file)}
        />
        <Button
          variant="secondary"
          icon="folder-download-outline"
          label={t('backup.export.saveToFiles')}
          onPress={handleSave}
        />
      </Inset>
    </ScrollScreen>
  );
}
