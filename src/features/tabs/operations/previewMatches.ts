import { getItemPage } from '../../../db/lists/itemListRepository';
import type { ItemQuery, ItemSummary } from '../../../domain/itemQuery';
import type { OperationContext } from '../../operationContext';

const PREVIEW_ITEM_COUNT = 5;

export async function previewMatches(
  { database }: OperationContext,
  query: ItemQuery,
): Promise<{ items: ItemSummary[]; totalCount: number }> {
  const { items, totalCount } = await getItemPage(database, query, null, PREVIEW_ITEM_COUNT);
  return { items, totalCount: totalCount ?? 0 };
}
