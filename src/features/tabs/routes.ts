import type { FeatureRoutes } from '../../navigation/types';

export const tabsRoutes: FeatureRoutes = {};
