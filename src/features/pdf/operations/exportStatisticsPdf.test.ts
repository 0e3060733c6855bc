import {
  buildAmount,
  buildField,
  getField,
  insertCategory,
  insertItem,
} from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { getPdfSource, getPdfText } from '../../../../test/pdf/renderedPdf';
import { writeCustomStatistic } from '../../../db/customStatisticRepository';
import { createId } from '../../../domain/id';
import { getCalendarPeriod } from '../../../domain/statistics/period';
import { DEFAULT_TREND_SELECTION } from '../../../domain/statistics/report';
import { exportStatisticsPdf } from './exportStatisticsPdf';

const QUERY = {
  period: getCalendarPeriod('year', '2027-01-09', 0),
  trendSelection: DEFAULT_TREND_SELECTION,
};

let context;
let category;

beforeEach(async () => {
  context = await createTestContext();
  category = await insertCategory(context, 'Food', [
    buildField('Price', 'amount', { isRepeatable: true }),
    buildField('Tags', 'tags'),
  ]);
});

function insertStatistic(overrides) {
  return writeCustomStatistic(context.database, {
    id: createId(),
    name: 'Spending',
    categoryId: category.id,
    fieldId: getField(category, 'Price').id,
    aggregation: 'sum',
    grouping: 'month',
    chart: 'bar',
    updatedAt: 0,
    ...overrides,
  });
}

function insertCoffee(pricesByDay) {
  const entries = Object.entries(pricesByDay).map(([day, price]) => ({
    day,
    values: { Price: price },
  }));
  return insertItem(context, category, { Title: 'Coffee', Price: 4 }, { entries });
}

it('prints the counts, and one total per currency', async () => {
  await insertItem(context, category, { Title: 'Tea', Price: 10 });
  await insertItem(context, category, { Title: 'Oil', Price: buildAmount(20, 'EUR') });

  await exportStatisticsPdf(context, QUERY);

  expect(getPdfText(context)).toContain(
    'Items added 2 Repeat entries 0 US Dollar $10.00 Euro €20.00',
  );
});

it('breaks a total down into items and entries', async () => {
  await insertCoffee({ '2027-02-01': 5, '2027-03-01': 6 });

  await exportStatisticsPdf(context, QUERY);

  expect(getPdfText(context)).toContain('Food · Price 1 item · $4.00 2 entries · $11.00 $15.00');
});

it('prints the figures of the trend', async () => {
  await insertCoffee({ '2027-02-01': 5, '2027-03-01': 7 });

  await exportStatisticsPdf(context, QUERY);

  expect(getPdfText(context)).toContain('Latest $7.00 Minimum $5.00 Maximum $7.00 Change +$2.00');
});

it('names the plotted days of the trend', async () => {
  await insertCoffee({ '2027-02-01': 5, '2027-03-01': 7 });

  await exportStatisticsPdf(context, QUERY);

  expect(getPdfText(context)).toContain('Food · All items · Feb 1 – Mar 1, 2027');
});

it('lists an average of 0, and no month without values', async () => {
  await insertCoffee({ '2027-03-01': 0 });
  await insertStatistic({ aggregation: 'average', chart: 'line' });

  await exportStatisticsPdf(context, QUERY);

  expect(getPdfText(context)).toMatch(/January 2027 \$4\.00 March 2027 \$0\.00$/);
});

it('lists every tag, including those that the chart omits', async () => {
  const tags = Array.from({ length: 40 }, (_, index) => `tag${index}`);
  await insertItem(context, category, { Title: 'Tea', Price: 10, Tags: tags });
  await insertStatistic({ grouping: 'tag' });

  await exportStatisticsPdf(context, QUERY);

  expect(getPdfText(context).match(/tag\d+ \$10\.00/g)).toHaveLength(40);
});

it('escapes a tag in a chart label', async () => {
  await insertItem(context, category, { Title: 'Tea', Price: 10, Tags: ['<b>'] });
  await insertStatistic({ grouping: 'tag' });

  await exportStatisticsPdf(context, QUERY);

  expect(getPdfSource(context)).toContain('>&#60;b&#62;</text>');
});

it('prints a custom statistic once per currency', async () => {
  await insertItem(context, category, { Title: 'Tea', Price: 10 });
  await insertItem(context, category, { Title: 'Oil', Price: buildAmount(20, 'EUR') });
  await insertStatistic({});

  await exportStatisticsPdf(context, QUERY);

  expect(getPdfText(context).match(/Spending \(\w+\)/g)).toEqual([
    'Spending (USD)',
    'Spending (EUR)',
  ]);
});

it('explains a custom statistic whose field was deleted', async () => {
  await insertStatistic({ fieldId: createId() });

  await exportStatisticsPdf(context, QUERY);

  expect(getPdfText(context)).toContain('Spending The field this statistic used was deleted.');
});

it('charts only the counts above zero', async () => {
  await insertItem(context, category, { Title: 'Tea' });

  await exportStatisticsPdf(context, QUERY);

  expect(getPdfText(context).match(/(Items added|Repeat entries) Count \d+/g)).toEqual([
    'Items added Count 1',
  ]);
});

it('says that a period has no amounts', async () => {
  await exportStatisticsPdf(context, QUERY);

  expect(getPdfText(context)).toContain('Totals No amounts in this period');
});

it('names the file after the period', async () => {
  const file = await exportStatisticsPdf(context, QUERY);

  expect(file.path).toMatch(/\/Statistics - 2027\.pdf$/);
});
