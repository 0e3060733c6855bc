import type { FieldType } from '../domain/field';
import type { FieldValue, FieldValues } from '../domain/fieldValue';
import type { SqlValue } from '../services/sqlite';
import { createRawSql } from './sql';

/** Photos have their own table; every other value is stored in `VALUE_COLUMNS`. */
export type ColumnValue = Exclude<FieldValue, { type: 'photo' }>;

export const VALUE_COLUMNS = [
  'value_text',
  'value_number',
  'value_currency',
  'value_day',
  'value_bool',
  'value_list',
] as const;

/** The columns of an item that its numbers repeat. A trigger updates the copies. */
export const ITEM_COPY_COLUMNS = ['item_tag_keys', 'item_deleted_at'] as const;

export interface ItemCopy {
  tagKeysJson: string;
  deletedAt: number | null;
}

/** Selects a value as JSON. The query must join `field` and one table that has `VALUE_COLUMNS`. */
export const VALUE_TUPLE = createRawSql(
  `json_array(field.uuid, field.type, ${VALUE_COLUMNS.join(', ')})`,
);

/** The elements that `type` does not use are null, and are never read. */
type ValueTuple = [
  fieldId: string,
  type: Exclude<FieldType, 'photo'>,
  text: string,
  scaled: number,
  currency: string,
  day: string,
  bool: number,
  list: string,
];

export function listColumnValues(values: FieldValues): [fieldId: string, value: ColumnValue][] {
  return Object.entries(values).filter(
    (entry): entry is [string, ColumnValue] => entry[1].type !== 'photo',
  );
}

export function encodeValue(value: FieldValue): SqlValue[] {
  return [
    'text' in value ? value.text : null,
    'scaled' in value ? value.scaled : null,
    'currency' in value ? value.currency : null,
    'day' in value ? value.day : null,
    'isOn' in value ? Number(value.isOn) : null,
    encodeList(value),
  ];
}

export function encodeItemCopy(value: FieldValue, item: ItemCopy): SqlValue[] {
  return 'scaled' in value ? [item.tagKeysJson, item.deletedAt] : [null, null];
}

function encodeList(value: FieldValue): string | null {
  if (value.type === 'tags') {
    return JSON.stringify(value.tags);
  }
  return value.type === 'alertDate' ? JSON.stringify(value.offsetsDays) : null;
}

function decodeTuple([, type, text, scaled, currency, day, bool, list]: ValueTuple): FieldValue {
  switch (type) {
    case 'text':
    case 'phone':
    case 'email':
    case 'url':
    case 'dropdown':
      return { type, text };
    case 'tags':
      return { type, tags: JSON.parse(list) };
    case 'amount':
      return { type, scaled, currency };
    case 'number':
      return { type, scaled };
    case 'date':
      return { type, day };
    case 'alertDate':
      return { type, day, offsetsDays: JSON.parse(list) };
    case 'switch':
    case 'checkbox':
      return { type, isOn: bool === 1 };
  }
}

/** Decodes the result of `VALUE_TUPLE`. */
export function decodeValue(json: string): { fieldId: string; value: FieldValue } {
  const tuple: ValueTuple = JSON.parse(json);
  return { fieldId: tuple[0], value: decodeTuple(tuple) };
}

/** Decodes the result of `json_group_array(VALUE_TUPLE)`. */
export function decodeValues(json: string): FieldValues {
  const tuples: ValueTuple[] = JSON.parse(json);
  const values: FieldValues = {};
  for (const tuple of tuples) {
    values[tuple[0]] = decodeTuple(tuple);
  }
  return values;
}
