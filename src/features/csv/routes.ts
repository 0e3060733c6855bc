import type { FeatureRoutes } from '../../navigation/types';
import { CsvExportScreen } from './screens/CsvExportScreen';
import { CsvImportScreen } from './screens/CsvImportScreen';
import { CsvScreen } from './screens/CsvScreen';

export const csvRoutes: FeatureRoutes = {
  Csv: CsvScreen,
  CsvExport: CsvExportScreen,
  CsvImport: CsvImportScreen,
};
