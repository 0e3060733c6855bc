import { getCurrencyDecimals } from '../currencies';
import { AMOUNT_SCALE, NUMBER_SCALE } from '../decimal';
import type { Field, FieldOfType } from '../field';

const USUAL_NUMBER_DECIMAL_COUNT = 2;

/** What the values of a series are. It fixes their scale and their format. */
export type Measure =
  { kind: 'count' } | { kind: 'amount'; currency: string } | { kind: 'number'; unit: string };

export const COUNT_MEASURE: Measure = { kind: 'count' };

export type NumericField = FieldOfType<'amount' | 'number'>;

export function isNumericField(field: Field): field is NumericField {
  return field.type === 'amount' || field.type === 'number';
}

/** `currency` is that of the values, and is null only for a number field. */
export function getMeasure(field: NumericField, currency: string | null): Measure {
  if (field.type === 'number') {
    return { kind: 'number', unit: field.options.unit };
  }
  if (currency === null) {
    throw new Error(`currency is null for amount field ${field.id}`);
  }
  return { kind: 'amount', currency };
}

export function getCurrency(measure: Measure): string | null {
  return measure.kind === 'amount' ? measure.currency : null;
}

export function getScale(measure: Measure): number {
  return { count: 0, amount: AMOUNT_SCALE, number: NUMBER_SCALE }[measure.kind];
}

/** Returns the number of decimals that a computed value is rounded to, at most the scale. */
export function getUsualDecimalCount(measure: Measure): number {
  switch (measure.kind) {
    case 'count':
      return 0;
    case 'amount':
      return Math.min(getCurrencyDecimals(measure.currency), AMOUNT_SCALE);
    case 'number':
      return USUAL_NUMBER_DECIMAL_COUNT;
  }
}
