import type { FeatureRoutes } from '../../navigation/types';
import { ManageTabsScreen } from './screens/ManageTabsScreen';
import { TabBuilderScreen } from './screens/TabBuilderScreen';

export const tabsRoutes: FeatureRoutes = {
  ManageTabs: ManageTabsScreen,
  TabBuilder: TabBuilderScreen,
};
