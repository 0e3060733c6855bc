import { writeSortOrder } from '../../db/sortOrder';
import { listTabs } from '../../db/tabRepository';
import { baseApi } from '../../store/baseApi';
import { toQueryFn } from '../../store/toQueryFn';
import { deleteTab } from './operations/deleteTab';
import { previewMatches } from './operations/previewMatches';
import { restoreTab } from './operations/restoreTab';
import { saveTab } from './operations/saveTab';

const tabsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listTabs: build.query({
      queryFn: toQueryFn(({ database }) => listTabs(database)),
      providesTags: ['Tabs'],
    }),
    previewMatches: build.query({
      queryFn: toQueryFn(previewMatches),
      providesTags: ['Items', 'Categories'],
      // Every keystroke in a condition creates a cache entry.
      keepUnusedDataFor: 0,
    }),
    saveTab: build.mutation({ queryFn: toQueryFn(saveTab), invalidatesTags: ['Tabs'] }),
    deleteTab: build.mutation({ queryFn: toQueryFn(deleteTab), invalidatesTags: ['Tabs'] }),
    restoreTab: build.mutation({ queryFn: toQueryFn(restoreTab), invalidatesTags: ['Tabs'] }),
    reorderTabs: build.mutation({
      queryFn: toQueryFn(({ database }, tabIds: string[]) =>
        writeSortOrder(database, 'saved_tab', tabIds),
      ),
      invalidatesTags: ['Tabs'],
    }),
  }),
});

export const {
  useDeleteTabMutation,
  useListTabsQuery,
  usePreviewMatchesQuery,
  useReorderTabsMutation,
  useRestoreTabMutation,
  useSaveTabMutation,
} = tabsApi;
