import type { FeatureRoutes } from '../../navigation/types';

export const settingsRoutes: FeatureRoutes = {};
