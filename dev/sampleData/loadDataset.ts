import type { Services } from '../../src/services';
import type { DatasetName } from './datasetName';

export async function loadDataset(services: Services, datasetName: DatasetName): Promise<void> {
  if (datasetName === 'empty') {
    return;
  }
  await services.notifications.requestPermission();
}
