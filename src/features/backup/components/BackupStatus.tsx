import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/states/EmptyState';
import { useFormatters } from '../../../i18n/useFormatters';
import { useSettings } from '../../../store/useSettings';
import { tileColors } from '../../../theme/tokens';
import { useExportAge } from '../hooks/useExportAge';

export function BackupStatus() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { lastFullExportAt } = useSettings();
  const { description, isRecent } = useExportAge();

  return (
    <EmptyState
      icon={isRecent ? 'shield-check' : 'shield-alert'}
      iconColor={isRecent ? tileColors.green : tileColors.orange}
      title={description}
      message={
        lastFullExportAt === null
          ? t('backup.status.neverMessage')
          : t('backup.status.exportedAt', { time: formatDateTime(lastFullExportAt) })
      }
    />
  );
}
