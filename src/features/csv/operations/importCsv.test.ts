import { buildAmount, buildField, insertCategory } from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import {
  buildColumnText,
  importPlan,
  listStoredValues,
  planText,
} from '../../../../test/csv/csvSteps';
import { failEachStep } from '../../../../test/faultInjection';
import { setTimeZone } from '../../../../test/timeZone';
import { getCategory, listCategories, writeCategory } from '../../../db/categoryRepository';
import { countItems } from '../../../db/lists/itemListRepository';
import { parseCsvFile } from './parseCsvFile';
import { planImport } from './planImport';
import { readCsvFile } from './readCsvFile';

const TEXT_WITH_PROBLEM = 'Name,Size\nPan,1\n,2\nPot,3';

async function readStoredData({ database }) {
  return {
    categories: await listCategories(database),
    itemCount: await countItems(database, { kind: 'all' }),
  };
}

async function importPickedFile(context) {
  const file = await readCsvFile(context, await context.services.documentPicker.pickDocument());
  const table = await parseCsvFile(context, { file, format: { encoding: 'UTF-8' } });
  return importPlan(context, await planImport(context, { fileName: file.name, table }));
}

it('stores one item for each row, listed in the file’s order', async () => {
  const context = await createTestContext();

  const { category } = await importPlan(
    context,
    await planText('Name,Price,Zip\nPan,$20,08123\nPot,,'),
  );

  expect(await listStoredValues(context, category)).toEqual([
    {
      Name: { type: 'text', text: 'Pan' },
      Price: buildAmount(20),
      Zip: { type: 'text', text: '08123' },
    },
    { Name: { type: 'text', text: 'Pot' } },
  ]);
});

it('keeps November 1 in America/New_York', async () => {
  setTimeZone('America/New_York');
  const context = await createTestContext();

  const { category } = await importPlan(context, await planText('Name,Bought\nKettle,2026-11-01'));

  expect(await listStoredValues(context, category)).toMatchObject([
    { Bought: { day: '2026-11-01' } },
  ]);
});

it('refuses problem rows unless the user leaves them out', async () => {
  const context = await createTestContext();

  await expect(importPlan(context, await planText(TEXT_WITH_PROBLEM))).rejects.toThrow(
    'csvHasProblems',
  );
});

it('reports the rows that it left out', async () => {
  const context = await createTestContext();

  const result = await importPlan(context, await planText(TEXT_WITH_PROBLEM), {
    skipsProblemRows: true,
  });

  expect(result).toMatchObject({ itemCount: 2, skippedRowNumbers: [3] });
});

it('refuses a new category whose name is in use', async () => {
  const context = await createTestContext();
  await insertCategory(context, 'Gear');

  await expect(
    importPlan(context, await planText('Name\nPan'), { categoryName: ' gear' }),
  ).rejects.toThrow('categoryNameTaken');
});

it('keeps a field that was added after the review', async () => {
  const context = await createTestContext();
  const gear = await insertCategory(context, 'Gear');
  const plan = await planText('Title,Room\nPan,Kitchen', gear);
  await context.database.runTransaction(transaction =>
    writeCategory(transaction, { ...gear, fields: [...gear.fields, buildField('Notes', 'text')] }),
  );

  await importPlan(context, plan);

  const { fields } = await getCategory(context.database, gear.id);
  expect(fields.map(field => field.label)).toEqual(['Title', 'Notes', 'Room']);
});

it('reports progress after each batch', async () => {
  const plan = await planText(buildColumnText('Size', Array(501).fill('1')));
  const onProgress = jest.fn();

  await importPlan(await createTestContext(), plan, { task: { onProgress } });

  expect(onProgress.mock.calls).toEqual([
    [{ completedCount: 500, totalCount: 501 }],
    [{ completedCount: 501, totalCount: 501 }],
  ]);
});

it('changes nothing when it is cancelled after a batch', async () => {
  const context = await createTestContext();
  const controller = new AbortController();
  const task = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(importPlan(context, await planText('Name\nPan'), { task })).rejects.toThrow(
    'cancelled',
  );
  expect(await readStoredData(context)).toEqual({ categories: [], itemCount: 0 });
});

it('changes nothing when the disk is full', async () => {
  const context = await createTestContext();
  const plan = await planText(buildColumnText('Notes', ['x'.repeat(40_000)]));
  await context.services.sqlite.fillDisk();

  await expect(importPlan(context, plan)).rejects.toThrow('storageFull');
  expect(await readStoredData(context)).toEqual({ categories: [], itemCount: 0 });
});

it('changes nothing when any step fails', async () => {
  await failEachStep({
    // A failed removal of the staging copy does not fail the import.
    pattern: /^(?!remove )/,
    async arrange() {
      const context = await createTestContext();
      const gear = await insertCategory(context, 'Gear', [
        buildField('State', 'dropdown', { options: { choices: ['New'] } }),
      ]);
      const content = 'Title,State,Tags,Expiry\nTent,Used,camping,2027-03-01';
      context.services.documentPicker.queueDocument({ name: 'Gear.csv', content });
      return { ...context, gear };
    },
    act: importPickedFile,
    async assert(state, { isRejected }) {
      expect(isRejected).toBe(true);
      expect(await readStoredData(state)).toEqual({ categories: [state.gear], itemCount: 0 });
    },
  });
});
