import type { FeatureRoutes } from '../../navigation/types';
import { CategoryItemsScreen } from './screens/CategoryItemsScreen';

export const itemListRoutes: FeatureRoutes = { CategoryItems: CategoryItemsScreen };
