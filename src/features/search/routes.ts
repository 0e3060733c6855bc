import type { FeatureRoutes } from '../../navigation/types';

export const searchRoutes: FeatureRoutes = {};
