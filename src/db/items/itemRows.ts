import { getItemTitle } from '../../domain/item';
import { getNaturalSortKey } from '../../domain/text';
import type { SqlValue } from '../../services/sqlite';
import type { Transaction } from '../database';
import { upsertRows } from '../insertRows';
import type { BatchItem } from './itemBatch';

const ITEM_COLUMNS = [
  'id',
  'uuid',
  'category_id',
  'title',
  'title_key',
  'alert_day',
  'tag_keys',
  'values_day',
  'created_at',
  'created_day',
  'updated_at',
  'deleted_at',
];

function buildItemRow(batchItem: BatchItem): SqlValue[] {
  const { item, itemRowId, category, categoryRowId, filledFields } = batchItem;
  const title = getItemTitle(category, item);
  const alertValues = filledFields
    .map(field => field.currentValue)
    .filter(value => value.type === 'alertDate');
  return [
    itemRowId,
    item.id,
    categoryRowId,
    title,
    getNaturalSortKey(title),
    alertValues.map(value => value.day).sort()[0] ?? null,
    batchItem.tagKeysJson,
    batchItem.valuesDay,
    item.createdAt,
    item.createdDay,
    item.updatedAt,
    item.deletedAt,
  ];
}

export function upsertItemRows(
  transaction: Transaction,
  items: readonly BatchItem[],
): Promise<void> {
  const rows = items.map(buildItemRow);
  return upsertRows(transaction, { table: 'item', columns: ITEM_COLUMNS, rows }, ['id']);
}
