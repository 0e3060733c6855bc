import type { FeatureRoutes } from '../../navigation/types';
import { SearchScreen } from './screens/SearchScreen';

export const searchRoutes: FeatureRoutes = { Search: SearchScreen };
