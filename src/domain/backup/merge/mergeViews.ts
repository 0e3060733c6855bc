import { renameTabChoices } from '../../choices';
import type { CustomStatistic } from '../../customStatistic';
import { MAX_NAME_LENGTH } from '../../limits';
import type { SavedTab } from '../../savedTab';
import type { Definitions } from '../definitions';
import type { CategoryMerge } from './categoryMerge';
import { listMissingRenames } from './mergeChoices';
import { renameConflicts } from './renameConflicts';
import { uniteById } from './uniteById';

type MapFieldId = (fieldId: string) => string;

function mergeByUpdateTime<View extends SavedTab | CustomStatistic>(
  localViews: readonly View[],
  incomingViews: readonly View[],
  mapIncoming: (view: View) => View,
): View[] {
  const views = uniteById(localViews, incomingViews, {
    mapIncoming,
    mergeBoth: (local, incoming) =>
      incoming.updatedAt > local.updatedAt ? mapIncoming(incoming) : local,
  });
  return renameConflicts(views, localViews, 'name', MAX_NAME_LENGTH);
}

function mapTab(tab: SavedTab, mapFieldId: MapFieldId): SavedTab {
  const { conditions, sort } = tab;
  return {
    ...tab,
    conditions: conditions.map(condition =>
      'fieldId' in condition ? { ...condition, fieldId: mapFieldId(condition.fieldId) } : condition,
    ),
    sort: sort.by === 'field' ? { ...sort, fieldId: mapFieldId(sort.fieldId) } : sort,
  };
}

function listRenamedTabs({ categories, tabs }: Definitions, otherSide: Definitions): SavedTab[] {
  const missingRenames = listMissingRenames(categories, otherSide.categories);
  return tabs.map(tab => missingRenames.reduce(renameTabChoices, tab));
}

/** Merges tabs and statistics. The backup's refer to the fields that received its values. */
export function mergeViews(
  local: Definitions,
  incoming: Definitions,
  categories: CategoryMerge,
): Omit<Definitions, 'categories'> {
  const mapFieldId: MapFieldId = fieldId => {
    const owner = incoming.categories.find(({ fields }) => fields.some(({ id }) => id === fieldId));
    // Without an owner, the field was deleted before the export.
    return owner
      ? categories.getFieldMapper('incoming', owner.id, owner.id).mapFieldId(fieldId)
      : fieldId;
  };

  return {
    tabs: mergeByUpdateTime(
      listRenamedTabs(local, incoming),
      listRenamedTabs(incoming, local),
      tab => mapTab(tab, mapFieldId),
    ),
    statistics: mergeByUpdateTime(local.statistics, incoming.statistics, statistic => ({
      ...statistic,
      fieldId: mapFieldId(statistic.fieldId),
    })),
  };
}
