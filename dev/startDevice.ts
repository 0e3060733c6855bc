import { Appearance } from 'react-native';

import type { Services } from '../src/services';
import { deviceControls } from './deviceControls';
import { getDeviceState, resetDeviceState, updateDeviceState } from './deviceState';
import { DATASET_NAMES, type DatasetName } from './sampleData/datasetName';
import { loadDataset } from './sampleData/loadDataset';
import { createBrowserServices } from './services/createBrowserServices';
import { openFileSystem } from './services/fileSystem';
import { startDatabaseWorker } from './services/sqlite';

/** Returns undefined if the stored data is to be kept. */
function selectDataset(query: string): DatasetName | undefined {
  const requestedName = new URLSearchParams(query).get('dataset');
  const defaultName = getDeviceState().isDatasetLoaded ? undefined : 'sample';
  return DATASET_NAMES.find(name => name === requestedName) ?? defaultName;
}

/** Opens the stand-ins' storage. Returns null if another browser tab has it open. */
export async function startDevice(query: string): Promise<Services | null> {
  const databaseWorker = startDatabaseWorker();
  if (!(await databaseWorker.acquireLock())) {
    return null;
  }
  window.deviceControls = deviceControls;
  // react-native-web does not implement this function.
  Appearance.setColorScheme = scheme => {
    document.documentElement.style.colorScheme = scheme === 'unspecified' ? '' : scheme;
  };

  const datasetName = selectDataset(query);
  const shouldClear = datasetName !== undefined;
  if (shouldClear) {
    resetDeviceState();
  }
  const [sqlite, fileSystem] = await Promise.all([
    databaseWorker.openSqlite({ shouldClear }),
    openFileSystem({ shouldClear }),
  ]);
  const services = createBrowserServices(sqlite, fileSystem);
  if (datasetName) {
    await loadDataset(services, datasetName);
    updateDeviceState({ isDatasetLoaded: true });
  }
  return services;
}
