import type { FeatureRoutes } from '../../navigation/types';

export const selectionRoutes: FeatureRoutes = {};
