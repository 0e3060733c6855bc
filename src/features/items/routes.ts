import type { FeatureRoutes } from '../../navigation/types';
import { ItemEditorScreen } from './screens/ItemEditorScreen';

export const itemsRoutes: FeatureRoutes = { ItemEditor: ItemEditorScreen };
