import { exportBytes, restoreBytes } from '../../../../test/backup/backupSteps';
import {
  cloneEarlierDevice,
  editItem,
  mergeDevice,
  readLabeledItem,
} from '../../../../test/backup/twoDevices';
import {
  buildAmount,
  buildField,
  buildValues,
  getField,
  insertCategory,
  insertItem,
} from '../../../../test/builders';
import { buildFieldDeletion, buildFieldUpdate } from '../../../../test/categoryEdits';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { getCategory } from '../../../db/categoryRepository';
import { applyFieldEdit, createCategoryEdit } from '../../../domain/categoryEdit';
import { getDefaultConfiguration } from '../../../domain/field';
import { createFieldEdit } from '../../../domain/fieldEdit';
import { saveCategory } from '../../categories/operations/saveCategory';
import { saveEntry } from '../../history/operations/saveEntry';
import { moveItems } from '../../move/operations/moveItems';

let laterDevice: TestContext;

beforeEach(async () => {
  laterDevice = await createTestContext();
});

describe('an item that was moved with Price mapped to Cost', () => {
  async function createMovedItem() {
    const price = buildField('Price', 'amount', { isRepeatable: true });
    const cost = buildField('Cost', 'amount', { isRepeatable: true });
    const source = await insertCategory(laterDevice, 'Purchases', [price]);
    const target = await insertCategory(laterDevice, 'Electronics', [cost]);
    const item = await insertItem(laterDevice, source, { Title: 'TV', Price: 500 });
    const earlierDevice = await cloneEarlierDevice(laterDevice);
    const request = { itemIds: [item.id], targetCategoryId: target.id };
    await moveItems(laterDevice, { ...request, overrides: { [price.id]: cost.id } });
    return { earlierDevice, source, request, itemId: item.id };
  }

  it('holds its amount once on the other device', async () => {
    const { earlierDevice, itemId } = await createMovedItem();

    await mergeDevice(laterDevice, earlierDevice);

    expect((await readLabeledItem(earlierDevice, itemId)).values).toEqual({
      Cost: buildAmount(500),
    });
  });

  it('holds its amount once if both devices also edited it', async () => {
    const { earlierDevice, itemId } = await createMovedItem();
    await editItem(earlierDevice, itemId, { Price: 480 });
    await editItem(laterDevice, itemId, { Cost: 450 });

    await mergeDevice(laterDevice, earlierDevice);

    expect((await readLabeledItem(earlierDevice, itemId)).values).toEqual({
      Cost: buildAmount(450),
    });
  });

  it('holds its amount once if the other device moved it without that mapping', async () => {
    const { earlierDevice, request, itemId } = await createMovedItem();
    await moveItems(earlierDevice, { ...request, overrides: {} });

    await mergeDevice(earlierDevice, laterDevice);

    expect((await readLabeledItem(laterDevice, itemId)).values).toEqual({ Cost: buildAmount(500) });
  });

  it('takes an entry of the other device into the same field', async () => {
    const { earlierDevice, source, itemId } = await createMovedItem();
    const values = buildValues(source, { Price: 30 });
    await saveEntry(earlierDevice, { itemId, day: '2027-01-09', note: '', values });

    await mergeDevice(earlierDevice, laterDevice);

    expect((await readLabeledItem(laterDevice, itemId)).entries).toEqual([
      { Cost: buildAmount(30) },
    ]);
  });
});

it('holds each amount once after a move onto the label of another field', async () => {
  const buildAmountFields = labels => labels.map(label => buildField(label, 'amount'));
  const [price, paid] = buildAmountFields(['Price', 'Paid']);
  const [listPrice, newPrice] = buildAmountFields(['List price', 'Price']);
  const source = await insertCategory(laterDevice, 'Wishlist', [price, paid]);
  const target = await insertCategory(laterDevice, 'Owned', [listPrice, newPrice]);
  const item = await insertItem(laterDevice, source, { Title: 'TV', Price: 600, Paid: 500 });
  const earlierDevice = await cloneEarlierDevice(laterDevice);
  const overrides = { [price.id]: listPrice.id, [paid.id]: newPrice.id };
  await moveItems(laterDevice, { itemIds: [item.id], targetCategoryId: target.id, overrides });

  await mergeDevice(earlierDevice, laterDevice);

  expect((await readLabeledItem(laterDevice, item.id)).values).toEqual({
    'List price': buildAmount(600),
    Price: buildAmount(500),
  });
});

it('adds one field for the same move on both devices', async () => {
  const source = await insertCategory(laterDevice, 'Purchases', [buildField('Price', 'amount')]);
  const target = await insertCategory(laterDevice, 'Coffee');
  const item = await insertItem(laterDevice, source, { Title: 'Beans', Price: 10 });
  const earlierDevice = await cloneEarlierDevice(laterDevice);
  for (const device of [earlierDevice, laterDevice]) {
    await moveItems(device, { itemIds: [item.id], targetCategoryId: target.id, overrides: {} });
  }

  await mergeDevice(laterDevice, earlierDevice);

  const { category } = await readLabeledItem(earlierDevice, item.id);
  expect(category.fields.map(field => field.label)).toEqual(['Title', 'Price']);
});

it('keeps the unit of an entry whose item was moved', async () => {
  const buildWeight = unit =>
    buildField('Weight', 'number', { isRepeatable: true, options: { unit } });
  const source = await insertCategory(laterDevice, 'Bulk', [buildWeight('kg')]);
  const target = await insertCategory(laterDevice, 'Food', [buildWeight('g')]);
  const { id: itemId } = await insertItem(laterDevice, source, { Title: 'Rice' });
  const earlierDevice = await cloneEarlierDevice(laterDevice);
  const values = buildValues(source, { Weight: 2 });
  await saveEntry(earlierDevice, { itemId, day: '2027-01-09', note: '', values });
  await moveItems(laterDevice, { itemIds: [itemId], targetCategoryId: target.id, overrides: {} });

  await mergeDevice(earlierDevice, laterDevice);

  const { category, entries } = await readLabeledItem(laterDevice, itemId);
  expect(Object.keys(entries[0]).map(label => getField(category, label).options.unit)).toEqual([
    'kg',
  ]);
});

it('holds the value of a retyped field once after a merge there and back', async () => {
  const { id: categoryId } = await insertCategory(laterDevice, 'Books', [
    buildField('Price', 'text'),
  ]);
  const readCategory = () => getCategory(laterDevice.database, categoryId);
  const earlierDevice = await cloneEarlierDevice(laterDevice);
  await saveCategory(
    laterDevice,
    buildFieldUpdate(await readCategory(), 'Price', getDefaultConfiguration('amount')),
  );
  const item = await insertItem(laterDevice, await readCategory(), { Title: 'Dune', Price: 20 });

  await mergeDevice(laterDevice, earlierDevice);
  await mergeDevice(earlierDevice, laterDevice);

  expect((await readLabeledItem(laterDevice, item.id)).values).toEqual({ Price: buildAmount(20) });
});

it('keeps equal values that each device entered in a different field', async () => {
  const category = await insertCategory(laterDevice, 'Books', [buildField('Price', 'amount')]);
  const item = await insertItem(laterDevice, category, { Title: 'Dune' });
  const earlierDevice = await cloneEarlierDevice(laterDevice);
  const fieldEdit = createFieldEdit(buildField('Shipping', 'amount'));
  await saveCategory(earlierDevice, applyFieldEdit(createCategoryEdit(category), fieldEdit));
  await editItem(earlierDevice, item.id, { Shipping: 10 });
  await editItem(laterDevice, item.id, { Price: 10 });

  await mergeDevice(earlierDevice, laterDevice);

  expect((await readLabeledItem(laterDevice, item.id)).values).toEqual({
    Price: buildAmount(10),
    Shipping: buildAmount(10),
  });
});

it('brings back the value of a deleted field on an item that was edited since', async () => {
  const category = await insertCategory(laterDevice, 'Tools', [buildField('Serial', 'text')]);
  const item = await insertItem(laterDevice, category, { Title: 'Drill', Serial: 'SN-1' });
  const earlierDevice = await cloneEarlierDevice(laterDevice);
  await saveCategory(laterDevice, buildFieldDeletion(category, 'Serial'));
  await editItem(laterDevice, item.id, { Title: 'Cordless drill' });

  await mergeDevice(earlierDevice, laterDevice);

  expect((await readLabeledItem(laterDevice, item.id)).values.Serial.text).toBe('SN-1');
});

it('keeps an edit of an item from a device whose clock is ahead', async () => {
  const device = await createTestContext();
  laterDevice.services.clock.advanceDays(1);
  const category = await insertCategory(laterDevice, 'Books', [buildField('Price', 'amount')]);
  const item = await insertItem(laterDevice, category, { Title: 'Dune', Price: 10 });
  const bytes = await exportBytes(laterDevice);
  await restoreBytes(device, bytes);
  await editItem(device, item.id, { Price: 25 });

  await restoreBytes(device, bytes);

  expect((await readLabeledItem(device, item.id)).values.Price).toEqual(buildAmount(25));
});
