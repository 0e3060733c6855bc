import { aggregateByTime, type FieldAggregate } from '../../../db/statistics/aggregateRepository';
import type { Field } from '../../../domain/field';
import { compareDescending, mergeAggregates } from '../../../domain/statistics/aggregate';
import { filterByCurrency, listCurrencies } from '../../../domain/statistics/currencyGroups';
import { listTimeBuckets } from '../../../domain/statistics/dayRange';
import {
  type CategoryField,
  isInTotals,
  listCategoryFields,
} from '../../../domain/statistics/definition';
import type { CurrencyTotal, FieldTotal, Subtotal } from '../../../domain/statistics/report';
import { buildTimeSeries } from '../../../domain/statistics/series';
import type { StatisticsScope } from './statisticsScope';

/** Sums own values and repeat entries per currency. Nothing is converted. */
export async function computeTotals(scope: StatisticsScope): Promise<CurrencyTotal[]> {
  const { executor, categories, defaultCurrency, range, grouping } = scope;
  const categoryFields = listCategoryFields(categories, isInTotals);
  const filter = { fields: categoryFields.map(({ field }) => field), range };
  const allItems = await aggregateByTime(executor, { ...filter, source: 'items' }, grouping);
  const allEntries = await aggregateByTime(executor, { ...filter, source: 'entries' }, grouping);
  const buckets = listTimeBuckets(grouping);

  return listCurrencies([...allItems, ...allEntries], defaultCurrency).map(currency => {
    const items = filterByCurrency(allItems, currency);
    const entries = filterByCurrency(allEntries, currency);
    const measure = { kind: 'amount', currency } as const;
    return {
      currency,
      series: buildTimeSeries([...items, ...entries], buckets, 'sum', measure),
      breakdown: buildBreakdown(categoryFields, items, entries),
    };
  });
}

function buildBreakdown(
  categoryFields: CategoryField[],
  itemAggregates: FieldAggregate[],
  entryAggregates: FieldAggregate[],
): FieldTotal[] {
  return categoryFields
    .map(({ category, field }) => {
      const items = computeSubtotal(itemAggregates, field);
      const entries = computeSubtotal(entryAggregates, field);
      return { category, field, items, entries, sum: items.sum + entries.sum };
    })
    .filter(({ items, entries }) => items.count + entries.count > 0)
    .sort((first, second) => compareDescending(first.sum, second.sum));
}

function computeSubtotal(aggregates: FieldAggregate[], field: Field): Subtotal {
  const { count, sum } = mergeAggregates(aggregates.filter(({ fieldId }) => fieldId === field.id));
  return { count, sum };
}
