import type { FeatureRoutes } from '../../navigation/types';

export const statisticsRoutes: FeatureRoutes = {};
