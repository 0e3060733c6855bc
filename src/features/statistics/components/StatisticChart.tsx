import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chart } from '../../../components/charts/Chart';
import { formatMeasure, formatPeriod } from '../../../components/charts/seriesLabels';
import { Row } from '../../../components/lists/Row';
import type { CustomStatistic } from '../../../domain/customStatistic';
import { getCurrency } from '../../../domain/statistics/measure';
import type { Period } from '../../../domain/statistics/period';
import {
  isGroupedByTag,
  limitTagPoints,
  type SummarizedSeries,
} from '../../../domain/statistics/series';
import { useFormatters } from '../../../i18n/useFormatters';
import { ChartBlock, FigureLine } from './ChartBlock';
import { CurrencyChips } from './CurrencyChips';
import { Figure } from './Figure';
import { TagValuesSheet } from './TagValuesSheet';

interface StatisticChartProps {
  statistic: Pick<CustomStatistic, 'name' | 'aggregation' | 'chart'>;
  seriesList: SummarizedSeries[];
  period: Period;
}

/** The rows of a custom statistic. Currencies share no axis, so it shows one at a time. */
export function StatisticChart({ statistic, seriesList, period }: StatisticChartProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [selectedCurrency, setSelectedCurrency] = useState<string>();
  const [isTagSheetOpen, setIsTagSheetOpen] = useState(false);
  const currencies = seriesList.flatMap(({ measure }) => getCurrency(measure) ?? []);
  const series =
    seriesList.find(({ measure }) => getCurrency(measure) === selectedCurrency) ?? seriesList[0];
  const chartSeries = useMemo(() => series && limitTagPoints(series), [series]);
  const aggregationName = t(`statistics.aggregations.${statistic.aggregation}`);

  if (!series || !chartSeries) return null;
  return (
    <>
      <ChartBlock>
        <FigureLine>
          <Figure
            label={`${aggregationName} · ${formatPeriod(period, formatters)}`}
            value={formatMeasure(series.overallValue, series.measure, formatters)}
          />
          <CurrencyChips
            currencies={currencies}
            value={getCurrency(series.measure)}
            onChange={setSelectedCurrency}
          />
        </FigureLine>
        <Chart type={statistic.chart} series={chartSeries} label={statistic.name} />
      </ChartBlock>
      {isGroupedByTag(series) && (
        <Row
          title={t('statistics.custom.allTags')}
          value={formatters.formatCount(series.points.length)}
          hasChevron
          onPress={() => setIsTagSheetOpen(true)}
        />
      )}
      {isTagSheetOpen && (
        <TagValuesSheet series={series} onClose={() => setIsTagSheetOpen(false)} />
      )}
    </>
  );
}
