import { buildField, insertCategory, insertItem } from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { setTimeZone } from '../../../../test/timeZone';
import type { Series } from '../../../domain/statistics/series';
import { computeEntries, computeItemsAdded } from './computeActivity';
import { loadStatisticsScope } from './statisticsScope';

const THREE_DAYS = { start: '2027-01-08', end: '2027-01-10' };

function listCounts({ points }: Series) {
  return points.map(point => Number(point.value));
}

describe('computeItemsAdded', () => {
  it.each([
    ['day', { start: '2027-01-30', end: '2027-02-02' }, [0, 2, 1, 0]],
    ['month', { start: '2027-01-01', end: '2027-07-31' }, [2, 1, 0, 0, 0, 0, 0]],
  ])('counts by local %s around midnight in Tokyo', async (_, range, expected) => {
    setTimeZone('Asia/Tokyo');
    const context = await createTestContext();
    const category = await insertCategory(context, 'Books');
    for (const time of ['2027-01-31T00:05', '2027-01-31T23:55', '2027-02-01T00:05']) {
      await insertItem(
        context,
        category,
        { Title: time },
        { createdAt: Date.parse(`${time}+09:00`) },
      );
    }

    const series = await computeItemsAdded(await loadStatisticsScope(context, range));

    expect(listCounts(series)).toEqual(expected);
  });

  it('excludes items in Trash', async () => {
    const context = await createTestContext();
    const category = await insertCategory(context, 'Books');
    await insertItem(context, category, { Title: 'Kokoro' });
    await insertItem(context, category, { Title: 'Botchan' }, { deletedAt: 1 });

    const series = await computeItemsAdded(await loadStatisticsScope(context, THREE_DAYS));

    expect(series.overallValue).toBe(1n);
  });
});

describe('computeEntries', () => {
  it.each([
    ['counts entries by their own dates', null, [2, 0, 1]],
    ['excludes the entries of an item in Trash', 1, [0, 0, 0]],
  ])('%s', async (_, deletedAt, expected) => {
    const context = await createTestContext();
    const price = buildField('Price', 'amount', { isRepeatable: true });
    const category = await insertCategory(context, 'Purchases', [price]);
    const days = ['2027-01-07', '2027-01-08', '2027-01-08', '2027-01-10'];
    const entries = days.map(day => ({ day, values: { Price: 5 } }));
    await insertItem(context, category, { Title: 'Coffee' }, { entries, deletedAt });

    const series = await computeEntries(await loadStatisticsScope(context, THREE_DAYS));

    expect(listCounts(series)).toEqual(expected);
  });
});
