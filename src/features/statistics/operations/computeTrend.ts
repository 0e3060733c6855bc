import type { Executor } from '../../../db/database';
import { aggregateByTime } from '../../../db/statistics/aggregateRepository';
import type { ValueFilter } from '../../../db/statistics/filterSql';
import {
  findBoundaryValue,
  findDefaultTrendFieldId,
  findTrendItem,
  getTrendSource,
} from '../../../db/statistics/trendRepository';
import { computeAverage, mergeAggregates } from '../../../domain/statistics/aggregate';
import { filterByCurrency, listCurrencies } from '../../../domain/statistics/currencyGroups';
import { type CategoryField, listCategoryFields } from '../../../domain/statistics/definition';
import { getMeasure, isNumericField, type NumericField } from '../../../domain/statistics/measure';
import type { Trend, TrendSelection, TrendValues } from '../../../domain/statistics/report';
import { buildTimeline, type TimeAggregate } from '../../../domain/statistics/series';
import type { StatisticsScope } from './statisticsScope';

export async function computeTrend(
  scope: StatisticsScope,
  selection: TrendSelection,
): Promise<Trend | null> {
  const { executor, defaultCurrency, range, grouping } = scope;
  const categoryField = await findTrendField(scope, selection.fieldId);
  if (!categoryField) {
    return null;
  }
  const { category, field } = categoryField;
  const source = await getTrendSource(executor, field.id);
  const item =
    selection.itemId === null ? null : await findTrendItem(executor, selection.itemId, category.id);
  const filter = { source, field, range, itemId: item?.id };

  const allDays = await aggregateByTime(executor, filter, { ...grouping, unit: 'day' }, 'average');
  const currencies = listCurrencies(allDays, defaultCurrency);
  const currency = currencies.find(code => code === selection.currency) ?? currencies[0] ?? null;
  const days = filterByCurrency(allDays, currency);
  const hasAverages = days.some(day => day.count > 1);
  const values = await computeValues(executor, filter, field, days);
  return { category, field, source, item, currencies, hasAverages, values };
}

async function findTrendField(
  { executor, categories, range }: StatisticsScope,
  selectedFieldId: string | null,
): Promise<CategoryField<NumericField> | undefined> {
  const candidates = listCategoryFields(categories, isNumericField);
  const isSelectionValid = candidates.some(({ field }) => field.id === selectedFieldId);
  const fieldId = isSelectionValid
    ? selectedFieldId
    : await findDefaultTrendFieldId(executor, range);
  return candidates.find(({ field }) => field.id === fieldId);
}

/** `aggregates` has one element per day, oldest first, all in one currency. */
async function computeValues(
  executor: Executor,
  filter: ValueFilter,
  field: NumericField,
  aggregates: TimeAggregate[],
): Promise<TrendValues | null> {
  const firstDay = aggregates[0];
  const lastDay = aggregates.at(-1);
  if (!firstDay || !lastDay) {
    return null;
  }
  const earliest = await findBoundaryValue(executor, filter, firstDay, 'earliest');
  const latest = await findBoundaryValue(executor, filter, lastDay, 'latest');
  // A write between the statements can have removed the values.
  if (earliest === null || latest === null) {
    return null;
  }

  const measure = getMeasure(field, lastDay.currency);
  const averages = aggregates.map(aggregate => ({
    day: aggregate.key,
    scaled: computeAverage(aggregate, measure),
  }));
  const { count, min, max } = mergeAggregates(aggregates);
  return {
    series: buildTimeline(measure, averages),
    latest,
    min: BigInt(min),
    max: BigInt(max),
    change: count > 1 ? latest - earliest : null,
  };
}
