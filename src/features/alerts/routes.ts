import type { FeatureRoutes } from '../../navigation/types';

export const alertsRoutes: FeatureRoutes = {};
