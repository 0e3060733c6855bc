import {
  buildField,
  buildItemRecord,
  insertCategory,
  insertItemRecords,
} from '../../test/builders';
import { createTestContext } from '../../test/createTestContext';
import { createId } from '../domain/id';
import { countChangesByField, listChangesAfter } from './changeLogRepository';

const shop = buildField('Shop', 'text');
const brand = buildField('Brand', 'text');

async function createFixture() {
  const context = await createTestContext();
  const category = await insertCategory(context, 'Things', [shop, brand]);
  const item = buildItemRecord(category, { Title: 'Kettle' });
  const buildChange = (field, text, changedAt) => ({
    id: createId(),
    itemId: item.id,
    fieldId: field.id,
    oldValue: null,
    newValue: { type: 'text', text },
    changedAt,
  });
  const changes = [
    buildChange(shop, 'first', 1),
    buildChange(brand, 'second', 2),
    buildChange(shop, 'third', 2),
  ];
  await insertItemRecords(context, [{ ...item, changes }]);

  async function listTexts(fieldId, cursor, limit) {
    const page = await listChangesAfter(
      context.database,
      { itemId: item.id, fieldId },
      cursor,
      limit,
    );
    return page.map(change => change.newValue.text);
  }
  return { ...context, item, changes, listTexts };
}

it('lists the newest changes up to the limit', async () => {
  const { listTexts } = await createFixture();

  expect(await listTexts(null, null, 2)).toEqual(['third', 'second']);
});

it('continues after a cursor between changes of the same time', async () => {
  const { changes, listTexts } = await createFixture();

  expect(await listTexts(null, changes[2], 10)).toEqual(['second', 'first']);
});

it('filters by field', async () => {
  const { listTexts } = await createFixture();

  expect(await listTexts(shop.id, null, 10)).toEqual(['third', 'first']);
});

it('counts the changes of each field', async () => {
  const { database, item } = await createFixture();

  expect(await countChangesByField(database, item.id)).toEqual({ [shop.id]: 2, [brand.id]: 1 });
});
