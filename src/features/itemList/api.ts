import { countItems, listItemIds } from '../../db/lists/itemListRepository';
import type { ItemFilter, ItemQuery } from '../../domain/itemQuery';
import { baseApi } from '../../store/baseApi';
import { toQueryFn } from '../../store/toQueryFn';
import {
  getListPage,
  type ListPage,
  type ListQuery,
  type PageRequest,
} from './operations/getListPage';

export const FIRST_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 400;

const itemListApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listItems: build.infiniteQuery<ListPage, ListQuery, PageRequest>({
      infiniteQueryOptions: {
        initialPageParam: { cursor: null, pageSize: FIRST_PAGE_SIZE },
        // A refetch runs one statement per loaded page, so growing pages keep it short.
        getNextPageParam: ({ items, nextCursor }) =>
          nextCursor && { cursor: nextCursor, pageSize: Math.min(items.length * 2, MAX_PAGE_SIZE) },
      },
      queryFn: toQueryFn((context, { queryArg, pageParam }) =>
        getListPage(context, queryArg, pageParam),
      ),
      providesTags: ['Items', 'Categories'],
    }),
    countItems: build.query({
      queryFn: toQueryFn(({ database }, filter: ItemFilter) => countItems(database, filter)),
      providesTags: ['Items', 'Categories'],
    }),
    /** Each trigger reads the ids again. It provides no tag, so that a write does not. */
    listItemIds: build.query({
      queryFn: toQueryFn(({ database }, query: ItemQuery) => listItemIds(database, query)),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useListItemsInfiniteQuery, useCountItemsQuery, useLazyListItemIdsQuery } =
  itemListApi;
