import { openDatabase } from '../../src/db/openDatabase';
import { resolveLanguage } from '../../src/i18n/resolveLanguage';
import type { Services } from '../../src/services';
import { buildDataset, writeDataset } from './dataset';
import type { DatasetName } from './datasetName';
import { generateDataset } from './generateDataset';
import { SAMPLE_ITEMS } from './items';
import { writePhotoFiles } from './writePhotoFiles';

const LARGE_ITEM_COUNT = 10_000;

/** Fills empty storage before the app starts. Categories are in the browser's language. */
export async function loadDataset(services: Services, datasetName: DatasetName): Promise<void> {
  if (datasetName === 'empty') {
    return;
  }
  const now = services.clock.now();
  const language = resolveLanguage('system', services.deviceLocale.getLocaleInfo());
  const dataset =
    datasetName === 'sample'
      ? buildDataset([SAMPLE_ITEMS], language, now)
      : generateDataset({ itemCount: LARGE_ITEM_COUNT, seed: 1, now, language });

  const database = await openDatabase(services.sqlite);
  await writeDataset(database, dataset, now);
  await writePhotoFiles({ database, services }, dataset.illustrations);
  // A user who has set alerts has already answered the permission prompt.
  await services.notifications.requestPermission();
}
