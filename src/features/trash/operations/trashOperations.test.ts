import {
  buildAlertDate,
  buildField,
  insertCategory,
  insertItem,
  writePhoto,
} from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { failEachStep } from '../../../../test/faultInjection';
import { selectCount } from '../../../db/database';
import { getItem, listItemRecords } from '../../../db/items/readItems';
import { createRawSql, sql } from '../../../db/sql';
import { updateSettings } from '../../settings/operations/updateSettings';
import { deleteItemsPermanently } from './deleteItemsPermanently';
import { purgeExpiredItems } from './purgeExpiredItems';
import { restoreItems } from './restoreItems';
import { trashItems } from './trashItems';

const NOW = Date.parse('2027-01-09T12:00:00Z');
const ITEM_TABLES = [
  'item',
  'field_value',
  'photo',
  'repeat_entry',
  'repeat_entry_value',
  'alert',
  'current_value',
  'item_search',
  'item_tag',
  'tag',
];

/** The item has a photo, a tag, an entry, and an alert in 7 days. */
async function arrangeActiveItem() {
  const context = await createTestContext();
  const category = await insertCategory(context, 'Food', [
    buildField('Photos', 'photo'),
    buildField('Tags', 'tags'),
    buildField('Expiry', 'alertDate'),
    buildField('Price', 'amount', { isRepeatable: true }),
  ]);
  const values = {
    Title: 'Miso',
    Photos: [await writePhoto(context)],
    Tags: ['soup'],
    Expiry: buildAlertDate('2027-01-19', [3]),
  };
  const item = await insertItem(context, category, values, {
    entries: [{ day: '2027-01-09', values: { Price: 5 } }],
  });
  return { ...context, item };
}

async function arrangeTrashedItem() {
  const state = await arrangeActiveItem();
  await trashItems(state, [state.item.id]);
  return state;
}

async function listAlertStates({ database }) {
  return (await database.execute(sql`SELECT state FROM alert`)).map(row => row.state);
}

async function listNonEmptyTables({ database }) {
  const tables = [];
  for (const table of ITEM_TABLES) {
    const rowCount = await selectCount(
      database,
      sql`SELECT COUNT(*) AS count FROM ${createRawSql(table)}`,
    );
    if (rowCount > 0) tables.push(table);
  }
  return tables;
}

/** A failed file removal comes after the commit, so the operation still succeeds. */
async function expectIntactOrDeleted(state, { isRejected, failedStep }) {
  const { database, services, item } = state;
  expect(isRejected).toBe(!failedStep.startsWith('remove'));
  if (isRejected) {
    expect(await listItemRecords(database, [item.id])).toEqual([{ ...item, deletedAt: NOW }]);
    expect(services.fileSystem.listFiles()).toHaveLength(2);
  } else {
    expect(await listNonEmptyTables(state)).toEqual([]);
  }
}

describe('trashItems', () => {
  it('changes only deletedAt', async () => {
    const { database, item } = await arrangeTrashedItem();

    expect(await listItemRecords(database, [item.id])).toEqual([{ ...item, deletedAt: NOW }]);
  });

  it('cancels the alerts', async () => {
    expect(await listAlertStates(await arrangeTrashedItem())).toEqual(['cancelled']);
  });

  it('keeps the deletion time of an item that is already in Trash', async () => {
    const state = await arrangeTrashedItem();
    state.services.clock.advanceDays(1);

    await trashItems(state, [state.item.id]);

    expect((await getItem(state.database, state.item.id)).deletedAt).toBe(NOW);
  });

  it('changes nothing when any step fails', async () => {
    await failEachStep({
      arrange: arrangeActiveItem,
      act: state => trashItems(state, [state.item.id]),
      assert: async (state, { isRejected }) => {
        expect(isRejected).toBe(true);
        expect((await getItem(state.database, state.item.id)).deletedAt).toBeNull();
        expect(await listAlertStates(state)).toEqual(['scheduled']);
      },
    });
  });
});

describe('restoreItems', () => {
  it('returns the item exactly as it was', async () => {
    const state = await arrangeTrashedItem();
    state.services.clock.advanceDays(1);

    await restoreItems(state, [state.item.id]);

    expect(await listItemRecords(state.database, [state.item.id])).toEqual([state.item]);
  });

  it.each([
    [6, 'scheduled'],
    [8, 'cancelled'],
  ])('after %i days leaves the alert %s', async (dayCount, expectedState) => {
    const state = await arrangeTrashedItem();
    state.services.clock.advanceDays(dayCount);

    await restoreItems(state, [state.item.id]);

    expect(await listAlertStates(state)).toEqual([expectedState]);
  });

  it('changes nothing when any step fails', async () => {
    await failEachStep({
      arrange: arrangeTrashedItem,
      act: state => restoreItems(state, [state.item.id]),
      assert: async (state, { isRejected }) => {
        expect(isRejected).toBe(true);
        expect((await getItem(state.database, state.item.id)).deletedAt).toBe(NOW);
        expect(await listAlertStates(state)).toEqual(['cancelled']);
      },
    });
  });
});

describe('deleteItemsPermanently', () => {
  it('removes every row and file of the item', async () => {
    const state = await arrangeTrashedItem();

    await deleteItemsPermanently(state, [state.item.id]);

    expect(await listNonEmptyTables(state)).toEqual([]);
    expect(state.services.fileSystem.listFiles()).toEqual([]);
  });

  it('leaves an active item alone', async () => {
    const state = await arrangeActiveItem();

    await deleteItemsPermanently(state, [state.item.id]);

    expect(await listNonEmptyTables(state)).toEqual(ITEM_TABLES);
    expect(state.services.fileSystem.listFiles()).toHaveLength(2);
  });

  it('never leaves part of an item when a step fails', async () => {
    await failEachStep({
      arrange: arrangeTrashedItem,
      act: state => deleteItemsPermanently(state, [state.item.id]),
      assert: expectIntactOrDeleted,
    });
  });
});

describe('purgeExpiredItems', () => {
  it.each([
    ['2027-01-16T12:00:00.000Z', ITEM_TABLES],
    ['2027-01-16T12:00:00.001Z', []],
  ])('applies a retention of 7 days at %s', async (time, expectedTables) => {
    const state = await arrangeTrashedItem();
    await updateSettings(state, { trashRetentionDays: 7 });
    state.services.clock.setTime(time);

    await purgeExpiredItems(state);

    expect(await listNonEmptyTables(state)).toEqual(expectedTables);
  });

  it('never leaves part of an item when a step fails', async () => {
    await failEachStep({
      arrange: async () => {
        const state = await arrangeTrashedItem();
        state.services.clock.advanceDays(31);
        return state;
      },
      act: purgeExpiredItems,
      assert: expectIntactOrDeleted,
    });
  });
});
