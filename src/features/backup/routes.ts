import type { FeatureRoutes } from '../../navigation/types';

export const backupRoutes: FeatureRoutes = {};
