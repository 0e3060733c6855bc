import type { FeatureRoutes } from '../../navigation/types';

export const galleryRoutes: FeatureRoutes = {};
