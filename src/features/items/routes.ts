import type { FeatureRoutes } from '../../navigation/types';
import { ItemDetailScreen } from './screens/ItemDetailScreen';
import { ItemEditorScreen } from './screens/ItemEditorScreen';

export const itemsRoutes: FeatureRoutes = {
  ItemDetail: ItemDetailScreen,
  ItemEditor: ItemEditorScreen,
};
