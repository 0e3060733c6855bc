import fc from 'fast-check';

import { ALERT_OFFSETS_DAYS } from '../src/domain/alert';
import { addDays } from '../src/domain/calendarDay';
import { type Category, getRepeatableFields, getTitleField } from '../src/domain/category';
import { listEntryChanges, listValueChanges } from '../src/domain/changeLog';
import { MAX_SCALED_VALUE } from '../src/domain/decimal';
import { canBeRepeatable, type Field, FIELD_TYPES, type FieldType } from '../src/domain/field';
import type { FieldValue, FieldValues } from '../src/domain/fieldValue';
import { createId } from '../src/domain/id';
import { createItem, type ItemRecord } from '../src/domain/item';
import { normalizeTags } from '../src/domain/tags';
import { buildField } from './builders';

const CHOICES = ['New', 'Used', '중고', '新品'];
const WORDS = [
  'tea',
  'Café',
  '우유',
  '緑茶',
  'ｶﾞｽ',
  '🍵',
  '007',
  '%',
  '_',
  "'",
  '"',
  '<b>',
  '\\',
  '=1+1',
  ';',
];

const wordArbitrary = fc.constantFrom(...WORDS);
const textArbitrary = fc
  .tuple(fc.array(wordArbitrary, { minLength: 1, maxLength: 4 }), fc.constantFrom(' ', ', ', '\n'))
  .map(([words, separator]) => words.join(separator));

export const dayArbitrary = fc
  .integer({ min: -400, max: 400 })
  .map(dayCount => addDays('2027-01-09', dayCount));

const VALUE_ARBITRARIES: Record<FieldType, fc.Arbitrary<object>> = {
  text: fc.record({ text: textArbitrary }),
  tags: fc.record({
    tags: fc.array(wordArbitrary, { minLength: 1, maxLength: 3 }).map(normalizeTags),
  }),
  amount: fc.record({
    scaled: fc.integer({ min: 0, max: MAX_SCALED_VALUE }),
    currency: fc.constantFrom('USD', 'EUR', 'KRW', 'JPY'),
  }),
  number: fc.record({ scaled: fc.integer({ min: -MAX_SCALED_VALUE, max: MAX_SCALED_VALUE }) }),
  date: fc.record({ day: dayArbitrary }),
  alertDate: fc.record({ day: dayArbitrary, offsetsDays: fc.subarray([...ALERT_OFFSETS_DAYS]) }),
  phone: fc.record({ text: fc.constantFrom('+1 (202) 555-0100', '010-5550-0100', '0355500100') }),
  email: fc.record({ text: fc.constantFrom('shop@example.com', 'help+pc@example.org') }),
  url: fc.record({ text: fc.constantFrom('https://example.com/a?b=1', 'http://example.org') }),
  photo: fc.integer({ min: 1, max: 2 }).map(length => ({
    photos: Array.from({ length }, () => ({
      id: createId(),
      width: 400,
      height: 300,
      createdAt: 0,
    })),
  })),
  dropdown: fc.record({ text: fc.constantFrom(...CHOICES) }),
  switch: fc.record({ isOn: fc.boolean() }),
  checkbox: fc.record({ isOn: fc.boolean() }),
};

/** One field of each type, labelled with its type, and repeatable where that is allowed. */
export function buildFieldOfEveryType(): Field[] {
  return FIELD_TYPES.map(type =>
    buildField(type, type, {
      isRepeatable: canBeRepeatable(type),
      options: type === 'dropdown' ? { choices: CHOICES } : {},
    }),
  );
}

export function createValueArbitrary(type: FieldType): fc.Arbitrary<FieldValue> {
  return VALUE_ARBITRARIES[type].map(attributes => ({ type, ...attributes }) as FieldValue);
}

/** Values for a random subset of `fields`. */
export function createValuesArbitrary(fields: Field[]): fc.Arbitrary<FieldValues> {
  const model = Object.fromEntries(
    fields.map(field => [field.id, createValueArbitrary(field.type)]),
  );
  return fc.record(model, { requiredKeys: [], noNullPrototype: true }) as fc.Arbitrary<FieldValues>;
}

/** An item with entries and a change log. Its photos have no files. */
export function createItemRecordArbitrary(category: Category): fc.Arbitrary<ItemRecord> {
  const entryArbitrary = fc.record({
    day: dayArbitrary,
    values: createValuesArbitrary(getRepeatableFields(category)),
    note: fc.oneof(fc.constant(''), textArbitrary),
  });
  return fc
    .record({
      title: createValueArbitrary('text'),
      values: createValuesArbitrary(category.fields.slice(1)),
      createdAt: dayArbitrary.map(day => Date.parse(day)),
      entries: fc.array(entryArbitrary, { maxLength: 3 }),
    })
    .map(({ title, values, createdAt, entries }) => {
      const item = createItem(category.id, { [getTitleField(category).id]: title }, createdAt);
      const editedValues = { ...item.values, ...values };
      const storedEntries = entries
        .map(entry => ({
          ...entry,
          id: createId(),
          itemId: item.id,
          createdAt,
          updatedAt: createdAt,
        }))
        .sort((first, second) => first.day.localeCompare(second.day));
      return {
        ...item,
        values: editedValues,
        entries: storedEntries,
        changes: [
          ...listValueChanges(item, editedValues, createdAt),
          ...storedEntries.flatMap(entry =>
            listEntryChanges({ ...entry, note: '' }, entry, createdAt),
          ),
        ],
      };
    });
}
