import fc from 'fast-check';

import {
  buildField,
  buildItemRecord,
  insertCategory,
  insertItemRecords,
} from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { addDays, toUtcMidnight } from '../../../domain/calendarDay';
import { AGGREGATIONS, GROUPINGS } from '../../../domain/customStatistic';
import { MAX_SCALED_VALUE } from '../../../domain/decimal';
import { computeCustomStatistic } from './computeCustomStatistic';
import { loadStatisticsScope } from './statisticsScope';

const FIRST_WEEKDAYS = { US: 0, DE: 1, EG: 6 };
const DAYS = Array.from({ length: 50 }, (_, index) => addDays('2026-12-20', index));
const FIELDS = {
  Price: buildField('Price', 'amount', { isRepeatable: true }),
  Weight: buildField('Weight', 'number', { isRepeatable: true }),
  Shop: buildField('Shop', 'text', { isRepeatable: true }),
  Tags: buildField('Tags', 'tags'),
  Bought: buildField('Bought', 'date', { options: { isStatisticsDate: true } }),
};

const dayArbitrary = fc.constantFrom(...DAYS);
const valueArbitraries = {
  Price: fc.record({
    type: fc.constant('amount'),
    scaled: fc.integer({ min: 0, max: MAX_SCALED_VALUE }),
    currency: fc.constantFrom('USD', 'EUR'),
  }),
  // An odd value uses all six decimals, so its averages are rounded to a whole scaled unit.
  Weight: fc
    .integer({ min: -4e14, max: 4e14 })
    .map(half => ({ type: 'number', scaled: 2 * half + 1 })),
  Shop: fc.constant('Market'),
};
const tagsArbitrary = fc.subarray(['beans', 'gift', 'tea'], { minLength: 1 });
const itemArbitrary = fc.record({
  createdDay: dayArbitrary,
  deletedAt: fc.constantFrom(null, null, null, 1),
  values: fc.record(
    { ...valueArbitraries, Tags: tagsArbitrary, Bought: dayArbitrary },
    { requiredKeys: [] },
  ),
  entries: fc.array(
    fc.record({ day: dayArbitrary, values: fc.record(valueArbitraries, { requiredKeys: [] }) }),
    { maxLength: 4 },
  ),
});
const caseArbitrary = fc.record({
  items: fc.array(itemArbitrary, { minLength: 3, maxLength: 12 }),
  range: fc.record({
    start: fc.constantFrom(...DAYS.slice(0, 20)),
    end: fc.constantFrom(...DAYS.slice(20)),
  }),
  regionCode: fc.constantFrom(...Object.keys(FIRST_WEEKDAYS)),
});

function getUnitStart(day, grouping, regionCode) {
  const daysIntoWeek = (toUtcMidnight(day).getUTCDay() - FIRST_WEEKDAYS[regionCode] + 7) % 7;
  return {
    day,
    week: addDays(day, -daysIntoWeek),
    month: `${day.slice(0, 7)}-01`,
    year: `${day.slice(0, 4)}-01-01`,
  }[grouping];
}

function aggregateValues(values, aggregation) {
  const count = BigInt(values.length);
  if (aggregation === 'count') return count;
  const sorted = values
    .map(({ scaled }) => scaled)
    .sort((first, second) => first - second)
    .map(BigInt);
  const sum = sorted.reduce((total, value) => total + value, 0n);
  if (aggregation === 'sum') return sum;
  if (count === 0n) return null;
  const average = sum / count + (2n * (sum % count)) / count;
  return { min: sorted[0], max: sorted.at(-1), average }[aggregation];
}

/** The reference: filters and aggregates plain objects. Returns values by currency and group. */
function computeExpected({ items, range, regionCode }, label, aggregation, grouping) {
  const isInRange = day => day >= range.start && day <= range.end;
  const getTimeKey = day => [getUnitStart(day, grouping, regionCode), range.start].sort()[1];
  const rows = items
    .filter(item => item.deletedAt === null)
    .flatMap(item =>
      [{ day: item.values.Bought ?? item.createdDay, values: item.values }, ...item.entries]
        .filter(({ day, values }) => isInRange(day) && values[label])
        .map(({ day, values }) => ({
          value: values[label],
          currency: aggregation === 'count' ? undefined : values[label].currency,
          keys: [
            'overall',
            ...(grouping === 'tag' ? (item.values.Tags ?? ['untagged']) : [getTimeKey(day)]),
          ],
        })),
    );
  const emptyKeys = [
    'overall',
    ...(grouping === 'tag' ? [] : DAYS.filter(isInRange).map(getTimeKey)),
  ];
  const emptyCurrency = label === 'Price' && aggregation !== 'count' ? 'USD' : undefined;

  const expected = {};
  for (const currency of new Set(
    rows.length > 0 ? rows.map(row => row.currency) : [emptyCurrency],
  )) {
    const currencyRows = rows.filter(row => row.currency === currency);
    for (const key of new Set([...emptyKeys, ...currencyRows.flatMap(row => row.keys)])) {
      const values = currencyRows.filter(row => row.keys.includes(key)).map(row => row.value);
      expected[`${currency} ${key}`] = aggregateValues(values, aggregation);
    }
  }
  return expected;
}

function flattenResult({ seriesList }) {
  return Object.fromEntries(
    seriesList.flatMap(({ measure: { currency }, points, overallValue }) => [
      [`${currency} overall`, overallValue],
      ...points.map(({ bucket, value }) => [
        `${currency} ${bucket.start ?? bucket.tag ?? 'untagged'}`,
        value,
      ]),
    ]),
  );
}

async function storeCase({ items, range, regionCode }) {
  const context = await createTestContext({ locale: { regionCode } });
  const category = await insertCategory(context, 'Purchases', Object.values(FIELDS));
  const records = items.map(({ values, ...overrides }) =>
    buildItemRecord(category, { Title: 'Coffee', ...values }, overrides),
  );
  await insertItemRecords(context, records);
  return { categoryId: category.id, scope: await loadStatisticsScope(context, range) };
}

const FIELD_AGGREGATIONS = [
  ...AGGREGATIONS.map(aggregation => ['Price', aggregation]),
  ...AGGREGATIONS.map(aggregation => ['Weight', aggregation]),
  ['Shop', 'count'],
];

it.each(GROUPINGS)('equals the reference for every aggregation by %s', async grouping => {
  await fc.assert(
    fc.asyncProperty(caseArbitrary, async testCase => {
      const { categoryId, scope } = await storeCase(testCase);

      for (const [label, aggregation] of FIELD_AGGREGATIONS) {
        const definition = { categoryId, fieldId: FIELDS[label].id, aggregation, grouping };
        const result = await computeCustomStatistic(scope, definition);

        expect(flattenResult(result)).toEqual(
          computeExpected(testCase, label, aggregation, grouping),
        );
      }
    }),
    { numRuns: 15 },
  );
});
