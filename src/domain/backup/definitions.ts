import type { Category } from '../category';
import type { CustomStatistic } from '../customStatistic';
import type { SavedTab } from '../savedTab';

/** Everything that the user designs, each list in the user's order. It always fits in memory. */
export interface Definitions {
  categories: Category[];
  tabs: SavedTab[];
  statistics: CustomStatistic[];
}
