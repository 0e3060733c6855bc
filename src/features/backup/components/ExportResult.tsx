import { useTranslation } from 'react-i18next';

import { FileActions } from '../../../components/files/FileActions';
import { Banner } from '../../../components/primitives/Banner';
import { DoneHeader } from '../../../components/screens/DoneHeader';
import { ScrollScreen } from '../../../components/screens/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { useFormatters } from '../../../i18n/useFormatters';
import { tileColors } from '../../../theme/tokens';
import { useRecordExport } from '../hooks/useRecordExport';
import type { ExportedBackup } from '../operations/exportBackup';
import { BackupSummary } from './BackupSummary';

export function ExportResult({ backup }: { backup: ExportedBackup }) {
  const { t } = useTranslation();
  const { formatByteCount } = useFormatters();
  const recordExport = useRecordExport();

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
      <FileActions
        file={backup.file}
        savedMessage={t('backup.export.saved')}
        onOutcome={outcome => recordExport(backup, outcome)}
      />
    </ScrollScreen>
  );
}
