import { screen } from '@testing-library/react-native';

import { listTabs } from '../../src/db/tabRepository';
import { buildCategory, buildField, getField, insertCategory, insertItem } from '../builders';
import { createTestContext } from '../createTestContext';
import { injectFault } from '../faultInjection';
import { renderApp } from '../renderApp';
import { buildCondition, insertTab } from '../tabBuilders';
import { openTab, pickDate, pressButton, pressDialogButton, typeText } from '../userActions';

async function createFoodContext() {
  const context = await createTestContext();
  const food = await insertCategory(context, 'Food', [
    buildField('Expiry', 'alertDate'),
    buildField('Price', 'amount'),
    buildField('Tags', 'tags'),
  ]);
  await insertItem(context, food, {
    Title: 'Yogurt',
    Expiry: '2027-01-11',
    Price: 3,
    Tags: ['dairy'],
  });
  await insertItem(context, food, { Title: 'Tofu', Expiry: '2027-01-14', Price: 2 });
  await insertItem(context, food, { Title: 'Miso', Expiry: '2027-01-29', Price: 8 });
  return { ...context, food };
}

async function renderNewCondition(fieldLabel: string) {
  const context = await createFoodContext();
  const app = await renderApp(context);
  await pressButton('New tab');
  await pressButton('Add condition');
  await chooseField(fieldLabel);
  return { ...app, food: context.food };
}

async function chooseField(label: string) {
  await pressButton('Field');
  await pressButton(label);
}

async function saveTabAs(name: string) {
  await typeText('Name', name);
  await pressButton('Save');
}

describe('a new tab', () => {
  it('shows the items that expire within 7 days, also after a relaunch', async () => {
    const { relaunch } = await renderNewCondition('Expiry');
    await pressButton('Done');
    await saveTabAs('Expiry within next 7 days');

    await relaunch();
    await openTab('Expiry within next 7 days, 2');

    expect(screen.getByRole('button', { name: /^Yogurt/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Tofu/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Miso/ })).toBeNull();
  });

  it('is selected on Home after Save', async () => {
    await renderNewCondition('Whole category');
    await pressButton('Done');

    await saveTabAs('Groceries');

    expect(screen.getByRole('tab', { name: 'Groceries, 3' })).toBeSelected();
  });

  it('sorts by a field in the direction chosen by its own words', async () => {
    const { database, food } = await renderNewCondition('Whole category');
    await pressButton('Done');

    await pressButton('Sort by');
    await pressButton('Price');
    await pressButton('Order');
    await pressButton('Highest first');
    await saveTabAs('By price');

    expect(await listTabs(database)).toMatchObject([
      { sort: { by: 'field', fieldId: getField(food, 'Price').id, direction: 'desc' } },
    ]);
  });

  it('counts its matches again when the mode changes', async () => {
    await renderNewCondition('Expiry');
    await pressButton('Done');
    await pressButton('Add condition');
    await chooseField('Price');
    await typeText('Value', '8');
    await pressButton('Done');
    expect(screen.getByText('0 matching items')).toBeOnTheScreen();

    await pressButton('Match any');

    expect(screen.getByText('3 matching items')).toBeOnTheScreen();
  });

  it('starts from the query of Search', async () => {
    await renderApp(await createFoodContext());
    await openTab(/^Search/);
    await typeText('Search items', 'dairy');

    await pressButton('Save as tab');

    expect(screen.getByRole('button', { name: 'Any text contains dairy' })).toBeOnTheScreen();
    expect(screen.getByText('1 matching item')).toBeOnTheScreen();
  });

  it('is not saved without a name and a condition', async () => {
    const { database } = await renderApp();
    await pressButton('New tab');

    await pressButton('Save');

    expect(screen.getByRole('alert', { name: 'This is required' })).toBeOnTheScreen();
    expect(screen.getByRole('alert', { name: 'Add at least one condition' })).toBeOnTheScreen();
    expect(await listTabs(database)).toEqual([]);
  });

  it('keeps its input after a failed save', async () => {
    const { services } = await renderNewCondition('Expiry');
    await pressButton('Done');
    await injectFault(services, {
      pattern: /INSERT .*INTO saved_tab/,
      error: new Error('database or disk is full'),
    });

    await saveTabAs('Soon');
    await pressDialogButton('OK');

    expect(screen.getByDisplayValue('Soon')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Expiry is within the next 7 days' }),
    ).toBeOnTheScreen();
  });
});

describe('the condition editor', () => {
  it('shows an error beside a missing value', async () => {
    await renderNewCondition('Price');

    await pressButton('Done');

    expect(screen.getByRole('alert', { name: 'This is required' })).toBeOnTheScreen();
  });

  it('shows an error for a reversed range', async () => {
    await renderNewCondition('Expiry');

    await pressButton('Between');
    await pickDate(/^From/, '2027-02-01');
    await pickDate(/^To,/, '2027-01-01');
    await pressButton('Done');

    expect(
      screen.getByRole('alert', { name: 'The end of the range can’t come before its start' }),
    ).toBeOnTheScreen();
  });

  it('offers the stored tags', async () => {
    await renderNewCondition('Tags');

    await pressButton('dairy');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Tags has the tag dairy' })).toBeOnTheScreen();
  });
});

describe('a tab that has lost a field', () => {
  async function renderBrokenTabBuilder() {
    const context = await createFoodContext();
    const oldFood = buildCategory('Food', [buildField('Opened', 'switch')], {
      id: context.food.id,
    });
    const conditions = [
      buildCondition(context.food, 'Expiry', 'withinNextDays', 7),
      buildCondition(oldFood, 'Opened', 'isOff'),
    ];
    await insertTab(context, 'Sealed', { conditions });
    await renderApp(context);
    await openTab('Sealed');
    await pressButton('Edit tab');
  }

  it('cannot be saved as it is', async () => {
    await renderBrokenTabBuilder();

    await pressButton('Save');

    expect(
      screen.getByRole('alert', { name: /^This field was deleted or changed/ }),
    ).toBeOnTheScreen();
  });

  it('lists items again once the condition is removed', async () => {
    await renderBrokenTabBuilder();

    await pressButton('Remove condition: Deleted field is off');
    await pressButton('Save');

    expect(screen.getByRole('tab', { name: 'Sealed, 2' })).toBeSelected();
    expect(screen.queryByText('This tab needs an update')).toBeNull();
  });

  it('lists items again once the condition has another field', async () => {
    await renderBrokenTabBuilder();

    await pressButton('Deleted field is off');
    await chooseField('Price');
    await typeText('Value', '3');
    await pressButton('Done');
    await pressButton('Save');

    expect(screen.getByRole('tab', { name: 'Sealed, 1' })).toBeSelected();
  });
});
