import { listTrendPoints } from '../../../db/entryValueRepository';
import { buildItemTrend } from '../../../domain/history/itemTrend';
import type { NumericField } from '../../../domain/statistics/measure';
import type { Series } from '../../../domain/statistics/series';
import type { OperationContext } from '../../operationContext';

export interface ItemTrendQuery {
  itemId: string;
  field: NumericField;
}

/** Returns one series per currency, or none if no entry has a value for `field`. */
export async function getItemTrend(
  { database }: OperationContext,
  { itemId, field }: ItemTrendQuery,
): Promise<Series[]> {
  return buildItemTrend(field, await listTrendPoints(database, itemId, field.id));
}
