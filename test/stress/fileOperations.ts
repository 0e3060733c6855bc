import type { BackupScope } from '../../src/domain/backup/backupScope';
import { listMissingRenames, renameItemChoices } from '../../src/domain/backup/merge/mergeChoices';
import { getRequired, indexById } from '../../src/domain/collections';
import { areValuesEqual, type FieldValue, listPhotos } from '../../src/domain/fieldValue';
import { toLoggedValues } from '../../src/domain/history/entryProperties';
import type { ItemRecord } from '../../src/domain/item';
import { exportBytes, restoreBytes } from '../backup/backupSteps';
import { exportText, importPlan, planText } from '../csv/csvSteps';
import { getUnusedName } from './randomValues';
import { listIds, readStoredState, type Step, type StoredState } from './step';

/** An import can double the number of items, and with it the duration of every later step. */
const MAX_ITEM_COUNT_BEFORE_IMPORT = 25;

/** Exports a category, and imports the file into a stored or a new one. */
export async function importRandomCsv({ context, random, state: { categories, items } }: Step) {
  const item = random.pickElement(items);
  if (!item || items.length > MAX_ITEM_COUNT_BEFORE_IMPORT) return;
  const text = await exportText(context, { kind: 'category', categoryId: item.categoryId });
  const plan = await planText(text, random.pickElement([...categories, undefined]));
  const names = categories.map(({ name }) => name);
  await importPlan(context, plan, {
    categoryName: getUnusedName('Imported', names),
    skipsProblemRows: true,
  });
}

export async function exportRandomBackup({ context, random, state, backups }: Step) {
  const scope: BackupScope = random.getBoolean(80)
    ? { kind: 'all' }
    : { kind: 'categories', categoryIds: listIds(random.pickSubset(state.categories, 70)) };
  backups.push(await exportBytes(context, { scope }));
}

/** Later backups then hold a history that diverges from the stored one, as another phone's does. */
export async function replaceWithRandomBackup({ context, random, backups }: Step) {
  const bytes = random.pickElement(backups);
  backups.push(await exportBytes(context));
  if (bytes) await restoreBytes(context, bytes, { mode: 'replace' });
}

function listValues({ values, entries }: ItemRecord): FieldValue[] {
  return [values, ...entries.map(toLoggedValues)].flatMap(Object.values);
}

/** Returns the photos and values of `oldItem` that are neither in `newItem` nor in its change log. */
function listLostData(oldItem: ItemRecord, newItem: ItemRecord) {
  const keptPhotoIds = listIds(listPhotos(newItem.values));
  const keptValues = [null, ...listValues(newItem), ...newItem.changes.map(row => row.oldValue)];
  return [
    ...listPhotos(oldItem.values).filter(photo => !keptPhotoIds.includes(photo.id)),
    ...listValues(oldItem).filter(
      value => value.type !== 'photo' && !keptValues.some(kept => areValuesEqual(kept, value)),
    ),
  ];
}

export async function mergeRandomBackup({ context, random, state, backups }: Step) {
  const bytes = random.pickElement(backups);
  if (!bytes) return;
  await restoreBytes(context, bytes, { mode: 'merge' });

  return async (newState: StoredState) => {
    const newItems = indexById(newState.items);
    const renames = listMissingRenames(state.categories, newState.categories);
    const oldItems = state.items.map(item => renames.reduce(renameItemChoices, item));
    expect(oldItems.flatMap(item => listLostData(item, getRequired(newItems, item.id)))).toEqual(
      [],
    );
    await restoreBytes(context, bytes, { mode: 'merge' });
    expect(await readStoredState(context)).toEqual(newState);
  };
}
