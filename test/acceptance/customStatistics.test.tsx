import { screen } from '@testing-library/react-native';

import { listCustomStatistics } from '../../src/db/customStatisticRepository';
import { createId } from '../../src/domain/id';
import {
  saveStatistic,
  type StatisticDraft,
} from '../../src/features/statistics/operations/saveStatistic';
import { buildAmount, buildField, insertCategory, insertItem } from '../builders';
import { createTestContext } from '../createTestContext';
import { injectFault } from '../faultInjection';
import { renderApp } from '../renderApp';
import {
  chooseMenuOption,
  openTab,
  pressButton,
  pressDialogButton,
  pressElement,
  typeText,
} from '../userActions';

const price = buildField('Price', 'amount');
const tags = buildField('Tags', 'tags');
const SPENDING_CHART = 'Spending, bar chart. January 2027: $12.00';

/** With `statistic`, also saves "Spending": the monthly sum of Price, unless overridden. */
async function openStatistics(statistic?: Partial<StatisticDraft>) {
  const context = await createTestContext();
  const category = await insertCategory(context, 'Purchases', [price, tags]);
  await insertItem(context, category, { Title: 'Coffee', Price: 7, Tags: ['beans'] });
  await insertItem(context, category, { Title: 'Filters', Price: 5 });
  await insertItem(context, category, { Title: 'Tea', Price: buildAmount(20, 'EUR') });
  if (statistic) {
    await saveStatistic(context, {
      id: createId(),
      name: 'Spending',
      categoryId: category.id,
      fieldId: price.id,
      aggregation: 'sum',
      grouping: 'month',
      chart: 'bar',
      ...statistic,
    });
  }
  const app = await renderApp(context);
  await openTab('Statistics');
  return app;
}

async function chooseOption(rowName: RegExp, optionName: string) {
  await pressButton(rowName);
  await pressButton(optionName);
}

describe('the statistic builder', () => {
  it('previews each choice at once', async () => {
    await openStatistics();
    await pressButton('New statistic');

    await chooseOption(/^Calculate/, 'Count');
    await chooseOption(/^Group by/, 'Tag');
    await pressButton('Line');

    expect(screen.getByLabelText('Preview, line chart. No tag: 2; beans: 1')).toBeOnTheScreen();
  });

  it('disables grouping by tag for a category without a tags field', async () => {
    const context = await createTestContext();
    await insertCategory(context, 'Purchases', [price]);
    await renderApp(context);
    await openTab('Statistics');
    await pressButton('New statistic');

    await pressButton(/^Group by/);

    expect(screen.getByRole('radio', { name: 'Tag, Needs a tags field' })).toBeDisabled();
  });

  it('saves a statistic that stays after a relaunch', async () => {
    const { relaunch } = await openStatistics();
    await pressButton('Create a statistic');

    await typeText('Name', ' Daily spending ');
    await pressButton('Save');
    await relaunch();
    await openTab('Statistics');

    expect(
      screen.getByLabelText('Daily spending, bar chart. Jan 9, 2027: $12.00'),
    ).toBeOnTheScreen();
  });

  it.each([
    [' ', 'This is required'],
    ['a'.repeat(41), 'Use 40 characters or fewer'],
  ])('refuses the name "%s"', async (name, expectedMessage) => {
    const { database } = await openStatistics();
    await pressButton('New statistic');

    await typeText('Name', name);
    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await listCustomStatistics(database)).toEqual([]);
  });

  it('keeps the form when saving fails', async () => {
    const { services } = await openStatistics();
    await pressButton('New statistic');
    await typeText('Name', 'Daily spending');
    await injectFault(services, {
      pattern: /^COMMIT/,
      error: new Error('database or disk is full'),
    });

    await pressButton('Save');
    await pressDialogButton('OK');

    expect(screen.getByDisplayValue('Daily spending')).toBeOnTheScreen();
  });
});

describe('a saved statistic', () => {
  it('has one series per currency', async () => {
    await openStatistics({});

    await pressElement(screen.getAllByRole('radio', { name: 'EUR' }).at(-1));

    expect(screen.getByLabelText('Spending, bar chart. January 2027: €20.00')).toBeOnTheScreen();
  });

  it('is replaced by its edited version', async () => {
    await openStatistics({});
    await pressButton('Options for Spending');
    await chooseMenuOption('Edit statistic');

    await chooseOption(/^Calculate/, 'Maximum');
    await pressButton('Save');

    expect(screen.getByLabelText('Spending, bar chart. January 2027: $7.00')).toBeOnTheScreen();
    expect(screen.queryByLabelText(SPENDING_CHART)).toBeNull();
  });

  it('is deleted, and restored by Undo', async () => {
    await openStatistics({});
    await pressButton('Options for Spending');

    await chooseMenuOption('Delete statistic');
    expect(screen.queryByLabelText(SPENDING_CHART)).toBeNull();

    await pressButton('Undo');
    expect(screen.getByLabelText(SPENDING_CHART)).toBeOnTheScreen();
  });

  it.each([
    ['The category this statistic used was deleted.', { categoryId: createId() }],
    ['The field this statistic used was deleted.', { fieldId: createId() }],
    ['The field this statistic uses no longer holds amounts or numbers.', { fieldId: tags.id }],
  ])('says: %s', async (expectedMessage, overrides) => {
    await openStatistics(overrides);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('is repaired by choosing another field', async () => {
    await openStatistics({ fieldId: createId() });
    await pressButton('Edit statistic');

    await chooseOption(/^Field/, 'Price');
    await pressButton('Save');

    expect(screen.getByLabelText(SPENDING_CHART)).toBeOnTheScreen();
  });
});
