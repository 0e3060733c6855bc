import type { Executor } from '../../../db/database';
import { getItemPage, getSearchableValues } from '../../../db/lists/itemListRepository';
import type { ItemPage, ItemQuery, ItemSummary, PageCursor } from '../../../domain/itemQuery';
import {
  findFieldMatch,
  type ListedItem,
  listTermsOutsideTitle,
} from '../../../domain/searchMatch';
import type { OperationContext } from '../../operationContext';

export interface ListQuery extends ItemQuery {
  /** The text whose matches the cards show. Only `filter` decides which items are listed. */
  searchText?: string;
}

export interface PageRequest {
  cursor: PageCursor | null;
  pageSize: number;
}

export interface ListPage extends ItemPage {
  query: ListQuery;
  items: ListedItem[];
}

export async function getListPage(
  { database }: OperationContext,
  query: ListQuery,
  { cursor, pageSize }: PageRequest,
): Promise<ListPage> {
  const page = await getItemPage(database, query, cursor, pageSize);
  const items = query.searchText
    ? await addMatches(database, page.items, query.searchText)
    : page.items;
  return { ...page, query, items };
}

/** Reads the values of only those items whose title does not explain the match. */
async function addMatches(
  executor: Executor,
  summaries: readonly ItemSummary[],
  searchText: string,
): Promise<ListedItem[]> {
  const itemIds = summaries
    .filter(({ title }) => listTermsOutsideTitle(title, searchText).length > 0)
    .map(({ id }) => id);
  const valuesByItemId = await getSearchableValues(executor, itemIds);

  return summaries.map(summary => {
    const values = valuesByItemId.get(summary.id);
    const fieldMatch = values && findFieldMatch(summary.title, values, searchText);
    return { ...summary, highlightText: searchText, fieldMatch };
  });
}
