import type { FeatureRoutes } from '../../navigation/types';
import { AboutScreen } from './screens/AboutScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export const settingsRoutes: FeatureRoutes = { Settings: SettingsScreen, About: AboutScreen };
