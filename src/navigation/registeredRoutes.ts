import { alertsRoutes } from '../features/alerts/routes';
import { backupRoutes } from '../features/backup/routes';
import { categoriesRoutes } from '../features/categories/routes';
import { csvRoutes } from '../features/csv/routes';
import { galleryRoutes } from '../features/gallery/routes';
import { historyRoutes } from '../features/history/routes';
import { homeRoutes } from '../features/home/routes';
import { itemListRoutes } from '../features/itemList/routes';
import { itemsRoutes } from '../features/items/routes';
import { moveRoutes } from '../features/move/routes';
import { searchRoutes } from '../features/search/routes';
import { settingsRoutes } from '../features/settings/routes';
import { statisticsRoutes } from '../features/statistics/routes';
import { tabsRoutes } from '../features/tabs/routes';
import type { FeatureRoutes } from './types';

export const registeredRoutes: FeatureRoutes = {
  ...alertsRoutes,
  ...backupRoutes,
  ...categoriesRoutes,
  ...csvRoutes,
  ...galleryRoutes,
  ...historyRoutes,
  ...homeRoutes,
  ...itemListRoutes,
  ...itemsRoutes,
  ...moveRoutes,
  ...searchRoutes,
  ...settingsRoutes,
  ...statisticsRoutes,
  ...tabsRoutes,
};
