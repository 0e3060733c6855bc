import {
  buildField,
  buildItemRecord,
  getField,
  insertCategory,
  insertItem,
  insertItemRecords,
  writePhoto,
} from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { failEachStep } from '../../../../test/faultInjection';
import { countItemsByCategory } from '../../../db/categoryRepository';
import { getItem } from '../../../db/items/readItems';
import { createRawSql, sql } from '../../../db/sql';
import { DROP_FIELD } from '../../../domain/move/fieldOverrides';
import { moveItems } from './moveItems';

async function readStorage({ database, services }) {
  const rowsByTable = {};
  for (const { name } of await database.execute(
    sql`SELECT name FROM sqlite_schema WHERE type = 'table'`,
  )) {
    rowsByTable[name] = await database.execute(createRawSql(`SELECT * FROM ${name}`));
  }
  return { rowsByTable, files: services.fileSystem.listFiles() };
}

async function arrangeLargeMove(itemCount) {
  const context = await createTestContext();
  const source = await insertCategory(context, 'Source');
  const target = await insertCategory(context, 'Target');
  const records = Array.from({ length: itemCount }, (_, index) =>
    buildItemRecord(source, { Title: `Item ${index}` }),
  );
  await insertItemRecords(context, records);
  return {
    context,
    source,
    request: { itemIds: records.map(({ id }) => id), targetCategoryId: target.id, overrides: {} },
  };
}

it('changes no row and no file unless it commits, whichever step fails', async () => {
  await failEachStep({
    async arrange() {
      const context = await createTestContext();
      const source = await insertCategory(context, 'Source', [
        buildField('Price', 'amount', { isRepeatable: true }),
        buildField('Expiry', 'alertDate'),
        buildField('Photos', 'photo'),
      ]);
      const target = await insertCategory(context, 'Target');
      const item = await insertItem(
        context,
        source,
        { Title: 'Tea', Price: 5, Expiry: '2027-03-01', Photos: [await writePhoto(context)] },
        { entries: [{ day: '2027-01-09', values: { Price: 6 } }] },
      );
      const overrides = { [getField(source, 'Photos').id]: DROP_FIELD };
      const request = { itemIds: [item.id], targetCategoryId: target.id, overrides };
      return { ...context, request, initialStorage: await readStorage(context) };
    },
    act: state => moveItems(state, state.request),
    async assert(state, { isRejected, failedStep }) {
      if (isRejected) {
        expect(await readStorage(state)).toEqual(state.initialStorage);
      } else {
        const item = await getItem(state.database, state.request.itemIds[0]);
        expect(failedStep).toMatch(/\.jpg$/);
        expect(item.categoryId).toBe(state.request.targetCategoryId);
      }
    },
  });
});

it('rejects a move that would give the target 101 fields', async () => {
  const context = await createTestContext();
  const source = await insertCategory(context, 'Source', [buildField('Brand', 'text')]);
  const targetFields = Array.from({ length: 99 }, (_, index) =>
    buildField(`Field ${index}`, 'text'),
  );
  const target = await insertCategory(context, 'Target', targetFields);
  const item = await insertItem(context, source, { Title: 'Boots', Brand: 'North' });

  const result = moveItems(context, {
    itemIds: [item.id],
    targetCategoryId: target.id,
    overrides: {},
  });

  await expect(result).rejects.toMatchObject({ code: 'tooManyFields', params: { max: 100 } });
});

it('reports progress after each batch', async () => {
  const { context, request } = await arrangeLargeMove(501);
  const onProgress = jest.fn();

  await moveItems(context, { ...request, task: { onProgress } });

  expect(onProgress.mock.calls.flat()).toEqual([
    { completedCount: 500, totalCount: 501 },
    { completedCount: 501, totalCount: 501 },
  ]);
});

it('moves no item if it is cancelled after the first batch', async () => {
  const { context, source, request } = await arrangeLargeMove(501);
  const controller = new AbortController();

  const result = moveItems(context, {
    ...request,
    task: { signal: controller.signal, onProgress: () => controller.abort() },
  });

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect((await countItemsByCategory(context.database))[source.id]).toBe(501);
});
