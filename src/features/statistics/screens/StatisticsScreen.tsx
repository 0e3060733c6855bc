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
import { ActivityTiles } from '../components/Activity';
import { LowerSections } from '../components/LowerSections';
import { NoItemsState } from '../components/NoItemsState';
import { PeriodContent } from '../components/PeriodContent';
import { PeriodSelector } from '../components/PeriodSelector';
import { TotalsSection } from '../components/TotalsSection';
import { useScrollToAddedStatistic } from '../hooks/useScrollToAddedStatistic';
import { useStatistics } from '../hooks/useStatistics';

export function StatisticsScreen({ navigation }: ScreenProps<'Statistics'>) {
  const { t } = useTranslation();
  const hasCategories = useCategories().length > 0;
  const { statisticsQuery, overviewQuery, detailsQuery, selectPeriod, selectTrend } =
    useStatistics();
  const { period, trendSelection } = statisticsQuery;
  const { exportStatistics } = usePdfExport();
  const scrollProps = useScrollProps();
  const scrollToAddedProps = useScrollToAddedStatistic(
    detailsQuery.data?.customStatistics.map(({ statistic }) => statistic.id),
  );

  const openBuilder = () => navigation.navigate('StatisticBuilder', { period });

  const headerActions: HeaderAction[] = [
    {
      icon: 'export-variant',
      label: t('pdf.export'),
      isDisabled: !overviewQuery.data?.hasItems,
      onPress: () => exportStatistics(statisticsQuery),
    },
    {
      icon: 'plus',
      label: t('statistics.custom.new'),
      // A statistic is recognized as new by comparison with the loaded ones.
      isDisabled: !hasCategories || !detailsQuery.data,
      onPress: openBuilder,
    },
  ];

  return (
    <Screen>
      <ScrollView {...scrollProps} {...scrollToAddedProps}>
        <QueryContent query={overviewQuery}>
          {overview => (
            <>
              {overview.hasItems ? (
                <>
                  <PeriodSelector period={period} onChange={selectPeriod} />
                  <PeriodContent selectedPeriod={period} loadedPeriod={overview.period}>
                    <ActivityTiles overview={overview} />
                    <TotalsSection overview={overview} />
                  </PeriodContent>
                </>
              ) : (
                <NoItemsState />
              )}
              <QueryContent query={detailsQuery}>
                {details => (
                  <LowerSections
                    period={period}
                    overview={overview}
                    details={details}
                    trendSelection={trendSelection}
                    onTrendChange={selectTrend}
                    onCreateStatistic={openBuilder}
                  />
                )}
              </QueryContent>
            </>
          )}
        </QueryContent>
      </ScrollView>
      <Header title={t('navigation.tabs.Statistics')} right={headerActions} />
    </Screen>
  );
}
