import { subDays } from 'date-fns/subDays';

import { writeCategory } from '../../src/db/categoryRepository';
import { writeCustomStatistic } from '../../src/db/customStatisticRepository';
import type { Database } from '../../src/db/database';
import { writeItemRecords } from '../../src/db/items/writeItems';
import { writeTab } from '../../src/db/tabRepository';
import type { Category } from '../../src/domain/category';
import type { CustomStatistic } from '../../src/domain/customStatistic';
import { listPhotos } from '../../src/domain/fieldValue';
import type { ItemRecord } from '../../src/domain/item';
import type { SavedTab } from '../../src/domain/savedTab';
import type { Language } from '../../src/domain/settings';
import { buildItemRecord } from './buildItemRecord';
import type { Illustration } from './illustrations/shapes';
import type { CategorizedItem } from './items';
import { buildSampleCategories } from './sampleCategories';
import { SAVED_VIEW_NAMES } from './savedViewNames';
import { buildSampleStatistics, buildSampleTabs } from './savedViews';

export const MAX_ITEM_AGE_DAYS = 3 * 365;

export interface Dataset {
  categories: Category[];
  tabs: SavedTab[];
  statistics: CustomStatistic[];
  /** Builds each batch on demand, and can be iterated once. */
  batches: Iterable<ItemRecord[]>;
  /** The picture of each photo, by photo id. It is filled as `batches` is iterated. */
  illustrations: Map<string, Illustration>;
}

export function buildDataset(
  sampleBatches: Iterable<CategorizedItem[]>,
  language: Language,
  now: number,
): Dataset {
  const createdAt = subDays(now, MAX_ITEM_AGE_DAYS).getTime();
  const categories = buildSampleCategories(language, createdAt);
  const illustrations = new Map<string, Illustration>();

  function buildRecord(sample: CategorizedItem): ItemRecord {
    const record = buildItemRecord(categories[sample.templateId], sample, now);
    listPhotos(record.values).forEach((photo, index) => {
      const illustration = sample.photos?.[index];
      if (illustration) {
        illustrations.set(photo.id, illustration);
      }
    });
    return record;
  }

  function* buildBatches(): Generator<ItemRecord[]> {
    for (const samples of sampleBatches) {
      yield samples.map(buildRecord);
    }
  }

  return {
    categories: Object.values(categories).map(({ category }) => category),
    tabs: buildSampleTabs(categories, SAVED_VIEW_NAMES[language], createdAt),
    statistics: buildSampleStatistics(categories, SAVED_VIEW_NAMES[language], createdAt),
    batches: buildBatches(),
    illustrations,
  };
}

/** Writes the dataset's rows, but not its photo files. */
export function writeDataset(database: Database, dataset: Dataset, now: number): Promise<void> {
  return database.runTransaction(async transaction => {
    for (const category of dataset.categories) {
      await writeCategory(transaction, category);
    }
    for (const tab of dataset.tabs) {
      await writeTab(transaction, tab);
    }
    for (const statistic of dataset.statistics) {
      await writeCustomStatistic(transaction, statistic);
    }
    for (const records of dataset.batches) {
      await writeItemRecords(transaction, records, now);
    }
  });
}
