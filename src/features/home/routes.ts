import type { FeatureRoutes } from '../../navigation/types';

export const homeRoutes: FeatureRoutes = {};
