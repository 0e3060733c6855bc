import { screen } from '@testing-library/react-native';

import { getItem, listItemRecords } from '../../src/db/items/readItems';
import type { Field } from '../../src/domain/field';
import { setItemValue } from '../../src/features/items/operations/setItemValue';
import {
  buildAmount,
  buildField,
  buildValue,
  insertCategory,
  insertItem,
  type ItemOverrides,
  type ValueInput,
} from '../builders';
import { createTestContext } from '../createTestContext';
import { renderApp } from '../renderApp';
import { openTab, pickDate, pressButton, typeText } from '../userActions';
import { renderItemDetail } from './itemActions';

const price = buildField('Price', 'amount');
const shop = buildField('Shop', 'text');

/** Opens the detail screen of an item that cost $16.00 before `edits`. */
async function renderEditedItem(edits: [Field, ValueInput][], overrides: ItemOverrides = {}) {
  const context = await createTestContext();
  const category = await insertCategory(context, 'Things', [price, shop]);
  const item = await insertItem(context, category, { Title: 'Kettle', Price: 16 }, overrides);
  for (const [field, input] of edits) {
    await setItemValue(context, {
      itemId: item.id,
      fieldId: field.id,
      value: buildValue(field, input),
    });
  }
  await renderApp(context);
  if (item.deletedAt !== null) await openTab(/^Trash/);
  await pressButton('Kettle');
  return { readPrice: async () => (await getItem(context.database, item.id)).values[price.id] };
}

it('shows only the change log for a category without entries', async () => {
  await renderItemDetail([price], {});

  expect(screen.getByText('No changes yet')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Entries|Add entry)$/)).toBeNull();
});

it('lists an edit with its old and new value', async () => {
  await renderItemDetail([{ ...price, isRepeatable: true }], { Price: 16 });
  await pressButton('Edit');
  await typeText('Price', '18.5');
  await pressButton('Save');

  await pressButton('Changes');

  expect(screen.getByText('$16.00 → $18.50')).toBeOnTheScreen();
});

it('filters the changes by field', async () => {
  await renderEditedItem([
    [price, 18],
    [shop, 'Market'],
  ]);

  await pressButton('Shop');

  expect(screen.getByText('Not set → Market')).toBeOnTheScreen();
  expect(screen.queryByText('$16.00 → $18.00')).toBeNull();
});

it('shows older changes in the full list', async () => {
  await renderEditedItem([1, 2, 3, 4, 5, 6].map(amount => [price, amount]));

  await pressButton('Show all changes, 6');

  expect(screen.getByText('$16.00 → $1.00')).toBeOnTheScreen();
});

it('restores an old value', async () => {
  const { readPrice } = await renderEditedItem([[price, 18]]);
  await pressButton(/^Price, From/);

  await pressButton('Restore this value');

  expect(await readPrice()).toEqual(buildAmount(16));
});

it('undoes a restored value', async () => {
  const { readPrice } = await renderEditedItem([[price, 18]]);
  await pressButton(/^Price, From/);
  await pressButton('Restore this value');

  await pressButton('Undo');

  expect(await readPrice()).toEqual(buildAmount(18));
});

it('does not offer to restore a value of a trashed item', async () => {
  await renderEditedItem([[price, 18]], { deletedAt: Date.parse('2027-01-09T00:00:00Z') });

  await pressButton(/^Price, From/);

  expect(screen.getByText('Before')).toBeOnTheScreen();
  expect(screen.queryByText('Restore this value')).toBeNull();
});

describe('an edited entry', () => {
  async function renderEditedEntry() {
    const entries = [{ day: '2027-01-05', values: { Price: 21 }, note: 'Sale' }];
    const fields = [{ ...price, isRepeatable: true }];
    const { database, item } = await renderItemDetail(fields, { Price: 16 }, { entries });
    await pressButton(/^Jan 5, 2027/);
    await typeText('Price', '12');
    await typeText('Note', 'Typo');
    await pressButton('Save');
    return { readRecord: async () => (await listItemRecords(database, [item.id]))[0] };
  }

  it('gets its value and note back with Undo', async () => {
    const { readRecord } = await renderEditedEntry();

    await pressButton('Undo');

    expect((await readRecord()).entries).toMatchObject([
      { values: { [price.id]: buildAmount(21) }, note: 'Sale' },
    ]);
  });

  it('gets its old value back from the change log, while the item keeps its own', async () => {
    const { readRecord } = await renderEditedEntry();
    await pressButton('Changes');
    await pressButton(/^Price \(Jan 5, 2027 entry\), From/);

    await pressButton('Restore this value');

    expect(await readRecord()).toMatchObject({
      values: { [price.id]: buildAmount(16) },
      entries: [{ values: { [price.id]: buildAmount(21) } }],
    });
  });

  it('gets its old note back from the change log', async () => {
    const { readRecord } = await renderEditedEntry();
    await pressButton('Changes');
    await pressButton(/^Note \(Jan 5, 2027 entry\), From Sale to Typo/);

    await pressButton('Restore this value');

    expect((await readRecord()).entries).toMatchObject([
      { values: { [price.id]: buildAmount(12) }, note: 'Sale' },
    ]);
  });

  it('gets its old date back from the change log', async () => {
    const { readRecord } = await renderEditedEntry();
    await pressButton(/^Jan 5, 2027/);
    await pickDate(/^Date/, '2027-01-07');
    await pressButton('Save');
    await pressButton('Changes');
    await pressButton(/^Entry date, From Jan 5, 2027 to Jan 7, 2027/);

    await pressButton('Restore this value');

    expect((await readRecord()).entries).toMatchObject([{ day: '2027-01-05' }]);
  });

  it('has no value to restore once it is deleted', async () => {
    await renderEditedEntry();
    await pressButton(/^Jan 5, 2027/);
    await pressButton('Delete entry');
    await pressButton('Changes');

    await pressButton(/^Price \(Jan 5, 2027 entry\), From/);

    expect(screen.getByText('This entry has been deleted.')).toBeOnTheScreen();
    expect(screen.queryByText('Restore this value')).toBeNull();
  });
});
