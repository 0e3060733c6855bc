import fc from 'fast-check';

import { buildFieldOfEveryType, createItemRecordArbitrary } from '../../../../test/arbitraries';
import {
  cloneDevice,
  exportBytes,
  insertItemsWithPhotos,
  readStoredData,
  restoreBytes,
} from '../../../../test/backup/backupSteps';
import { storeCategory } from '../../../../test/backup/recordBuilders';
import { buildCategory } from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { getDefaultConfiguration } from '../../../domain/field';
import { areValuesEqual, listPhotos } from '../../../domain/fieldValue';
import { createId } from '../../../domain/id';

const CATEGORIES = ['Coffee', 'Gifts'].map(name => buildCategory(name, buildFieldOfEveryType()));
const ITEM_IDS = [createId(), createId(), createId()];
/** The first entry of each item has the same id on both devices. */
const ENTRY_IDS = ITEM_IDS.map(() => createId());

/** Few distinct times, so that ties are common. */
const timeArbitrary = fc.integer({ min: 1, max: 3 });

/** The field as it is, retyped, or deleted. */
function createFieldVersionArbitrary(field) {
  const retypedField = { ...field, ...getDefaultConfiguration('text') };
  return fc
    .tuple(fc.constantFrom([field], [field], [retypedField], []), timeArbitrary)
    .map(([fields, updatedAt]) => fields.map(version => ({ ...version, updatedAt })));
}

function createCategoryVersionArbitrary(category) {
  const [titleField, ...otherFields] = category.fields;
  return fc
    .tuple(timeArbitrary, ...otherFields.map(createFieldVersionArbitrary))
    .map(([updatedAt, ...fields]) => ({
      ...category,
      updatedAt,
      fields: [titleField, ...fields.flat()],
    }));
}

function createItemVersionArbitrary(categories, itemIndex) {
  const itemId = ITEM_IDS[itemIndex];
  return fc
    .record({
      record: fc.oneof(...categories.map(createItemRecordArbitrary)),
      updatedAt: timeArbitrary,
      entryUpdatedAt: timeArbitrary,
      deletedAt: fc.constantFrom(null, null, null, 3),
    })
    .map(({ record, entryUpdatedAt, ...times }) => ({
      ...record,
      ...times,
      id: itemId,
      entries: record.entries.map((entry, index) => ({
        ...entry,
        id: index === 0 ? ENTRY_IDS[itemIndex] : entry.id,
        itemId,
        updatedAt: entryUpdatedAt,
      })),
      changes: record.changes.map(change => ({ ...change, itemId })),
    }));
}

/** A device on which the shared categories and items were edited, moved and trashed at random. */
const deviceArbitrary = fc
  .tuple(...CATEGORIES.map(createCategoryVersionArbitrary))
  .chain(categories =>
    fc.record({
      categories: fc.constant(categories),
      items: fc.tuple(...ITEM_IDS.map((_, index) => createItemVersionArbitrary(categories, index))),
    }),
  );

async function createDevice({ categories, items }) {
  const context = await createTestContext();
  for (const category of categories) {
    await storeCategory(context, category);
  }
  await insertItemsWithPhotos(context, items);
  return context;
}

function assertAfterMerge(assertProperty) {
  const property = fc.asyncProperty(deviceArbitrary, deviceArbitrary, async (local, other) => {
    const device = await createDevice(local);
    const bytes = await exportBytes(await createDevice(other));
    await restoreBytes(device, bytes);
    const incomingItems = other.items.filter(item => item.deletedAt === null);
    const merged = await readStoredData(device);
    await assertProperty({ device, bytes, merged, localItems: local.items, incomingItems });
  });
  return fc.assert(property, { numRuns: 15 });
}

it('changes nothing in a second merge', () =>
  assertAfterMerge(async ({ device, bytes, merged }) => {
    const { counts } = await restoreBytes(device, bytes);

    expect([counts.added, counts.updated]).toEqual([{}, {}]);
    expect(await readStoredData(device)).toEqual(merged);
  }));

it('keeps every entry, photo and change-log row of both sides', () =>
  assertAfterMerge(({ merged, localItems, incomingItems }) => {
    const listChildIds = items =>
      items
        .flatMap(item => [...item.entries, ...item.changes, ...listPhotos(item.values)])
        .map(child => child.id);

    expect(listChildIds(merged.items)).toEqual(
      expect.arrayContaining(listChildIds([...localItems, ...incomingItems])),
    );
  }));

it('keeps every local value, in its item or in the change log', () =>
  assertAfterMerge(({ merged, localItems }) => {
    const listValues = item =>
      [item, ...item.entries].flatMap(({ values }) => Object.values(values));
    const lostValues = localItems.flatMap(localItem => {
      const item = merged.items.find(({ id }) => id === localItem.id);
      // Null stands for a switch that is off.
      const keptValues = [
        null,
        ...listValues(item),
        ...item.changes.map(change => change.oldValue),
      ];
      return listValues(localItem).filter(
        value => value.type !== 'photo' && !keptValues.some(kept => areValuesEqual(kept, value)),
      );
    });

    expect(lostValues).toEqual([]);
  }));

it('produces data that can be exported and restored again', () =>
  assertAfterMerge(async ({ device, merged }) => {
    const { categories, items } = await readStoredData(await cloneDevice(device));

    expect(categories).toEqual(merged.categories);
    expect(items).toEqual(merged.items.filter(item => item.deletedAt === null));
  }));
