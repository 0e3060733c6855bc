import type { FeatureRoutes } from '../../navigation/types';
import { BackupExportScreen } from './screens/BackupExportScreen';
import { BackupRestoreScreen } from './screens/BackupRestoreScreen';
import { BackupScreen } from './screens/BackupScreen';

export const backupRoutes: FeatureRoutes = {
  Backup: BackupScreen,
  BackupExport: BackupExportScreen,
  BackupRestore: BackupRestoreScreen,
};
