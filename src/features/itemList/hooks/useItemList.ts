import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import type { ListedItem } from '../../../domain/searchMatch';
import { baseApi } from '../../../store/baseApi';
import { useAppDispatch } from '../../../store/useAppDispatch';
import { FIRST_PAGE_SIZE, useListItemsInfiniteQuery } from '../api';
import type { ListQuery } from '../operations/getListPage';

/** The minimum number of loaded items after the last visible one. */
const PREFETCH_ITEM_COUNT = 30;

export interface ItemListController {
  /** The query that `items` and `totalCount` belong to. It lags a new query until that has loaded. */
  loadedQuery: ListQuery | null;
  items: ListedItem[];
  totalCount: number;
  hasNextPage: boolean;
  failure: { error: unknown; onRetry: () => unknown } | null;
  reportLastVisibleIndex: (index: number) => void;
}

/**
 * Loads as many pages as the scroll position needs. A list without focus keeps its items but is
 * unsubscribed, so a write does not refetch it. On focus, one page reloads it to that position.
 */
export function useItemList(query: ListQuery): ItemListController {
  const isFocused = useIsFocused();
  const dispatch = useAppDispatch();
  const [requiredCount, setRequiredCount] = useState(FIRST_PAGE_SIZE);
  const { data, error, isError, isFetchNextPageError, isFetching, hasNextPage, fetchNextPage } =
    useListItemsInfiniteQuery(query, {
      skip: !isFocused,
      initialPageParam: { cursor: null, pageSize: requiredCount },
    });

  // After any other failure, the pages are out of date or belong to an earlier query.
  const pages = !isError || isFetchNextPageError ? data?.pages : undefined;
  const items = useMemo(() => pages?.flatMap(page => page.items) ?? [], [pages]);
  const loadedCount = items.length;
  const canFetchNextPage = isFocused && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (canFetchNextPage && loadedCount < requiredCount) void fetchNextPage();
  }, [canFetchNextPage, fetchNextPage, loadedCount, requiredCount]);

  // The counts beside a list usually fail with it, so every query of items is repeated.
  const reloadItems = () => dispatch(baseApi.util.invalidateTags(['Items']));

  function reportLastVisibleIndex(index: number) {
    // Rounding up to whole pages avoids a render for every row that scrolls by.
    setRequiredCount(Math.ceil((index + PREFETCH_ITEM_COUNT) / FIRST_PAGE_SIZE) * FIRST_PAGE_SIZE);
  }

  return {
    loadedQuery: pages?.[0]?.query ?? null,
    items,
    totalCount: pages?.[0]?.totalCount ?? 0,
    hasNextPage: Boolean(pages?.at(-1)?.nextCursor),
    failure: isError
      ? { error, onRetry: isFetchNextPageError ? fetchNextPage : reloadItems }
      : null,
    reportLastVisibleIndex,
  };
}
