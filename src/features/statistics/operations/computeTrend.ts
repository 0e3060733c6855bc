import type { Executor } from '../../../db/database';
import { aggregateByTime, type FieldAggregate } from '../../../db/statistics/aggregateRepository';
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
import {
  getCurrency,
  getMeasure,
  isNumericField,
  type Measure,
  type NumericField,
} from '../../../domain/statistics/measure';
import type { Trend, TrendSelection, TrendValues } from '../../../domain/statistics/report';
import { buildTimeline } from '../../../domain/statistics/series';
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
  const filter = { source, fields: [field], range, itemId: item?.id };

  const allDays = await aggregateByTime(executor, filter, { ...grouping, unit: 'day' });
  const currencies = listCurrencies(allDays, defaultCurrency);
  const currency = currencies.find(code => code === selection.currency) ?? currencies[0] ?? null;
  const days = filterByCurrency(allDays, currency);
  const values =
    days.length === 0
      ? null
      : await computeValues(executor, filter, getMeasure(field, currency), days);
  return { category, field, source, item, currencies, values };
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

async function computeValues(
  executor: Executor,
  filter: ValueFilter,
  measure: Measure,
  days: FieldAggregate[],
): Promise<TrendValues | null> {
  const earliest = await findBoundaryValue(executor, filter, getCurrency(measure), 'earliest');
  const latest = await findBoundaryValue(executor, filter, getCurrency(measure), 'latest');
  // A write between the statements can have removed the values. It also causes a refetch.
  if (earliest === null || latest === null) {
    return null;
  }
  const { count, min, max } = mergeAggregates(days);
  const averages = days.map(day => ({
    day: day.bucketStart,
    scaled: computeAverage(day, measure),
  }));
  return {
    series: buildTimeline(measure, averages),
    latest,
    min: BigInt(min),
    max: BigInt(max),
    change: count > 1 ? latest - earliest : null,
  };
}
