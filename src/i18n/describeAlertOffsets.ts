import type { TFunction } from 'i18next';

/** Returns phrases such as "On the day" and "7, 30 days before". */
export function describeAlertOffsets(t: TFunction, offsetsDays: readonly number[]): string[] {
  const parts = offsetsDays.includes(0) ? [t('fields.alert.onTheDay')] : [];
  const positiveOffsets = offsetsDays.filter(days => days > 0);
  if (positiveOffsets.length > 0) {
    const count = Math.max(...positiveOffsets);
    parts.push(t('fields.alert.daysBefore', { days: positiveOffsets.join(', '), count }));
  }
  return parts;
}
