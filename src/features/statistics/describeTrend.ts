import type { TFunction } from 'i18next';

import type { Trend } from '../../domain/statistics/report';

/** Names the source of the values, and explains figures that can lie outside a line of averages. */
export function describeTrend({ source, hasAverages }: Trend, t: TFunction): string {
  const sourceText = t(`statistics.trend.sources.${source}`);
  return hasAverages ? `${sourceText} ${t('statistics.trend.averages')}` : sourceText;
}
