import type { TFunction } from 'i18next';

export function formatAlertOffset(t: TFunction, offsetDays: number): string {
  return offsetDays === 0
    ? t('fields.alert.onTheDay')
    : t('fields.alert.daysBefore', { days: offsetDays, count: offsetDays });
}
