import { type SourceAggregates, sumFieldsByTime } from '../../../db/statistics/aggregateRepository';
import { compareDescending, mergeAggregates } from '../../../domain/statistics/aggregate';
import { filterByCurrency, listCurrencies } from '../../../domain/statistics/currencyGroups';
import { listTimeBuckets } from '../../../domain/statistics/dayRange';
import {
  type CategoryField,
  isInTotals,
  listCategoryFields,
} from '../../../domain/statistics/definition';
import type { CurrencyTotal, FieldTotal, Subtotal } from '../../../domain/statistics/report';
import { buildTimeSeries, type TimeAggregate } from '../../../domain/statistics/series';
import type { StatisticsScope } from './statisticsScope';

type FieldSums = CategoryField & SourceAggregates;

/** Sums own values and repeat entries per currency. Nothing is converted. */
export async function computeTotals(scope: StatisticsScope): Promise<CurrencyTotal[]> {
  const allSums = await listFieldSums(scope);
  const buckets = listTimeBuckets(scope.grouping);

  return listCurrencies(listAggregates(allSums), scope.defaultCurrency).map(currency => {
    const sums = allSums.map(fieldSums => ({
      ...fieldSums,
      items: filterByCurrency(fieldSums.items, currency),
      entries: filterByCurrency(fieldSums.entries, currency),
    }));
    return {
      currency,
      series: buildTimeSeries(listAggregates(sums), buckets, 'sum', { kind: 'amount', currency }),
      breakdown: buildBreakdown(sums),
    };
  });
}

async function listFieldSums({
  executor,
  categories,
  grouping,
}: StatisticsScope): Promise<FieldSums[]> {
  const categoryFields = listCategoryFields(categories, isInTotals);
  const fieldIds = categoryFields.map(({ field }) => field.id);
  const sumsByFieldId = await sumFieldsByTime(executor, fieldIds, grouping);
  // A field that was deleted after the scope was read has no sums.
  return categoryFields.flatMap(categoryField => {
    const sums = sumsByFieldId.get(categoryField.field.id);
    return sums ? { ...categoryField, ...sums } : [];
  });
}

function listAggregates(sums: FieldSums[]): TimeAggregate[] {
  return sums.flatMap(({ items, entries }) => [...items, ...entries]);
}

function buildBreakdown(sums: FieldSums[]): FieldTotal[] {
  return sums
    .map(({ category, field, ...aggregates }) => {
      const items = computeSubtotal(aggregates.items);
      const entries = computeSubtotal(aggregates.entries);
      return { category, field, items, entries, sum: items.sum + entries.sum };
    })
    .filter(({ items, entries }) => items.count + entries.count > 0)
    .sort((first, second) => compareDescending(first.sum, second.sum));
}

function computeSubtotal(aggregates: TimeAggregate[]): Subtotal {
  const { count, sum } = mergeAggregates(aggregates);
  return { count, sum };
}
