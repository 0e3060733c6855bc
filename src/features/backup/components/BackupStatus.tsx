import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/states/EmptyState';
import { countDaysBetween, toCalendarDay } from '../../../domain/calendarDay';
import { useFormatters } from '../../../i18n/useFormatters';
import { useSettings } from '../../../store/useSettings';
import { useToday } from '../../../store/useToday';
import { tileColors } from '../../../theme/tokens';

const MAX_RECENT_AGE_DAYS = 30;

export function BackupStatus() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { lastFullExportAt } = useSettings();
  const today = useToday();

  if (lastFullExportAt === null) {
    return (
      <EmptyState
        icon="shield-alert"
        iconColor={tileColors.orange}
        title={t('backup.status.never')}
        message={t('backup.status.neverMessage')}
      />
    );
  }

  const ageDays = countDaysBetween(toCalendarDay(lastFullExportAt), today);
  const isRecent = ageDays <= MAX_RECENT_AGE_DAYS;
  return (
    <EmptyState
      icon={isRecent ? 'shield-check' : 'shield-alert'}
      iconColor={isRecent ? tileColors.green : tileColors.orange}
      title={
        ageDays > 0 ? t('backup.status.daysAgo', { count: ageDays }) : t('backup.status.today')
      }
      message={t('backup.status.exportedAt', { time: formatDateTime(lastFullExportAt) })}
    />
  );
}
