import { screen } from '@testing-library/react-native';

import { getItem } from '../../src/db/items/readItems';
import { buildField, buildValues, insertCategory, insertItem } from '../builders';
import { createTestContext } from '../createTestContext';
import { injectFault } from '../faultInjection';
import { renderApp } from '../renderApp';
import { longPressButton, pressButton, pressDialogButton, typeText } from '../userActions';

async function renderTargetChooser(context) {
  await renderApp(context);
  await longPressButton(/^Coffee/);
  await pressButton('Move');
}

/** Opens the mapping for moving the item "Coffee" from Purchases to Food. */
async function renderMapping(sourceFields, targetFields, values) {
  const context = await createTestContext();
  const purchases = await insertCategory(context, 'Purchases', sourceFields);
  const food = await insertCategory(context, 'Food', targetFields);
  const item = await insertItem(context, purchases, { Title: 'Coffee', ...values });
  await renderTargetChooser(context);
  await pressButton('Food');
  return {
    ...context,
    food,
    getValues: async () => (await getItem(context.database, item.id)).values,
  };
}

it('moves an item with the value of a field that the target lacks', async () => {
  await renderMapping([buildField('Shop', 'text')], [], { Shop: 'Roastery' });

  await pressButton('Move');
  await pressButton(/^Coffee, Food/);

  expect(screen.getByText('1 item moved to “Food”')).toBeOnTheScreen();
  expect(screen.getByText('Roastery')).toBeOnTheScreen();
});

it('shows the destination of each field that holds data', async () => {
  const sourceFields = [
    buildField('Price', 'amount'),
    buildField('Shop', 'text'),
    buildField('Note', 'text'),
  ];

  await renderMapping(sourceFields, [buildField('price', 'amount')], {
    Price: 5,
    Shop: 'Roastery',
  });

  expect(screen.getByRole('button', { name: 'Price, → price, 1 value' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Shop, New field, 1 value' })).toBeOnTheScreen();
  expect(screen.queryByText('Note')).toBeNull();
});

it('moves a value into the chosen field', async () => {
  const { food, getValues } = await renderMapping(
    [buildField('Shop', 'text')],
    [buildField('Store', 'text')],
    { Shop: 'Roastery' },
  );

  await pressButton('Shop');
  await pressButton('Store');
  await pressButton('Move');

  expect(await getValues()).toEqual(buildValues(food, { Title: 'Coffee', Store: 'Roastery' }));
});

it('says that a field with another unit does not convert numbers', async () => {
  const [grams, kilograms] = ['g', 'kg'].map(unit =>
    buildField('Weight', 'number', { options: { unit } }),
  );
  await renderMapping([grams], [kilograms], { Weight: 250 });

  await pressButton('Weight');

  expect(screen.getByText('Numbers aren’t converted from g to kg')).toBeOnTheScreen();
});

it('drops a field after a confirmation that names the count', async () => {
  const { food, getValues } = await renderMapping([buildField('Shop', 'text')], [], {
    Shop: 'Roastery',
  });
  await pressButton('Shop');
  await pressButton('Don’t keep');
  await pressButton('Move');
  expect(screen.getByText('This permanently deletes Shop (1 value).')).toBeOnTheScreen();

  await pressDialogButton('Move');

  expect(await getValues()).toEqual(buildValues(food, { Title: 'Coffee' }));
});

describe('with another statistics date in the target', () => {
  function renderDateMapping() {
    const [bought, stocked] = ['Bought', 'Stocked'].map(label =>
      buildField(label, 'date', { options: { isStatisticsDate: true } }),
    );
    return renderMapping([bought], [stocked], { Bought: '2026-05-01' });
  }

  it('moves nothing if the change of dates is declined', async () => {
    const { getValues } = await renderDateMapping();
    const initialValues = await getValues();

    await pressButton('Move');
    await pressDialogButton('Cancel');

    expect(await getValues()).toEqual(initialValues);
  });

  it('offers to keep the dates', async () => {
    const { food, getValues } = await renderDateMapping();

    await pressButton('Keep their dates');
    await pressButton('Move');

    expect(await getValues()).toEqual(
      buildValues(food, { Title: 'Coffee', Stocked: '2026-05-01' }),
    );
  });
});

it('names the field limit and disables Move beyond it', async () => {
  const targetFields = Array.from({ length: 99 }, (_, index) =>
    buildField(`Field ${index}`, 'number'),
  );

  await renderMapping([buildField('Shop', 'text')], targetFields, { Shop: 'Roastery' });

  expect(screen.getByText(/^A category can have up to 100 fields/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Move' })).toBeDisabled();
});

it('shows a failed move and keeps the mapping', async () => {
  const { services } = await renderMapping([buildField('Shop', 'text')], [], { Shop: 'Roastery' });
  await injectFault(services, { pattern: /^COMMIT/, error: new Error('database or disk is full') });

  await pressButton('Move');

  expect(screen.getByText(/^There isn’t enough storage/)).toBeOnTheScreen();
  expect(screen.getByText('1 field will be added to “Food”.')).toBeOnTheScreen();
});

it('offers to create a category if there is no other', async () => {
  const context = await createTestContext();
  await insertItem(context, await insertCategory(context, 'Purchases'), { Title: 'Coffee' });
  await renderTargetChooser(context);

  await pressButton('Create category');
  await typeText('Name', 'Drinks');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Drinks' })).toBeOnTheScreen();
});
