import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Header } from '../../../components/screens/Header';
import type { HeaderAction } from '../../../components/screens/HeaderActions';
import { Screen } from '../../../components/screens/Screen';
import { useScrollProps } from '../../../components/screens/useScrollProps';
import { QueryContent } from '../../../components/states/QueryContent';
import type { ScreenProps } from '../../../navigation/types';
import { useCategories } from '../../../store/useCategories';
import { usePdfExport } from '../../pdf/hooks/usePdfExport';
import { NoItemsState } from '../components/NoItemsState';
import { PeriodSelector } from '../components/PeriodSelector';
import { ReportSections } from '../components/ReportSections';
import { useScrollToAddedStatistic } from '../hooks/useScrollToAddedStatistic';
import { useStatistics } from '../hooks/useStatistics';

export function StatisticsScreen({ navigation }: ScreenProps<'Statistics'>) {
  const { t } = useTranslation();
  const hasCategories = useCategories().length > 0;
  const { statisticsQuery, reportQuery, selectPeriod, selectTrend } = useStatistics();
  const { period, trendSelection } = statisticsQuery;
  const { exportStatistics } = usePdfExport();
  const scrollProps = useScrollProps();
  const scrollToAddedProps = useScrollToAddedStatistic(
    reportQuery.data?.customStatistics.map(({ statistic }) => statistic.id),
  );

  const openBuilder = useCallback(
    () => navigation.navigate('StatisticBuilder', { period }),
    [navigation, period],
  );

  const headerActions: HeaderAction[] = [
    {
      icon: 'export-variant',
      label: t('pdf.export'),
      isDisabled: !reportQuery.data?.hasItems,
      onPress: () => exportStatistics(statisticsQuery),
    },
    {
      icon: 'plus',
      label: t('statistics.custom.new'),
      isDisabled: !hasCategories,
      onPress: openBuilder,
    },
  ];

  return (
    <Screen>
      <ScrollView {...scrollProps} {...scrollToAddedProps}>
        <QueryContent query={reportQuery}>
          {report => (
            <>
              {report.hasItems ? (
                <PeriodSelector period={period} onChange={selectPeriod} />
              ) : (
                <NoItemsState />
              )}
              <ReportSections
                report={report}
                trendSelection={trendSelection}
                onTrendChange={selectTrend}
                onCreateStatistic={openBuilder}
              />
            </>
          )}
        </QueryContent>
      </ScrollView>
      <Header title={t('navigation.tabs.Statistics')} right={headerActions} />
    </Screen>
  );
}
