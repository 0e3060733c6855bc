import fc from 'fast-check';

import { addDays, countDaysBetween } from '../../src/domain/calendarDay';
import type { Category } from '../../src/domain/category';
import {
  type Condition,
  type FieldOperator,
  OPERATORS_BY_FIELD_TYPE,
} from '../../src/domain/condition';
import type { Field } from '../../src/domain/field';
import type { FieldValue } from '../../src/domain/fieldValue';
import type { ItemRecord } from '../../src/domain/item';
import { createValueArbitrary, dayArbitrary } from '../arbitraries';
import { type ConditionFilter, listTexts } from './evaluateFilter';

const TEXT_VARIANTS: ((text: string) => string)[] = [
  text => text,
  text => text.toUpperCase(),
  text => text.normalize('NFKD'),
  text => text.replace('é', 'e').replace('ｶﾞｽ', 'がす'),
  text => text.replace(/[ ()-]/g, ''),
];

/** Includes the values that a later entry has replaced. */
function listStoredValues(records: ItemRecord[], fieldId?: string): FieldValue[] {
  return records
    .flatMap(record => [record, ...record.entries])
    .flatMap(({ values }) => (fieldId ? (values[fieldId] ?? []) : Object.values(values)));
}

function createVariantArbitrary(texts: fc.Arbitrary<string>): fc.Arbitrary<string> {
  return fc
    .tuple(texts, fc.constantFrom(...TEXT_VARIANTS))
    .map(([text, toVariant]) => toVariant(text).trim())
    .filter(text => text !== '');
}

function createTextArbitrary(values: fc.Arbitrary<FieldValue>): fc.Arbitrary<string> {
  return values
    .map(listTexts)
    .filter(texts => texts.length > 0)
    .chain(texts => fc.constantFrom(...texts));
}

function createFragmentArbitrary(values: fc.Arbitrary<FieldValue>): fc.Arbitrary<string> {
  return createVariantArbitrary(
    fc
      .tuple(createTextArbitrary(values), fc.nat(4), fc.integer({ min: 1, max: 12 }))
      .map(([text, start, length]) => [...text].slice(start, start + length).join('')),
  );
}

/** Yields each value itself, or its nearest neighbor on either side, or another spelling of it. */
function createNeighborArbitrary(values: fc.Arbitrary<FieldValue>): fc.Arbitrary<FieldValue> {
  return fc
    .tuple(values, fc.constantFrom(0, 0, -1, 1))
    .chain(([value, step]): fc.Arbitrary<FieldValue> => {
      if ('scaled' in value) return fc.constant({ ...value, scaled: value.scaled + step });
      if ('day' in value) return fc.constant({ type: 'date', day: addDays(value.day, step) });
      if ('text' in value)
        return createVariantArbitrary(fc.constant(value.text)).map(text => ({ ...value, text }));
      return fc.constant(value);
    });
}

function createOperandArbitrary(
  field: Field,
  operator: FieldOperator,
  values: fc.Arbitrary<FieldValue>,
  today: string,
): fc.Arbitrary<unknown> {
  const neighbors = createNeighborArbitrary(values);
  switch (operator) {
    case 'isOn':
    case 'isOff':
      return fc.constant(undefined);
    case 'contains':
      // parseConditionDraft rejects a phone operand without a digit.
      return createFragmentArbitrary(values).filter(
        text => field.type !== 'phone' || /\d/.test(text),
      );
    case 'hasTag':
      return createVariantArbitrary(createTextArbitrary(values));
    case 'withinNextDays':
      return neighbors.map(value =>
        'day' in value ? Math.abs(countDaysBetween(today, value.day)) : 0,
      );
    case 'between':
      return fc.record({ from: neighbors, to: neighbors });
    default:
      return neighbors;
  }
}

function listFieldConditionArbitraries(
  categoryId: string,
  field: Field,
  records: ItemRecord[],
  today: string,
): fc.Arbitrary<Condition>[] {
  const storedValues = listStoredValues(records, field.id);
  const values =
    storedValues.length > 0 ? fc.constantFrom(...storedValues) : createValueArbitrary(field.type);
  return OPERATORS_BY_FIELD_TYPE[field.type].map(operator =>
    createOperandArbitrary(field, operator, values, today).map(
      value =>
        ({ categoryId, fieldId: field.id, fieldType: field.type, operator, value }) as Condition,
    ),
  );
}

function createConditionArbitrary(
  categories: Category[],
  records: ItemRecord[],
  today: string,
): fc.Arbitrary<Condition> {
  const categoryIds = fc.constantFrom(...categories.map(({ id }) => id));
  const categoryConditions = fc.record({
    operator: fc.constant('inCategory' as const),
    categoryId: categoryIds,
  });
  const textConditions = fc.record({
    operator: fc.constant('anyTextContains' as const),
    categoryId: fc.oneof(fc.constant(null), categoryIds),
    value: createFragmentArbitrary(fc.constantFrom(...listStoredValues(records))),
  });
  const fieldConditions = categories.flatMap(({ id, fields }) =>
    fields.flatMap(field => listFieldConditionArbitraries(id, field, records, today)),
  );
  return fc.oneof(
    { weight: 1, arbitrary: categoryConditions },
    { weight: 3, arbitrary: textConditions },
    { weight: 16, arbitrary: fc.oneof(...fieldConditions) },
  );
}

/** Operands and `today` come from the values in `records`, so that matches and boundaries are common. */
export function createFiltersArbitrary(
  categories: Category[],
  records: ItemRecord[],
  filterCount: number,
): fc.Arbitrary<ConditionFilter[]> {
  const storedDays = listStoredValues(records).flatMap(value => ('day' in value ? value.day : []));
  const days = storedDays.length > 0 ? fc.constantFrom(...storedDays) : dayArbitrary;
  return days.chain(today => {
    const filters = fc.record({
      kind: fc.constant('conditions' as const),
      matchMode: fc.constantFrom('all' as const, 'any' as const),
      conditions: fc.array(createConditionArbitrary(categories, records, today), {
        minLength: 1,
        maxLength: 5,
      }),
      today: fc.constant(today),
    });
    return fc.array(filters, { minLength: filterCount, maxLength: filterCount });
  });
}
