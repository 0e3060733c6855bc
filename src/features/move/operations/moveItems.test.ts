import fc from 'fast-check';

import { buildFieldOfEveryType, createItemRecordArbitrary } from '../../../../test/arbitraries';
import {
  buildAmount,
  buildCategory,
  buildField,
  buildValues,
  getField,
  insertCategory,
  insertItem,
  insertItemRecords,
  writePhoto,
} from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { buildCondition } from '../../../../test/tabBuilders';
import { getCategory } from '../../../db/categoryRepository';
import { getItem, listItemDetails, listItemRecords } from '../../../db/items/readItems';
import { countItems } from '../../../db/lists/itemListRepository';
import { sql } from '../../../db/sql';
import { areValuesEqual } from '../../../domain/fieldValue';
import { DROP_FIELD } from '../../../domain/move/fieldOverrides';
import { moveItems } from './moveItems';

async function arrangeMove(sourceFields, targetFields) {
  const context = await createTestContext();
  const source = await insertCategory(context, 'Source', sourceFields);
  const target = await insertCategory(context, 'Target', targetFields);
  const moveToTarget = (items, overrides = {}) =>
    moveItems(context, {
      itemIds: items.map(item => item.id),
      targetCategoryId: target.id,
      overrides,
    });
  return { ...context, context, source, target, moveToTarget };
}

/** Returns everything that the user can see of the items, with labels instead of field ids. */
async function readLabeledRecords(database, categoryId, itemIds) {
  const { fields } = await getCategory(database, categoryId);
  const getLabel = fieldId => fields.find(({ id }) => id === fieldId)?.label ?? fieldId;
  const labelValues = values =>
    Object.fromEntries(Object.entries(values).map(([id, value]) => [getLabel(id), value]));
  const omitOffValues = values =>
    Object.fromEntries(Object.entries(values).filter(([, value]) => !areValuesEqual(value, null)));
  const details = await listItemDetails(database, itemIds);

  return (await listItemRecords(database, itemIds)).map((record, index) => ({
    createdAt: record.createdAt,
    values: labelValues(omitOffValues(record.values)),
    currentValues: labelValues(omitOffValues(details[index].currentValues)),
    entries: record.entries.map(entry => ({ ...entry, values: labelValues(entry.values) })),
    changes: record.changes.map(change => ({ ...change, fieldId: getLabel(change.fieldId) })),
  }));
}

it('keeps every value, entry, photo and change, whichever fields the target has', async () => {
  const source = buildCategory('Source', [
    ...buildFieldOfEveryType(),
    buildField('Bought', 'date', { options: { isStatisticsDate: true } }),
  ]);
  const recordsArbitrary = fc.array(createItemRecordArbitrary(source), {
    minLength: 1,
    maxLength: 4,
  });

  const property = fc.asyncProperty(
    recordsArbitrary,
    fc.subarray(buildFieldOfEveryType()),
    fc.boolean(),
    async (records, targetFields, isRepeatable) => {
      const context = await createTestContext();
      await insertCategory(context, source.name, [], source);
      const target = await insertCategory(context, 'Target', targetFields, { isRepeatable });
      await insertItemRecords(context, records);
      const itemIds = records.map(record => record.id);
      const expectedRecords = await readLabeledRecords(context.database, source.id, itemIds);

      await moveItems(context, { itemIds, targetCategoryId: target.id, overrides: {} });

      expect(await readLabeledRecords(context.database, target.id, itemIds)).toEqual(
        expectedRecords,
      );
    },
  );

  await fc.assert(property, { numRuns: 25 });
});

it('moves the items of two categories into one shared field', async () => {
  const { context, database, source, target, moveToTarget } = await arrangeMove(
    [buildField('Brand', 'text')],
    [],
  );
  const hats = await insertCategory(context, 'Hats', [buildField('Brand', 'text')]);
  const boots = await insertItem(context, source, { Title: 'Boots', Brand: 'North' });
  const cap = await insertItem(context, hats, { Title: 'Cap', Brand: 'South' });

  await moveToTarget([boots, cap]);

  const extendedTarget = await getCategory(database, target.id);
  expect((await listItemRecords(database, [boots.id, cap.id])).map(item => item.values)).toEqual([
    buildValues(extendedTarget, { Title: 'Boots', Brand: 'North' }),
    buildValues(extendedTarget, { Title: 'Cap', Brand: 'South' }),
  ]);
});

it('gives a choice the spelling of the target', async () => {
  const { context, database, source, target, moveToTarget } = await arrangeMove(
    [buildField('State', 'dropdown', { options: { choices: ['new'] } })],
    [buildField('State', 'dropdown', { options: { choices: ['New'] } })],
  );
  const item = await insertItem(context, source, { Title: 'Lamp', State: 'new' });

  await moveToTarget([item]);

  expect((await getItem(database, item.id)).values).toEqual(
    buildValues(target, { Title: 'Lamp', State: 'New' }),
  );
});

it('counts as an update of a trashed item, which stays in Trash', async () => {
  const { context, database, source, target, moveToTarget } = await arrangeMove([], []);
  const item = await insertItem(
    context,
    source,
    { Title: 'Lamp' },
    { createdAt: 1000, deletedAt: 2000 },
  );

  await moveToTarget([item]);

  expect(await getItem(database, item.id)).toMatchObject({
    categoryId: target.id,
    deletedAt: 2000,
    updatedAt: Date.parse('2027-01-09T12:00:00Z'),
  });
});

it('neither changes nor counts an item that is already in the target', async () => {
  const { context, database, source, target, moveToTarget } = await arrangeMove(
    [],
    [buildField('Note', 'text')],
  );
  const lamp = await insertItem(context, source, { Title: 'Lamp' });
  const desk = await insertItem(
    context,
    target,
    { Title: 'Desk', Note: 'Oak' },
    { createdAt: 1000 },
  );

  const movedCount = await moveToTarget([lamp, desk]);

  expect(movedCount).toBe(1);
  expect(await listItemRecords(database, [desk.id])).toEqual([desk]);
});

it('updates the current values of the target when a chosen field becomes repeatable', async () => {
  const [sourcePrice, targetPrice] = [true, false].map(isRepeatable =>
    buildField('Price', 'amount', { isRepeatable }),
  );
  const { context, database, source, target, moveToTarget } = await arrangeMove(
    [sourcePrice],
    [targetPrice],
  );
  const entries = [{ day: '2027-02-01', values: { Price: 7 } }];
  const tea = await insertItem(context, source, { Title: 'Tea', Price: 5 }, { entries });
  await insertItem(context, target, { Title: 'Coffee', Price: 5 }, { entries });

  await moveToTarget([tea], { [sourcePrice.id]: targetPrice.id });

  const conditions = [buildCondition(target, 'Price', 'equals', buildAmount(7))];
  expect(
    await countItems(database, {
      kind: 'conditions',
      matchMode: 'all',
      conditions,
      today: '2027-01-09',
    }),
  ).toBe(2);
});

describe('alerts', () => {
  const listAlerts = database => database.execute(sql`SELECT uuid, state FROM alert`);

  it('does not schedule an alert that fired today again', async () => {
    const { context, database, source, moveToTarget } = await arrangeMove(
      [buildField('Expiry', 'alertDate')],
      [],
    );
    const item = await insertItem(context, source, { Title: 'Milk', Expiry: '2027-01-09' });
    await database.execute(sql`UPDATE alert SET state = 'fired'`);
    const [{ uuid }] = await listAlerts(database);

    await moveToTarget([item]);

    expect(await listAlerts(database)).toEqual([{ uuid, state: 'fired' }]);
  });

  it('deletes the alerts of a dropped field', async () => {
    const { context, database, source, moveToTarget } = await arrangeMove(
      [buildField('Expiry', 'alertDate')],
      [],
    );
    const item = await insertItem(context, source, { Title: 'Milk', Expiry: '2027-01-20' });

    await moveToTarget([item], { [getField(source, 'Expiry').id]: DROP_FIELD });

    expect(await listAlerts(database)).toEqual([]);
  });
});

describe('a dropped field', () => {
  it('keeps its values in the items that stay', async () => {
    const { context, database, source, target, moveToTarget } = await arrangeMove(
      [buildField('Note', 'text')],
      [],
    );
    const lamp = await insertItem(context, source, { Title: 'Lamp', Note: 'Brass' });
    const desk = await insertItem(context, source, { Title: 'Desk', Note: 'Oak' });

    await moveToTarget([lamp], { [getField(source, 'Note').id]: DROP_FIELD });

    expect((await getItem(database, lamp.id)).values).toEqual(
      buildValues(target, { Title: 'Lamp' }),
    );
    expect(await listItemRecords(database, [desk.id])).toEqual([desk]);
  });

  it('loses its photo files, unlike the other photo fields', async () => {
    const { context, services, source, moveToTarget } = await arrangeMove(
      [buildField('Photos', 'photo'), buildField('Receipt', 'photo')],
      [],
    );
    const [photo, receipt] = [await writePhoto(context), await writePhoto(context)];
    const item = await insertItem(context, source, {
      Title: 'Lamp',
      Photos: [photo],
      Receipt: [receipt],
    });

    await moveToTarget([item], { [getField(source, 'Receipt').id]: DROP_FIELD });

    expect(services.fileSystem.listFiles()).toEqual([
      `/sandbox/data/photos/${photo.id}.jpg`,
      `/sandbox/data/thumbnails/${photo.id}.jpg`,
    ]);
  });
});
