import type { FeatureRoutes } from '../../navigation/types';
import { CategoriesScreen } from './screens/CategoriesScreen';
import { CategoryEditorScreen } from './screens/CategoryEditorScreen';

export const categoriesRoutes: FeatureRoutes = {
  Categories: CategoriesScreen,
  CategoryEditor: CategoryEditorScreen,
};
