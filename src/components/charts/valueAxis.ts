import type { ChartType } from '../../domain/customStatistic';
import {
  getCurrency,
  getScale,
  getUsualDecimalCount,
  type Measure,
} from '../../domain/statistics/measure';
import type { Series } from '../../domain/statistics/series';
import type { Formatters } from '../../i18n/createFormatters';
import { COMPACT_SIGNIFICANT_DIGITS } from '../../i18n/formatters/numberFormatters';
import { formatMeasure } from './seriesLabels';

// Values stay scaled in this module, so that every tick is an integer and has no rounding error.

const MAX_INTERVAL_COUNT = 4;
const STEP_FACTORS = [1, 2, 5];
/** The fraction of its value that is shown above and below a flat line. */
const FLAT_LINE_MARGIN = 0.02;

export interface ValueTick {
  value: number;
  text: string;
}

interface Extent {
  min: number;
  max: number;
}

/** Returns round, ascending ticks that enclose the values, or none if there are no values. */
export function listValueTicks(
  type: ChartType,
  { measure, points }: Series,
  formatters: Formatters,
): ValueTick[] {
  const values = points.flatMap(({ value }) => (value === null ? [] : [Number(value)]));
  if (values.length === 0) {
    return [];
  }
  if (values.every(value => value === 0)) {
    return [{ value: 0, text: formatCompactTick(0, measure, formatters) }];
  }
  // A bar's length is its value, so its axis includes 0. A line's axis need not.
  const extent = getExtent(type === 'bar' ? [0, ...values] : values);
  const tickValues = listRoundValues(extent, getMinStep(measure));
  const isCompactExact = tickValues.every(
    value => Number(value.toPrecision(COMPACT_SIGNIFICANT_DIGITS)) === value,
  );
  const hasFractionalAmount =
    measure.kind === 'amount' && tickValues.some(value => value % 10 ** getScale(measure) !== 0);
  const formatTick = isCompactExact && !hasFractionalAmount ? formatCompactTick : formatFullTick;
  return tickValues.map(value => ({ value, text: formatTick(value, measure, formatters) }));
}

/** `values` must not all be 0. The result is never a single value, so that the axis has a length. */
function getExtent(values: number[]): Extent {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  if (min < max) {
    return { min, max };
  }
  const margin = Math.abs(max) * FLAT_LINE_MARGIN;
  return { min: min - margin, max: max + margin };
}

/** No tick is at half an item or half a won. */
function getMinStep(measure: Measure): number {
  return measure.kind === 'amount' ? 10 ** (getScale(measure) - getUsualDecimalCount(measure)) : 1;
}

function listRoundValues({ min, max }: Extent, minStep: number): number[] {
  for (let magnitude = minStep; ; magnitude *= 10) {
    for (const factor of STEP_FACTORS) {
      const step = magnitude * factor;
      const firstMultiple = Math.floor(min / step);
      const intervalCount = Math.ceil(max / step) - firstMultiple;
      if (intervalCount > 0 && intervalCount <= MAX_INTERVAL_COUNT) {
        return Array.from(
          { length: intervalCount + 1 },
          (_, index) => (firstMultiple + index) * step,
        );
      }
    }
  }
}

function formatCompactTick(value: number, measure: Measure, formatters: Formatters): string {
  return formatters.formatCompact(
    value / 10 ** getScale(measure),
    getCurrency(measure) ?? undefined,
  );
}

function formatFullTick(value: number, measure: Measure, formatters: Formatters): string {
  const unitlessMeasure = measure.kind === 'number' ? { ...measure, unit: '' } : measure;
  return formatMeasure(BigInt(value), unitlessMeasure, formatters);
}
