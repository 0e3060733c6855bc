import type { FeatureRoutes } from '../../navigation/types';

export const historyRoutes: FeatureRoutes = {};
