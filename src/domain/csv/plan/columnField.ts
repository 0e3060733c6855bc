import { createField } from '../../category';
import { groupBy } from '../../collections';
import { type Field, type FieldType, getDefaultConfiguration } from '../../field';
import { findCurrency } from '../cells/currencySymbols';
import { splitQuantity } from '../cells/quantity';
import { splitHeader } from '../headers';

/** One short word. NFKC turns m² into m2. */
const UNIT_PATTERN = /^[^\d\s]{1,10}[23]?$/;

export interface FieldDefaults {
  defaultCurrency: string;
  now: number;
}

/** What a suggestion is based on: a column's label and some of its values. */
export interface ColumnSample {
  label: string;
  texts: string[];
}

/** Returns the cell's unit or currency symbol. A word before a number, as in "Room 3", is neither. */
export function getSymbol(text: string): string {
  const { prefix = '', suffix = '' } = splitQuantity(text) ?? {};
  if (findCurrency(prefix)) {
    return prefix;
  }
  return UNIT_PATTERN.test(suffix) ? suffix : '';
}

function findMajoritySymbol(texts: readonly string[]): string {
  const groups = [...groupBy(texts, getSymbol)];
  return groups.find(([, group]) => group.length > texts.length / 2)?.[0] ?? '';
}

/** Creates a field whose unit or currency is the one that the column's cells or header name. */
export function createColumnField(
  { label, texts }: ColumnSample,
  type: FieldType,
  { defaultCurrency, now }: FieldDefaults,
): Field {
  const { name, suffix } = splitHeader(label);
  if (type === 'amount') {
    const currency = findCurrency(findMajoritySymbol(texts) || suffix, defaultCurrency);
    const options = { currency, isInTotals: true };
    return createField(findCurrency(suffix) ? name : label, { type, options }, now);
  }
  if (type === 'number') {
    const unit = findMajoritySymbol(texts) || (UNIT_PATTERN.test(suffix) ? suffix : '');
    return createField(unit === suffix ? name : label, { type, options: { unit } }, now);
  }
  return createField(label, getDefaultConfiguration(type), now);
}
