import type { FeatureRoutes } from '../../navigation/types';
import { StatisticBuilderScreen } from './screens/StatisticBuilderScreen';
import { StatisticsScreen } from './screens/StatisticsScreen';

export const statisticsRoutes: FeatureRoutes = {
  Statistics: StatisticsScreen,
  StatisticBuilder: StatisticBuilderScreen,
};
