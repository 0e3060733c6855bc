import type { FeatureRoutes } from '../../navigation/types';

export const itemsRoutes: FeatureRoutes = {};
