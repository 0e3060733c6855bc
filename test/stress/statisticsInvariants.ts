import { getCategoryById } from '../../src/domain/category';
import { getOwnValuesDay } from '../../src/domain/item';
import { containsDay, type DayRange } from '../../src/domain/statistics/dayRange';
import { isInTotals } from '../../src/domain/statistics/definition';
import { DEFAULT_TREND_SELECTION } from '../../src/domain/statistics/report';
import { getStatisticsReport } from '../../src/features/statistics/operations/getStatisticsReport';
import type { TestContext } from '../createTestContext';
import { listActiveItems, type StoredState } from './step';

/** One range is grouped by day. The other is grouped by month, and starts inside a month. */
const RANGES: DayRange[] = [
  { start: '2027-01-08', end: '2027-02-20' },
  { start: '2026-06-15', end: '2028-12-31' },
];

function computeTotals(state: StoredState, range: DayRange): Record<string, string> {
  const totals: Record<string, string> = {};
  for (const item of listActiveItems(state)) {
    const category = getCategoryById(state.categories, item.categoryId);
    const amounts = [{ day: getOwnValuesDay(category, item), values: item.values }, ...item.entries]
      .filter(({ day }) => containsDay(range, day))
      .flatMap(({ values }) => category.fields.filter(isInTotals).map(field => values[field.id]))
      .filter(value => value?.type === 'amount');
    for (const { currency, scaled } of amounts) {
      // Sums are strings, because a Jest worker cannot report a failure that holds a bigint.
      totals[currency] = String(BigInt(totals[currency] ?? 0) + BigInt(scaled));
    }
  }
  return totals;
}

export async function assertStatistics(context: TestContext, state: StoredState) {
  const items = listActiveItems(state);
  const entries = items.flatMap(item => item.entries);
  for (const range of RANGES) {
    const report = await getStatisticsReport(context, {
      period: { unit: 'custom', ...range },
      trendSelection: DEFAULT_TREND_SELECTION,
    });

    expect({
      itemCount: Number(report.itemsAdded.overallValue),
      entryCount: Number(report.entries.overallValue),
      totals: Object.fromEntries(
        report.totals.map(({ currency, series }) => [currency, String(series.overallValue)]),
      ),
    }).toEqual({
      itemCount: items.filter(item => containsDay(range, item.createdDay)).length,
      entryCount: entries.filter(entry => containsDay(range, entry.day)).length,
      totals: computeTotals(state, range),
    });
  }
}
