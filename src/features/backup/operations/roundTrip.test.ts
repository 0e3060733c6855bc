import { Buffer } from 'node:buffer';
import { randomBytes } from 'node:crypto';

import fc from 'fast-check';

import { buildFieldOfEveryType, createItemRecordArbitrary } from '../../../../test/arbitraries';
import {
  cloneDevice,
  exportBytes,
  insertItemsWithPhotos,
  readStoredData,
  restoreBytes,
  writeJpegPhoto,
} from '../../../../test/backup/backupSteps';
import {
  addFields,
  changeField,
  getValuesByLabel,
  removeField,
  storeCategory,
  storeStatistic,
  storeTab,
} from '../../../../test/backup/recordBuilders';
import {
  buildCategory,
  buildField,
  buildItemRecord,
  buildValues,
  getField,
  insertCategory,
  insertItem,
  insertItemRecords,
  writePhoto,
} from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { encodeJpeg } from '../../../../test/fakes/jpeg';
import { setTimeZone } from '../../../../test/timeZone';
import { saveItem } from '../../items/operations/saveItem';

describe.each([
  ['without a password', undefined, 25],
  ['with a password', '비밀 pass', 3],
])('export then restore, %s', (_, password, numRuns) => {
  const category = buildCategory('Everything', buildFieldOfEveryType());

  it('reproduces every record and photo byte', async () => {
    const recordsArbitrary = fc.array(createItemRecordArbitrary(category), { maxLength: 6 });
    const property = fc.asyncProperty(recordsArbitrary, async records => {
      const [source, target] = [await createTestContext(), await createTestContext()];
      await storeCategory(source, category);
      await insertItemsWithPhotos(source, records);

      await restoreBytes(target, await exportBytes(source, { password }), { password });

      expect(await readStoredData(target)).toEqual(await readStoredData(source));
    });
    await fc.assert(property, { numRuns });
  });
});

it('reproduces items that span several batches and chunks', async () => {
  const source = await createTestContext();
  const category = await insertCategory(source, 'Food');
  const entries = Array(11).fill({ day: '2027-01-01', values: {}, note: '우유' });
  const records = Array.from({ length: 600 }, (_, index) =>
    buildItemRecord(category, { Title: `緑茶 ${index}` }, { entries }),
  );
  await insertItemRecords(source, records);

  expect(await readStoredData(await cloneDevice(source))).toEqual(await readStoredData(source));
});

it('reproduces items that are too large to stay in memory between checking and writing', async () => {
  const source = await createTestContext();
  const category = await insertCategory(source, 'Diary');
  const entries = Array(40).fill({ day: '2027-01-01', values: {}, note: 'x'.repeat(50_000) });
  const records = Array.from({ length: 9 }, (_, index) =>
    buildItemRecord(category, { Title: `Volume ${index}` }, { entries }),
  );
  await insertItemRecords(source, records);

  expect(await readStoredData(await cloneDevice(source))).toEqual(await readStoredData(source));
});

it.each([
  ['text', 'x'.repeat(50_000)],
  ['dropdown', '🍵'.repeat(120)],
  ['tags', Array.from({ length: 100 }, (_, index) => String(index).padEnd(120, 'x'))],
  ['phone', '(1)-'],
  ['phone', '+1 (202) 555-0100 00'],
  ['email', '김@localhost'],
  ['url', 'HTTP://user@[::1]:8080'],
])('reproduces a value of type %s at the limit of format version 1', async (type, value) => {
  const source = await createTestContext();
  const category = await insertCategory(source, 'x'.repeat(40), [buildField('Value', type)]);
  await insertItem(source, category, { Title: 'x'.repeat(120), Value: value });

  expect(await readStoredData(await cloneDevice(source))).toEqual(await readStoredData(source));
});

describe('encrypted photos of 3 MB', () => {
  async function transferPhotos() {
    const [source, target] = [await createTestContext(), await createTestContext()];
    const category = await insertCategory(source, 'Art', [buildField('Photos', 'photo')]);
    const contents = [1, 2].map(() => Buffer.concat([encodeJpeg(), randomBytes(3_000_000)]));
    const photos = await Promise.all(contents.map(content => writePhoto(source, content)));
    await insertItem(source, category, { Title: 'Prints', Photos: photos });
    const readSpies = [source, target].map(({ services }) =>
      jest.spyOn(services.fileSystem, 'readBytes'),
    );

    await restoreBytes(target, await exportBytes(source, { password: 'a' }), { password: 'a' });

    const readRestoredPhoto = ({ id }) =>
      target.services.fileSystem.readFile(`/sandbox/data/photos/${id}.jpg`);
    const readLengths = readSpies.flatMap(spy => spy.mock.calls.map(([, , length]) => length));
    return { contents, restoredContents: photos.map(readRestoredPhoto), readLengths };
  }

  it('are restored with identical bytes', async () => {
    const { contents, restoredContents } = await transferPhotos();

    expect(Buffer.concat(restoredContents).equals(Buffer.concat(contents))).toBe(true);
  });

  it('are read at most 512 KiB at a time', async () => {
    const { readLengths } = await transferPhotos();

    expect(Math.max(...readLengths)).toBe(512 * 1024);
  });
});

it('accepts the password in another Unicode normalization form', async () => {
  const source = await createTestContext();
  await insertCategory(source, 'Books');
  const bytes = await exportBytes(source, { password: '비밀 café'.normalize('NFD') });

  const result = await restoreBytes(await createTestContext(), bytes, { password: '비밀 café' });

  expect(result.counts.added).toEqual({ categories: 1 });
});

it('keeps March 1 when a backup from Seoul is restored in Los Angeles', async () => {
  setTimeZone('Asia/Seoul');
  const source = await createTestContext({ now: '2027-03-01T00:05:00+09:00' });
  const category = await insertCategory(source, 'Food', [buildField('Bought', 'date')]);
  await insertItem(source, category, { Title: 'Tofu', Bought: '2027-03-01' });
  const bytes = await exportBytes(source);
  setTimeZone('America/Los_Angeles');
  const target = await createTestContext();

  await restoreBytes(target, bytes);

  const [item] = (await readStoredData(target)).items;
  expect(getValuesByLabel(category, item.values).Bought.day).toBe('2027-03-01');
  expect(item.createdDay).toBe('2027-03-01');
});

describe('data that outlived a change to its category', () => {
  async function createDevice() {
    const context = await createTestContext();
    const category = await insertCategory(context, 'Coffee', [
      buildField('Roast', 'dropdown', { options: { choices: ['Light', 'Dark'] } }),
      buildField('Price', 'amount', { isRepeatable: true }),
      buildField('Photos', 'photo'),
    ]);
    const photos = [await writeJpegPhoto(context, 'a'), await writeJpegPhoto(context, 'b')];
    const entries = [{ day: '2027-01-02', values: { Price: 6 } }];
    const item = await insertItem(
      context,
      category,
      { Title: 'Guji', Roast: 'Dark', Photos: photos },
      { entries },
    );
    const roast = { categoryId: category.id, fieldId: getField(category, 'Roast').id };
    const condition = { ...roast, fieldType: 'dropdown', operator: 'contains', value: 'Dark' };
    await storeTab(context, { name: 'Dark', conditions: [condition] });
    await storeStatistic(context, { name: 'Roasts', ...roast });
    return { ...context, category, item };
  }

  it.each([
    [
      'an empty required field',
      category => addFields(category, buildField('Shop', 'text', { isRequired: true })),
    ],
    [
      'a removed choice',
      category => changeField(category, 'Roast', { options: { choices: ['Light'] } }),
    ],
    [
      'more photos than the limit',
      category => changeField(category, 'Photos', { options: { maxPhotos: 1 } }),
    ],
    [
      'entries of a field that no longer repeats',
      category => changeField(category, 'Price', { isRepeatable: false }),
    ],
    ['a tab and a statistic that lost their field', category => removeField(category, 'Roast')],
  ])('restores %s', async (_, changeCategory) => {
    const source = await createDevice();
    await storeCategory(source, changeCategory(source.category));

    expect(await readStoredData(await cloneDevice(source))).toEqual(await readStoredData(source));
  });

  it('restores change-log rows of deleted photos', async () => {
    const source = await createDevice();
    const values = buildValues(source.category, { Title: 'Guji', Roast: 'Dark' });
    await saveItem(source, { itemId: source.item.id, categoryId: source.category.id, values });

    const [item] = (await readStoredData(await cloneDevice(source))).items;

    expect(item.changes).toMatchObject([{ oldValue: { photos: [{}, {}] }, newValue: null }]);
  });
});
