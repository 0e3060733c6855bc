import type { Executor } from '../../../db/database';
import { listItemCategories, listItems, toItemDetails } from '../../../db/items/readItems';
import { countItems, getItemPage } from '../../../db/lists/itemListRepository';
import { getCategoryById } from '../../../domain/category';
import { indexById } from '../../../domain/collections';
import type { ItemQuery, ItemSummary, PageCursor } from '../../../domain/itemQuery';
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

export interface ListPage {
  query: ListQuery;
  items: ListedItem[];
  nextCursor: PageCursor | null;
  /** The number of items in the whole list. Only the first page has it. */
  totalCount: number | null;
}

export async function getListPage(
  { database }: OperationContext,
  query: ListQuery,
  { cursor, pageSize }: PageRequest,
): Promise<ListPage> {
  const { items: summaries, nextCursor } = await getItemPage(database, query, cursor, pageSize);
  const items = query.searchText
    ? await addMatches(database, summaries, query.searchText)
    : summaries;
  if (cursor !== null) {
    return { query, items, nextCursor, totalCount: null };
  }
  const totalCount = nextCursor === null ? items.length : await countItems(database, query.filter);
  return { query, items, nextCursor, totalCount };
}

/** Reads all values of only those items whose title does not explain the match. */
async function addMatches(
  executor: Executor,
  summaries: readonly ItemSummary[],
  searchText: string,
): Promise<ListedItem[]> {
  const itemIds = summaries
    .filter(({ title }) => listTermsOutsideTitle(title, searchText).length > 0)
    .map(({ id }) => id);
  const items = await listItems(executor, itemIds);
  const categories = await listItemCategories(executor, items);
  const detailsById = indexById(await toItemDetails(executor, items, categories));

  return summaries.map(summary => {
    const detail = detailsById.get(summary.id);
    const fieldMatch =
      detail && findFieldMatch(getCategoryById(categories, detail.categoryId), detail, searchText);
    return { ...summary, highlightText: searchText, fieldMatch };
  });
}
