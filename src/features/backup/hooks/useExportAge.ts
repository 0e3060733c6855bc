import { useTranslation } from 'react-i18next';

import { countDaysBetween, toCalendarDay } from '../../../domain/calendarDay';
import { useSettings } from '../../../store/useSettings';
import { useToday } from '../../../store/useToday';

const MAX_RECENT_AGE_DAYS = 30;

/** Describes how long ago the last full export was made. */
export function useExportAge(): { description: string; isRecent: boolean } {
  const { t } = useTranslation();
  const { lastFullExportAt } = useSettings();
  const today = useToday();
  if (lastFullExportAt === null) {
    return { description: t('backup.status.never'), isRecent: false };
  }

  const count = countDaysBetween(toCalendarDay(lastFullExportAt), today);
  return {
    description: count > 0 ? t('backup.status.daysAgo', { count }) : t('backup.status.today'),
    isRecent: count <= MAX_RECENT_AGE_DAYS,
  };
}
