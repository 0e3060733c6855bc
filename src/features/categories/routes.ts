import type { FeatureRoutes } from '../../navigation/types';

export const categoriesRoutes: FeatureRoutes = {};
