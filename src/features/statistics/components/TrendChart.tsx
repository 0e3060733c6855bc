import { useTranslation } from 'react-i18next';

import { formatChange, formatMeasure } from '../../../components/charts/seriesLabels';
import { TimelineChart } from '../../../components/charts/TimelineChart';
import { getCurrency } from '../../../domain/statistics/measure';
import type { Trend, TrendValues } from '../../../domain/statistics/report';
import { useFormatters } from '../../../i18n/useFormatters';
import { ChartBlock, FigureLine } from './ChartBlock';
import { CurrencyChips } from './CurrencyChips';
import { Figure } from './Figure';

interface TrendChartProps {
  trend: Trend;
  values: TrendValues;
  onCurrencyChange: (currency: string) => void;
}

export function TrendChart({ trend, values, onCurrencyChange }: TrendChartProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { series, latest, min, max, change } = values;
  const { measure } = series;

  return (
    <ChartBlock>
      <FigureLine>
        <Figure
          label={`${trend.category.name} · ${t('statistics.trend.latest')}`}
          value={formatMeasure(latest, measure, formatters)}
        />
        <CurrencyChips
          currencies={trend.currencies}
          value={getCurrency(measure)}
          onChange={onCurrencyChange}
        />
      </FigureLine>
      <TimelineChart series={series} label={trend.field.label} />
      <FigureLine>
        <Figure
          size="small"
          label={t('statistics.aggregations.min')}
          value={formatMeasure(min, measure, formatters)}
        />
        <Figure
          size="small"
          label={t('statistics.aggregations.max')}
          value={formatMeasure(max, measure, formatters)}
        />
        <Figure
          size="small"
          label={t('statistics.trend.change')}
          value={formatChange(change, measure, formatters)}
        />
      </FigureLine>
    </ChartBlock>
  );
}
