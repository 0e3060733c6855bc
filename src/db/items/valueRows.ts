import { concatenateArrays, groupBy } from '../../domain/collections';
import type { Field } from '../../domain/field';
import type { FieldValue } from '../../domain/fieldValue';
import { getMatchKey, getSortKey } from '../../domain/valueKeys';
import type { SqlValue } from '../../services/sqlite';
import type { Transaction } from '../database';
import { insertRows, insertSparseRows, type RowSet } from '../insertRows';
import { buildListSql, type Sql, sql } from '../sql';
import { encodeItemCopy, encodeValue, ITEM_COPY_COLUMNS, VALUE_COLUMNS } from '../valueColumns';
import { deleteChildRows } from './deleteChildRows';
import type { BatchItem, FilledField } from './itemBatch';

const FIELD_VALUE_COLUMNS = [
  'field_id',
  'item_id',
  'is_superseded',
  'is_from_entry',
  'match_text',
  'distinct_sort_key',
  'day',
  ...VALUE_COLUMNS,
  ...ITEM_COPY_COLUMNS,
];

/** Selects the items' rows of `field_value` by its primary key, which starts with the field. */
export function buildItemValuesSql(itemRowIds: Sql): Sql {
  return sql`(field_id, item_id) IN (SELECT field.id, item.id
    FROM item CROSS JOIN field USING (category_id) WHERE item.id IN ${itemRowIds})`;
}

/** Deletes the items' values and photo rows. */
export async function deleteValueRows(
  transaction: Transaction,
  itemRowIds: readonly number[],
): Promise<void> {
  await transaction.execute(
    sql`DELETE FROM field_value WHERE ${buildItemValuesSql(buildListSql(itemRowIds))}`,
  );
  await deleteChildRows(transaction, ['photo'], itemRowIds);
}

/** Inserts the items' values and photo rows. */
export async function insertValueRows(
  transaction: Transaction,
  items: readonly BatchItem[],
): Promise<void> {
  await insertSparseRows(transaction, buildValueRowSet(items));
  await insertRows(transaction, buildPhotoRowSet(items));
}

function buildValueRowSet(items: readonly BatchItem[]): RowSet {
  const rows: SqlValue[][] = [];
  for (const item of items) {
    for (const filledField of item.filledFields) {
      const { field, ownValue, currentValue } = filledField;
      if (field.type === 'photo') continue;
      rows.push(buildValueRow(item, filledField, currentValue));
      if (ownValue && ownValue !== currentValue) {
        rows.push(buildValueRow(item, filledField, ownValue));
      }
    }
  }
  // SQLite inserts rows faster in the order of their primary key.
  const rowsByField = groupBy(rows, ([fieldRowId]) => fieldRowId);
  const orderedRows = concatenateArrays([...rowsByField.values()]);
  return { table: 'field_value', columns: FIELD_VALUE_COLUMNS, rows: orderedRows };
}

function buildValueRow(
  item: BatchItem,
  { field, fieldRowId, ownValue, currentValue, matchText }: FilledField,
  value: FieldValue,
): SqlValue[] {
  const isOwn = value === ownValue;
  const isCurrent = value === currentValue;
  return [
    fieldRowId,
    item.itemRowId,
    isCurrent ? null : 1,
    isOwn ? null : 1,
    isCurrent ? matchText : null,
    isCurrent ? getDistinctSortKey(field, value, matchText) : null,
    isOwn && 'scaled' in value ? item.valuesDay : null,
    ...encodeValue(value),
    ...encodeItemCopy(value, item),
  ];
}

function getDistinctSortKey(field: Field, value: FieldValue, matchText: string | null): SqlValue {
  const sortKey = getSortKey(field, value);
  return sortKey === (matchText ?? getMatchKey(value)) ? null : sortKey;
}

function buildPhotoRowSet(items: readonly BatchItem[]): RowSet {
  const rows: SqlValue[][] = [];
  for (const { itemRowId, filledFields } of items) {
    for (const { fieldRowId, ownValue } of filledFields) {
      if (ownValue?.type !== 'photo') continue;
      for (const [index, { id, width, height, createdAt }] of ownValue.photos.entries()) {
        rows.push([itemRowId, fieldRowId, index, id, width, height, createdAt]);
      }
    }
  }
  return {
    table: 'photo',
    columns: ['item_id', 'field_id', 'sort_order', 'uuid', 'width', 'height', 'created_at'],
    rows,
  };
}
