import type { FeatureRoutes } from '../../navigation/types';
import { HomeScreen } from './screens/HomeScreen';

export const homeRoutes: FeatureRoutes = { Home: HomeScreen };
