import { useTranslation } from 'react-i18next';

import { Group } from '../../../components/lists/Group';
import { QueryContent } from '../../../components/states/QueryContent';
import type { ChartType } from '../../../domain/customStatistic';
import type { StatisticDefinition } from '../../../domain/statistics/definition';
import type { Period } from '../../../domain/statistics/period';
import { usePreviewStatisticQuery } from '../api';
import { MessageBlock } from './MessageBlock';
import { StatisticChart } from './StatisticChart';

/** The height of a figure and its chart. */
const LOADING_HEIGHT = 252;

interface StatisticPreviewProps {
  definition: StatisticDefinition;
  chart: ChartType;
  period: Period;
}

export function StatisticPreview({ definition, chart, period }: StatisticPreviewProps) {
  const { t } = useTranslation();
  // The store freezes a query's argument, so it gets a copy of the form's value.
  const query = usePreviewStatisticQuery({ definition: { ...definition }, range: period });
  const name = t('statistics.builder.preview');

  return (
    <Group header={name}>
      <QueryContent query={query} loadingHeight={LOADING_HEIGHT}>
        {result =>
          result.problem === null ? (
            <StatisticChart
              statistic={{ name, chart, aggregation: definition.aggregation }}
              seriesList={result.seriesList}
              period={period}
            />
          ) : (
            <MessageBlock
              icon="chart-box-outline"
              message={t('statistics.builder.previewUnavailable')}
            />
          )
        }
      </QueryContent>
    </Group>
  );
}
