import { screen } from '@testing-library/react-native';

import { getItem, listCategoryItemIds } from '../../src/db/items/readItems';
import { setItemValue } from '../../src/features/items/operations/setItemValue';
import { buildAlertDate, buildField, buildValues, insertCategory } from '../builders';
import { createTestContext } from '../createTestContext';
import { renderApp } from '../renderApp';
import { runAndFlush } from '../timers';
import { pickDate, pressButton, pressDialogButton, toggleSwitch, typeText } from '../userActions';
import { chooseItemAction, renderItemDetail, renderNewItemEditor } from './itemActions';

describe('saving', () => {
  it('stores the value of each input', async () => {
    const { database, category } = await renderNewItemEditor([
      buildField('Note', 'text'),
      buildField('Temperature', 'number'),
      buildField('Warranty', 'alertDate'),
      buildField('Phone', 'phone'),
      buildField('Registered', 'switch'),
      buildField('Box kept', 'checkbox'),
    ]);

    await typeText('Title', 'Freezer');
    await typeText('Note', 'First line\nSecond line');
    await typeText('Temperature', '-18.5');
    await pickDate(/^Warranty/, '2028-03-04');
    await typeText('Phone', '+1 555-0100');
    await toggleSwitch('Registered');
    await pressButton('Box kept');
    await pressButton('Save');

    const [itemId] = await listCategoryItemIds(database, category.id);
    expect((await getItem(database, itemId)).values).toEqual(
      buildValues(category, {
        Title: 'Freezer',
        Note: 'First line\nSecond line',
        Temperature: -18.5,
        Warranty: '2028-03-04',
        Phone: '+1 555-0100',
        Registered: true,
        'Box kept': true,
      }),
    );
  });

  it('opens a new item from its confirmation', async () => {
    await renderNewItemEditor([]);
    await typeText('Title', 'Kettle');
    await pressButton('Save');

    await pressButton('View');

    expect(screen.getByRole('heading', { name: 'Kettle' })).toBeOnTheScreen();
  });

  it('blocks an invalid email with an inline error', async () => {
    const { database, item } = await renderItemDetail([buildField('Email', 'email')], {
      Email: 'help@example.com',
    });
    await pressButton('Edit');

    await typeText('Email', 'abc');
    await pressButton('Save');

    expect(
      screen.getByRole('alert', { name: 'Enter an address like name@example.com' }),
    ).toBeOnTheScreen();
    expect((await getItem(database, item.id)).values).toEqual(item.values);
  });

  it('shows an edit on the detail screen', async () => {
    await renderItemDetail([], {});
    await pressButton('Edit');

    await typeText('Title', 'Teapot');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Teapot' })).toBeOnTheScreen();
  });

  it('keeps an untouched value that changed while the editor was open', async () => {
    const field = buildField('Expiry', 'alertDate');
    const app = await renderItemDetail([field], { Expiry: '2027-02-01' });
    await pressButton('Edit');
    await typeText('Title', 'Teapot');
    const value = buildAlertDate('2027-06-01', [0]);
    await runAndFlush(() => setItemValue(app, { itemId: app.item.id, fieldId: field.id, value }));

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Teapot' })).toBeOnTheScreen();
    expect(screen.getByText('Jun 1, 2027')).toBeOnTheScreen();
  });

  it('keeps the draft and stores nothing when the disk is full', async () => {
    const { database, services, category } = await renderNewItemEditor([
      buildField('Note', 'text'),
    ]);
    await typeText('Title', 'Kettle');
    await typeText('Note', 'a'.repeat(40_000));
    await services.sqlite.fillDisk();

    await pressButton('Save');

    expect(screen.getByText(/isn’t enough storage/)).toBeOnTheScreen();
    await pressDialogButton('OK');
    expect(screen.getByDisplayValue('Kettle')).toBeOnTheScreen();
    expect(await listCategoryItemIds(database, category.id)).toEqual([]);
  });
});

it('asks before discarding typed text', async () => {
  await renderNewItemEditor([]);
  await typeText('Title', 'Kettle');

  await pressButton('Cancel');
  await pressDialogButton('Keep editing');

  expect(screen.getByDisplayValue('Kettle')).toBeOnTheScreen();
});

it('continues with a category that was created from the category step', async () => {
  const context = await createTestContext();
  await insertCategory(context, 'Books');
  await renderNewItemEditor([], context);
  await pressButton('Create category');
  await typeText('Name', 'Plants');
  await pressButton('Save');

  await pressButton('Add item');

  expect(screen.getByRole('button', { name: 'Category, Plants' })).toBeOnTheScreen();
});

describe('switching the category', () => {
  async function renderBookDraft() {
    const context = await createTestContext();
    await insertCategory(context, 'Books', [buildField('Author', 'text')]);
    await insertCategory(context, 'Food', [buildField('Brand', 'text')]);
    await renderApp(context);
    await pressButton('Add item');
    await pressButton('Books');
    await typeText('Title', 'Kokoro');
  }

  async function switchToFood() {
    await pressButton('Category, Books');
    await pressButton('Food');
  }

  it('keeps the title', async () => {
    await renderBookDraft();

    await switchToFood();

    expect(screen.getByLabelText('Brand')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Kokoro')).toBeOnTheScreen();
  });

  it('still asks before discarding the kept text', async () => {
    await renderBookDraft();
    await switchToFood();

    await pressButton('Cancel');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('asks before clearing text that the other category cannot hold', async () => {
    await renderBookDraft();
    await typeText('Author', 'Sōseki');

    await switchToFood();

    expect(screen.getByText(/will be cleared: Author$/)).toBeOnTheScreen();
    await pressDialogButton('Cancel');
    expect(screen.getByDisplayValue('Sōseki')).toBeOnTheScreen();
  });
});

describe('an item whose current price comes from an entry', () => {
  function renderRepeatedItem() {
    return renderItemDetail(
      [buildField('Price', 'amount', { isRepeatable: true })],
      { Price: 16 },
      { entries: [{ day: '2027-01-09', values: { Price: 21 } }] },
    );
  }

  it('labels its own price as initial', async () => {
    await renderRepeatedItem();

    await pressButton('Edit');

    expect(screen.getByLabelText('Price · Initial')).toHaveDisplayValue('16.00');
  });

  it('opens the entry from its link', async () => {
    await renderRepeatedItem();
    await pressButton('Edit');

    await pressButton('Latest entry: $21.00');

    expect(screen.getByDisplayValue('21.00')).toBeOnTheScreen();
  });

  it('is duplicated with the current price as its own', async () => {
    await renderRepeatedItem();
    await chooseItemAction('Duplicate');

    await typeText('Title', 'Teapot');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Teapot' })).toBeOnTheScreen();
    expect(screen.getByText('$21.00')).toBeOnTheScreen();
    expect(screen.queryByText('Price · Latest entry')).toBeNull();
  });
});
