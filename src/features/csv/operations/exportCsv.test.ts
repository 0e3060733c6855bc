import {
  buildAlertDate,
  buildAmount,
  buildField,
  buildItemRecord,
  insertCategory,
  insertItem,
  insertItemRecords,
} from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { exportText } from '../../../../test/csv/csvSteps';
import { exportCsv } from './exportCsv';

async function createGear(fields = []) {
  const context = await createTestContext();
  const gear = await insertCategory(context, 'Gear/캠핑', fields);
  return { context, gear, scope: { kind: 'category', categoryId: gear.id } };
}

it('writes UTF-8 with a byte order mark and CRLF', async () => {
  const { context, gear, scope } = await createGear();
  await insertItem(context, gear, { Title: '김치, "冷蔵庫"' });

  expect(await exportText(context, scope)).toBe('\ufeffTitle\r\n"김치, ""冷蔵庫"""\r\n');
});

it.each([
  ['text', '=1+1', 'Value', "'=1+1"],
  ['text', 'a;=1+1', 'Value', '"a;=1+1"'],
  ['phone', '+82 10-5550-0100', 'Value', '"=""+82 10-5550-0100"""'],
  ['tags', ['camping', 'gear'], 'Value', '"camping, gear"'],
  ['amount', buildAmount(12.5, 'EUR'), 'Value,Value (currency)', '12.50,EUR'],
  ['amount', buildAmount(4500, 'KRW'), 'Value,Value (currency)', '4500,KRW'],
  ['number', -1.234, 'Value', '-1.2340'],
  [
    'alertDate',
    buildAlertDate('2027-03-01', [0, 3]),
    'Value,Value (alert days before)',
    '2027-03-01,"0; 3"',
  ],
  ['switch', true, 'Value', 'TRUE'],
])('writes the %s %j', async (type, value, headers, cells) => {
  const { context, gear, scope } = await createGear([
    buildField('Value', type),
    buildField('Photos', 'photo'),
  ]);
  await insertItem(context, gear, { Title: 'Tent', Value: value });

  expect(await exportText(context, scope)).toBe(`\ufeffTitle,${headers}\r\nTent,${cells}\r\n`);
});

it('escapes a header that looks like a formula', async () => {
  const { context, scope } = await createGear([buildField('=A1', 'text')]);

  expect(await exportText(context, scope)).toBe("\ufeffTitle,'=A1\r\n");
});

it('writes the current value of a repeatable field', async () => {
  const { context, gear, scope } = await createGear([
    buildField('Weight', 'number', { isRepeatable: true, options: { unit: 'kg' } }),
  ]);
  await insertItem(
    context,
    gear,
    { Title: 'Pack', Weight: 9 },
    { entries: [{ day: '2027-01-09', values: { Weight: 7 } }] },
  );

  expect(await exportText(context, scope)).toBe('\ufeffTitle,Weight (kg)\r\nPack,7\r\n');
});

it('leaves out items in Trash', async () => {
  const { context, gear, scope } = await createGear();
  await insertItem(context, gear, { Title: 'Tent' }, { deletedAt: 1 });

  expect(await exportText(context, scope)).toBe('\ufeffTitle\r\n');
});

it('writes a tab in its order, sharing columns between its categories', async () => {
  const context = await createTestContext();
  const food = await insertCategory(context, 'Food', [buildField('Shop', 'text')]);
  const books = await insertCategory(context, 'Books', [
    buildField('Pages', 'number'),
    buildField('shop', 'text'),
  ]);
  await insertItem(context, food, { Title: 'Tofu', Shop: 'Market' });
  await insertItem(context, books, { Title: 'Dune', Pages: 412, shop: 'Online' });
  const tab = {
    name: 'Everything',
    matchMode: 'any',
    conditions: [food, books].map(({ id }) => ({ operator: 'inCategory', categoryId: id })),
    sort: { by: 'title', direction: 'asc' },
  };

  expect(await exportText(context, { kind: 'tab', tab })).toBe(
    '\ufeffTitle,Category,Shop,Pages\r\nDune,Books,Online,412\r\nTofu,Food,Market,\r\n',
  );
});

it('writes every batch', async () => {
  const { context, gear, scope } = await createGear();
  await insertItemRecords(
    context,
    Array.from({ length: 501 }, () => buildItemRecord(gear, { Title: 'Peg' })),
  );

  expect(await exportText(context, scope)).toBe(`\ufeffTitle\r\n${'Peg\r\n'.repeat(501)}`);
});

it('names the file after the category and the day', async () => {
  const { context, scope } = await createGear();

  expect((await exportCsv(context, { scope })).fileName).toBe('Gear 캠핑 2027-01-09.csv');
});

it('leaves no file when it is cancelled', async () => {
  const { context, gear, scope } = await createGear();
  await insertItem(context, gear, { Title: 'Tent' });

  await expect(
    exportCsv(context, { scope, task: { signal: AbortSignal.abort() } }),
  ).rejects.toThrow('cancelled');
  expect(context.services.fileSystem.listFiles('/sandbox/cache')).toEqual([]);
});

it('reports a full disk', async () => {
  const { context, scope } = await createGear();
  context.services.fileSystem.setFreeSpace(0);

  await expect(exportCsv(context, { scope })).rejects.toThrow('storageFull');
});
