import {
  type ChangeCursor,
  type ChangeFilter,
  listChangesAfter,
} from '../../db/changeLogRepository';
import { type EntryCursor, getEntry } from '../../db/entryRepository';
import type { ComparedEntry } from '../../domain/history/entryDifferences';
import type { ValueChange } from '../../domain/item';
import { baseApi } from '../../store/baseApi';
import { toQueryFn } from '../../store/toQueryFn';
import { deleteEntry } from './operations/deleteEntry';
import { getEntryPage } from './operations/getEntryPage';
import { getHistorySummary, RECENT_ROW_COUNT } from './operations/getHistorySummary';
import { getItemTrend } from './operations/getItemTrend';
import { restoreEntry } from './operations/restoreEntry';
import { saveEntry } from './operations/saveEntry';
import { setEntryValue } from './operations/setEntryValue';

const PAGE_SIZE = 50;

const historyApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getHistorySummary: build.query({
      queryFn: toQueryFn(getHistorySummary),
      providesTags: ['Items'],
    }),
    getItemTrend: build.query({ queryFn: toQueryFn(getItemTrend), providesTags: ['Items'] }),
    getEntry: build.query({
      queryFn: toQueryFn(({ database }, entryId: string) => getEntry(database, entryId)),
      providesTags: ['Items'],
    }),
    listEntries: build.infiniteQuery<ComparedEntry[], string, EntryCursor | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page[PAGE_SIZE - 1],
      },
      queryFn: toQueryFn((context, { queryArg, pageParam }) =>
        getEntryPage(context, { itemId: queryArg, cursor: pageParam, limit: PAGE_SIZE }),
      ),
      providesTags: ['Items'],
    }),
    listRecentChanges: build.query({
      queryFn: toQueryFn(({ database }, filter: ChangeFilter) =>
        listChangesAfter(database, filter, null, RECENT_ROW_COUNT),
      ),
      providesTags: ['Items'],
    }),
    listChanges: build.infiniteQuery<ValueChange[], ChangeFilter, ChangeCursor | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page[PAGE_SIZE - 1],
      },
      queryFn: toQueryFn(({ database }, { queryArg, pageParam }) =>
        listChangesAfter(database, queryArg, pageParam, PAGE_SIZE),
      ),
      providesTags: ['Items'],
    }),
    saveEntry: build.mutation({ queryFn: toQueryFn(saveEntry), invalidatesTags: ['Items'] }),
    setEntryValue: build.mutation({
      queryFn: toQueryFn(setEntryValue),
      invalidatesTags: ['Items'],
    }),
    deleteEntry: build.mutation({ queryFn: toQueryFn(deleteEntry), invalidatesTags: ['Items'] }),
    restoreEntry: build.mutation({ queryFn: toQueryFn(restoreEntry), invalidatesTags: ['Items'] }),
  }),
});

export const {
  useGetHistorySummaryQuery,
  useGetItemTrendQuery,
  useGetEntryQuery,
  useListEntriesInfiniteQuery,
  useListRecentChangesQuery,
  useListChangesInfiniteQuery,
  useSaveEntryMutation,
  useSetEntryValueMutation,
  useDeleteEntryMutation,
  useRestoreEntryMutation,
} = historyApi;
