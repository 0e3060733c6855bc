import type { FeatureRoutes } from '../../navigation/types';
import { UpcomingScreen } from './screens/UpcomingScreen';

export const alertsRoutes: FeatureRoutes = { Upcoming: UpcomingScreen };
