import type { FeatureRoutes } from '../../navigation/types';
import { MoveItemsScreen } from './screens/MoveItemsScreen';

export const moveRoutes: FeatureRoutes = { MoveItems: MoveItemsScreen };
