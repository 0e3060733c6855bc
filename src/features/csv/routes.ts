import type { FeatureRoutes } from '../../navigation/types';

export const csvRoutes: FeatureRoutes = {};
