import { buildAmount, buildField, insertCategory, insertItem } from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { listItemDetails } from '../../../db/items/readItems';
import { setEntryValue } from './setEntryValue';

const price = buildField('Price', 'amount', { isRepeatable: true, isRequired: true });

/** Returns an item that cost 4 and has one entry, after that entry's price is set to `value`. */
async function setEntryPrice(value) {
  const context = await createTestContext();
  const category = await insertCategory(context, 'Food', [price]);
  const entries = [{ day: '2027-01-09', values: { Price: 5 } }];
  const item = await insertItem(context, category, { Title: 'Coffee', Price: 4 }, { entries });
  await setEntryValue(context, { entryId: item.entries[0].id, fieldId: price.id, value });
  return (await listItemDetails(context.database, [item.id]))[0];
}

it('changes the current value, and not the item’s own', async () => {
  expect(await setEntryPrice(buildAmount(6))).toMatchObject({
    values: { [price.id]: { scaled: 400 } },
    currentValues: { [price.id]: { scaled: 600 } },
  });
});

it.each([
  ['an empty required value', null],
  ['a value of another type', { type: 'text', text: 'five' }],
])('rejects %s', async (_name, value) => {
  await expect(setEntryPrice(value)).rejects.toMatchObject({ code: 'invalidValue' });
});
