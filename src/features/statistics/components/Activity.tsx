import { useTranslation } from 'react-i18next';

import { Chart } from '../../../components/charts/Chart';
import { formatMeasure } from '../../../components/charts/seriesLabels';
import { Group } from '../../../components/lists/Group';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import { CountTile } from '../../../components/primitives/CountTile';
import { InsetRow } from '../../../components/primitives/Inset';
import type { StatisticsOverview } from '../../../domain/statistics/report';
import { useFormatters } from '../../../i18n/useFormatters';
import { tileColors } from '../../../theme/tokens';
import { ChartBlock } from './ChartBlock';
import { Figure } from './Figure';

const CHART_HEIGHT = 120;

const COUNTERS = [
  {
    key: 'itemsAdded',
    labelKey: 'statistics.itemsAdded',
    icon: 'archive-plus',
    color: tileColors.indigo,
  },
  { key: 'entries', labelKey: 'statistics.repeatEntries', icon: 'repeat', color: tileColors.teal },
] as const;

function useCounters(overview: StatisticsOverview) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return COUNTERS.map(({ key, labelKey, icon, color }) => {
    const series = overview[key];
    const value = formatMeasure(series.overallValue, series.measure, formatters);
    return { key, label: t(labelKey), icon, color, series, value };
  });
}

export function ActivityTiles({ overview }: { overview: StatisticsOverview }) {
  const counters = useCounters(overview);
  return (
    <InsetRow>
      {counters.map(({ key, label, icon, color, value }) => (
        <CountTile key={key} icon={icon} color={color} label={label} value={value} />
      ))}
    </InsetRow>
  );
}

/** Charts the counts above zero. The tiles already show a count of zero. */
export function ActivitySection({ overview }: { overview: StatisticsOverview }) {
  const { t } = useTranslation();
  const counters = useCounters(overview).filter(({ series }) => series.overallValue !== 0n);
  if (counters.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('statistics.activity')} />
      <Group>
        {counters.map(({ key, label, color, series, value }) => (
          <ChartBlock key={key}>
            <Figure label={label} value={value} />
            <Chart type="bar" series={series} label={label} color={color} height={CHART_HEIGHT} />
          </ChartBlock>
        ))}
      </Group>
    </>
  );
}
