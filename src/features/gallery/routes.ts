import type { FeatureRoutes } from '../../navigation/types';
import { GalleryScreen } from './screens/GalleryScreen';

export const galleryRoutes: FeatureRoutes = { Gallery: GalleryScreen };
