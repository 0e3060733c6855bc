import { screen, within } from '@testing-library/react-native';

import * as activityRepository from '../../src/db/statistics/activityRepository';
import {
  buildAmount,
  buildField,
  insertCategory,
  insertItem,
  type ItemOverrides,
  type ValuesByLabel,
} from '../builders';
import { createTestContext } from '../createTestContext';
import type { TestServicesOptions } from '../fakes/createTestServices';
import { injectFault } from '../faultInjection';
import { getPdfText } from '../pdf/renderedPdf';
import { renderApp } from '../renderApp';
import { advanceTimers, flushUpdates } from '../timers';
import { openTab, pickDate, pressButton, typeText } from '../userActions';

type ItemInput = [ValuesByLabel, ItemOverrides?];

const COFFEE: ItemInput = [
  { Title: 'Coffee', Weight: 250 },
  {
    entries: [
      { day: '2027-01-02', values: { Price: 5 } },
      { day: '2027-01-05', values: { Price: 6 } },
      { day: '2027-01-08', values: { Price: 7 } },
    ],
  },
];

async function createPurchases(items: ItemInput[], options?: TestServicesOptions) {
  const context = await createTestContext(options);
  const category = await insertCategory(context, 'Purchases', [
    buildField('Price', 'amount', { isRepeatable: true }),
    buildField('Weight', 'number', { options: { unit: 'g' } }),
  ]);
  for (const [values, overrides] of items) {
    await insertItem(context, category, { Title: 'Tea', ...values }, overrides);
  }
  return context;
}

async function openStatistics(items: ItemInput[], options?: TestServicesOptions) {
  await renderApp(await createPurchases(items, options));
  await openTab('Statistics');
}

describe('totals', () => {
  it('shows a separate total for each currency, without conversion', async () => {
    await openStatistics([
      [{ Price: buildAmount(10, 'USD') }],
      [{ Price: buildAmount(20, 'EUR') }],
    ]);

    expect(screen.getByRole('button', { name: 'US Dollar, $10.00' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Euro, €20.00' })).toBeOnTheScreen();
  });

  it('formats each total with the decimals of its currency', async () => {
    await openStatistics([
      [{ Price: buildAmount(4500, 'KRW') }],
      [{ Price: buildAmount(980, 'JPY') }],
      [{ Price: buildAmount(1249.99, 'USD') }],
    ]);

    expect(screen.getByLabelText('South Korean Won, ₩4,500')).toBeOnTheScreen();
    expect(screen.getByLabelText('Japanese Yen, ¥980')).toBeOnTheScreen();
    expect(screen.getByLabelText('US Dollar, $1,249.99')).toBeOnTheScreen();
  });

  it('opens a breakdown with items and entries apart', async () => {
    await openStatistics([COFFEE, [{ Price: 3 }]]);

    await pressButton('US Dollar, $21.00');

    expect(screen.getByLabelText('1 item, $3.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('3 repeat entries, $18.00')).toBeOnTheScreen();
  });
});

describe('the trend', () => {
  it('shows three rising points for three entries', async () => {
    await openStatistics([COFFEE]);

    const name = 'Price, line chart. Jan 2, 2027: $5.00; Jan 5, 2027: $6.00; Jan 8, 2027: $7.00';
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
    expect(screen.getByLabelText('Change, +$2.00')).toBeOnTheScreen();
  });

  it.each([
    ['the same day', '2027-01-02', /^From repeat entries\. .* use single values\.$/],
    ['different days', '2027-01-03', 'From repeat entries.'],
  ])('describes a line of two values on %s', async (_, secondDay, expected) => {
    const entries = [
      { day: '2027-01-02', values: { Price: 10 } },
      { day: secondDay, values: { Price: 20 } },
    ];

    await openStatistics([[{}, { entries }]]);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('names the plotted days with their year', async () => {
    await openStatistics([COFFEE]);

    expect(screen.getByText('Jan 2 – Jan 8, 2027')).toBeOnTheScreen();
  });

  it('switches to another field', async () => {
    await openStatistics([COFFEE]);

    await pressButton('Trend field, Price');
    await pressButton('Weight');

    expect(screen.getByLabelText('Purchases · Latest, 250 g')).toBeOnTheScreen();
  });

  it('narrows to one item', async () => {
    await openStatistics([
      COFFEE,
      [{}, { entries: [{ day: '2027-01-03', values: { Price: 3 } }] }],
    ]);

    await pressButton('Item, All items');
    await pressButton('Tea');

    expect(screen.getByLabelText('Price, line chart. Jan 3, 2027: $3.00')).toBeOnTheScreen();
  });

  it('switches to another currency', async () => {
    await openStatistics([
      [{ Price: buildAmount(10, 'USD') }],
      [{ Price: buildAmount(20, 'EUR') }],
    ]);

    await pressButton('EUR');

    expect(screen.getByLabelText('Purchases · Latest, €20.00')).toBeOnTheScreen();
  });

  it('keeps its field in a period where only another field has values', async () => {
    await openStatistics([COFFEE, [{ Weight: 100 }, { createdDay: '2026-12-24' }]]);

    await pressButton('Previous period');

    expect(screen.getByLabelText('Trend field, Price')).toBeOnTheScreen();
    expect(screen.getByText('No values in this period')).toBeOnTheScreen();
  });
});

describe('periods', () => {
  it('opens on the last 12 months when there is a history', async () => {
    await openStatistics([COFFEE, [{ Price: 3 }, { createdDay: '2026-06-01' }]]);

    expect(screen.getByText('Feb 2026 – Jan 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('US Dollar, $21.00')).toBeOnTheScreen();
  });

  it('starts a week on the first day of the device region', async () => {
    await openStatistics([COFFEE], { locale: { regionCode: 'GB' } });

    await pressButton('Week');

    expect(screen.getByText('4 Jan – 10 Jan 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('US Dollar, $13.00')).toBeOnTheScreen();
  });

  it('returns from another period to the current one', async () => {
    await openStatistics([COFFEE]);
    await pressButton('Next period');

    await pressButton('February 2027, go to today');

    expect(screen.getByText('January 2027')).toBeOnTheScreen();
  });

  it('includes both ends of a custom range', async () => {
    await openStatistics([COFFEE]);
    await pressButton('Custom');

    await pickDate(/^From/, '2027-01-02');
    await pickDate(/^To/, '2027-01-05');
    await pressButton('Done');

    expect(screen.getByLabelText('US Dollar, $11.00')).toBeOnTheScreen();
  });

  it('refuses a range that ends before it starts', async () => {
    await openStatistics([COFFEE]);
    await pressButton('Custom');

    await pickDate(/^To/, '2026-12-31');

    expect(screen.getByText('The end of the range can’t come before its start')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });
});

describe('while another period loads', () => {
  const READ_DURATION = 10_000;

  /** Shows January's total of $18.00, while December's of $3.00 is being read. */
  async function startSlowPeriodChange() {
    const context = await createPurchases([COFFEE, [{ Price: 3 }, { createdDay: '2026-12-24' }]]);
    await renderApp(context);
    await openTab('Statistics');
    await pressButton('Month');
    jest
      .spyOn(activityRepository, 'hasActiveItems')
      .mockImplementationOnce(
        () => new Promise(resolve => setTimeout(() => resolve(true), READ_DURATION)),
      );
    await pressButton('Previous period');
    return context;
  }

  async function finishRead() {
    await advanceTimers(READ_DURATION);
    await flushUpdates();
  }

  function isInBusySection(label: string) {
    const sections = screen.root.findAll(element => element.props['aria-busy'] === true);
    return sections.some(section => within(section).queryByLabelText(label) !== null);
  }

  it('marks the figures as busy until they are replaced', async () => {
    await startSlowPeriodChange();
    expect(['US Dollar, $18.00', 'Trend field, Price'].map(isInBusySection)).toEqual([true, true]);

    await finishRead();

    expect(screen.getByLabelText('US Dollar, $3.00')).toBeOnTheScreen();
    expect(['US Dollar, $3.00', 'Trend field, Price'].map(isInBusySection)).toEqual([false, false]);
  });

  it('keeps an open breakdown under the name of its own period', async () => {
    await startSlowPeriodChange();
    await pressButton('US Dollar, $18.00');

    await finishRead();

    expect(screen.getByLabelText('US Dollar · January 2027, $18.00')).toBeOnTheScreen();
  });

  it('exports the figures of the selected period', async () => {
    const context = await startSlowPeriodChange();

    await pressButton('Export PDF');

    expect(getPdfText(context)).toContain(
      'December 2026 Items added 1 Repeat entries 0 US Dollar $3.00',
    );
  });
});

describe('the screen', () => {
  async function addItemOnHome() {
    await openTab('Home');
    await pressButton('Add item');
    await typeText(/^Title/, 'Filters');
    await typeText(/^Price/, '2');
    await pressButton('Save');
  }

  it('offers to create a category on a fresh install', async () => {
    await renderApp();

    await openTab('Statistics');

    expect(screen.getByText('No statistics yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create category' })).toBeOnTheScreen();
  });

  it('charts repeat entries only in a period that has some', async () => {
    await openStatistics([[{ Price: 3 }]]);

    expect(screen.getByRole('img', { name: /^Items added/ })).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: /^Repeat entries/ })).toBeNull();
  });

  it('loads again after a failed read', async () => {
    const { services } = await renderApp(await createPurchases([COFFEE]));
    await injectFault(services, { pattern: /highSum/ });
    await openTab('Statistics');

    await pressButton('Retry');

    expect(screen.getByLabelText('US Dollar, $18.00')).toBeOnTheScreen();
  });

  it('loads the sections below the totals again after a failed read', async () => {
    const { services } = await renderApp(await createPurchases([COFFEE]));
    await injectFault(services, { pattern: /FROM custom_statistic/ });
    await openTab('Statistics');

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Trend' })).toBeOnTheScreen();
  });

  it('computes nothing for a save until its tab is shown again', async () => {
    await openStatistics([COFFEE]);
    const countItemsAdded = jest.spyOn(activityRepository, 'countItemsAdded');

    await addItemOnHome();
    expect(countItemsAdded).not.toHaveBeenCalled();

    await openTab('Statistics');
    expect(countItemsAdded).toHaveBeenCalledTimes(1);
    expect(screen.getByLabelText('US Dollar, $20.00')).toBeOnTheScreen();
  });
});
