import type { Category } from '../../category';
import type { Field } from '../../field';
import { findCurrency } from '../cells/currencySymbols';
import type { CsvColumn } from '../file/columns';
import { getFieldHeader, getHeaderKey, splitHeader } from '../headers';

/** A cell cannot hold a photo. */
export function listImportableFields(category: Category): Field[] {
  return category.fields.filter(field => field.type !== 'photo');
}

/** Pairs columns with fields by label. "Weight (lb)" does not match a Weight field in kg. */
export function matchFields(
  columns: readonly CsvColumn[],
  category: Category,
): Map<CsvColumn, Field> {
  let candidates = listImportableFields(category).map(field => ({
    field,
    keys: [getFieldHeader(field), field.label].map(getHeaderKey),
  }));
  const matches = new Map<CsvColumn, Field>();

  for (const column of columns) {
    const { name, suffix } = splitHeader(column.header);
    const columnKeys = [column.header, column.label].map(getHeaderKey);
    const amountKeys = findCurrency(suffix) ? [...columnKeys, getHeaderKey(name)] : columnKeys;
    const match = candidates.find(({ field, keys }) =>
      (field.type === 'amount' ? amountKeys : columnKeys).some(key => keys.includes(key)),
    );
    if (match) {
      matches.set(column, match.field);
      candidates = candidates.filter(candidate => candidate !== match);
    }
  }
  return matches;
}
