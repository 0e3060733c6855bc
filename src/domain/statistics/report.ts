import type { CustomStatistic } from '../customStatistic';
import type { CategoryField, StatisticProblem } from './definition';
import type { NumericField } from './measure';
import type { Period } from './period';
import type { Series, SummarizedSeries } from './series';

// Every bigint is a scaled integer of its series' measure.

/** Where values are read: from items' own values, or from their repeat entries. */
export type ValueSource = 'items' | 'entries';

/** A property that is null, or that names something absent, gets a default. */
export interface TrendSelection {
  fieldId: string | null;
  itemId: string | null;
  currency: string | null;
}

export const DEFAULT_TREND_SELECTION: TrendSelection = {
  fieldId: null,
  itemId: null,
  currency: null,
};

export interface StatisticsQuery {
  period: Period;
  trendSelection: TrendSelection;
}

export interface Subtotal {
  count: number;
  sum: bigint;
}

export interface FieldTotal extends CategoryField, Record<ValueSource, Subtotal> {
  sum: bigint;
}

export interface CurrencyTotal {
  currency: string;
  series: SummarizedSeries;
  /** From the largest sum to the smallest. */
  breakdown: FieldTotal[];
}

export interface TrendItem {
  id: string;
  title: string;
}

export interface TrendValues {
  /** One point per day that has values: their average. The figures below are single values. */
  series: Series;
  latest: bigint;
  min: bigint;
  max: bigint;
  /** The latest value minus the earliest, or null if there is only one. */
  change: bigint | null;
}

export interface Trend extends CategoryField<NumericField> {
  source: ValueSource;
  /** Null if the trend covers every item. */
  item: TrendItem | null;
  /** The currencies that have values in the period. */
  currencies: string[];
  /** Whether a plotted day has several values, so that its point is their average. */
  hasAverages: boolean;
  /** Null if the period has no values. */
  values: TrendValues | null;
}

export interface ComputedStatistic extends CategoryField {
  problem: null;
  /** One series per currency for amounts, and otherwise one. Never empty. */
  seriesList: SummarizedSeries[];
}

export type StatisticResult = ComputedStatistic | { problem: StatisticProblem };

export interface CustomStatisticReport {
  statistic: CustomStatistic;
  result: StatisticResult;
}

/** The figures at the top of the screen, which are read first. */
export interface StatisticsOverview {
  period: Period;
  /** Whether any item exists outside Trash, in any period. */
  hasItems: boolean;
  itemsAdded: SummarizedSeries;
  entries: SummarizedSeries;
  totals: CurrencyTotal[];
}

export interface StatisticsDetails {
  period: Period;
  /** Null if no category has a number or amount field. */
  trend: Trend | null;
  customStatistics: CustomStatisticReport[];
}

export type StatisticsReport = StatisticsOverview & StatisticsDetails;
