import { aggregateByTag, aggregateByTime } from '../../../db/statistics/aggregateRepository';
import type { ValueFilter } from '../../../db/statistics/filterSql';
import type { Aggregation } from '../../../domain/customStatistic';
import type { Field } from '../../../domain/field';
import { applyAggregation } from '../../../domain/statistics/aggregate';
import {
  type CurrencyGroup,
  filterByCurrency,
  listCurrencies,
} from '../../../domain/statistics/currencyGroups';
import { listTimeBuckets, type TimeUnit } from '../../../domain/statistics/dayRange';
import { resolveDefinition, type StatisticDefinition } from '../../../domain/statistics/definition';
import {
  COUNT_MEASURE,
  getCurrency,
  getMeasure,
  isNumericField,
  type Measure,
} from '../../../domain/statistics/measure';
import type { StatisticResult } from '../../../domain/statistics/report';
import {
  buildTagPoints,
  buildTimeSeries,
  type SummarizedSeries,
} from '../../../domain/statistics/series';
import type { StatisticsScope } from './statisticsScope';

interface FieldScope extends StatisticsScope {
  field: Field;
  aggregation: Aggregation;
}

export async function computeCustomStatistic(
  scope: StatisticsScope,
  definition: StatisticDefinition,
): Promise<StatisticResult> {
  const resolution = resolveDefinition(definition, scope.categories);
  if (resolution.problem !== null) {
    return resolution;
  }
  const fieldScope = { ...scope, field: resolution.field, aggregation: definition.aggregation };
  const seriesList =
    definition.grouping === 'tag'
      ? await computeTagSeries(fieldScope)
      : await computeTimeSeries(fieldScope, definition.grouping);
  return { ...resolution, seriesList };
}

async function computeTimeSeries(scope: FieldScope, unit: TimeUnit): Promise<SummarizedSeries[]> {
  const { executor, aggregation } = scope;
  const grouping = { ...scope.grouping, unit };
  const buckets = listTimeBuckets(grouping);
  const [items, entries] = await readBothSources(scope, filter =>
    aggregateByTime(executor, filter, grouping, aggregation),
  );
  const aggregates = [...items, ...entries];
  return listMeasures(scope, aggregates).map(measure => {
    const measureAggregates = filterByCurrency(aggregates, getCurrency(measure));
    return buildTimeSeries(measureAggregates, buckets, aggregation, measure);
  });
}

async function computeTagSeries(scope: FieldScope): Promise<SummarizedSeries[]> {
  const { executor, aggregation } = scope;
  const [items, entries] = await readBothSources(scope, filter =>
    aggregateByTag(executor, filter, aggregation),
  );
  const byTag = [...items.byTag, ...entries.byTag];
  const overall = [...items.overall, ...entries.overall];
  return listMeasures(scope, overall).map(measure => {
    const currency = getCurrency(measure);
    return {
      measure,
      points: buildTagPoints(filterByCurrency(byTag, currency), aggregation, measure),
      overallValue: applyAggregation(aggregation, filterByCurrency(overall, currency), measure),
    };
  });
}

async function readBothSources<Result>(
  { field, range }: FieldScope,
  readSource: (filter: ValueFilter) => Promise<Result>,
): Promise<[items: Result, entries: Result]> {
  return [
    await readSource({ source: 'items', field, range }),
    await readSource({ source: 'entries', field, range }),
  ];
}

/** A count spans all currencies. Other results have one measure per currency, and at least one. */
function listMeasures(
  { field, aggregation, defaultCurrency }: FieldScope,
  groups: CurrencyGroup[],
): Measure[] {
  if (aggregation === 'count' || !isNumericField(field)) {
    return [COUNT_MEASURE];
  }
  if (field.type === 'number') {
    return [getMeasure(field, null)];
  }
  const currencies =
    groups.length > 0
      ? listCurrencies(groups, defaultCurrency)
      : [field.options.currency ?? defaultCurrency];
  return currencies.map(currency => getMeasure(field, currency));
}
