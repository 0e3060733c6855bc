import type { ValueFilter } from '../../db/statistics/filterSql';
import { listItemsWithValues } from '../../db/statistics/trendRepository';
import { baseApi } from '../../store/baseApi';
import { toQueryFn } from '../../store/toQueryFn';
import { deleteStatistic, restoreStatistic } from './operations/deleteStatistic';
import { getDefaultPeriod } from './operations/getDefaultPeriod';
import { getStatisticsDetails, getStatisticsOverview } from './operations/getStatisticsReport';
import { previewStatistic } from './operations/previewStatistic';
import { saveStatistic } from './operations/saveStatistic';

const statisticsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getDefaultPeriod: build.query({
      queryFn: toQueryFn(getDefaultPeriod),
      providesTags: ['Categories', 'Items'],
    }),
    getStatisticsOverview: build.query({
      queryFn: toQueryFn(getStatisticsOverview),
      providesTags: ['Categories', 'Items', 'Settings'],
    }),
    getStatisticsDetails: build.query({
      queryFn: toQueryFn(getStatisticsDetails),
      providesTags: ['Categories', 'Items', 'Settings', 'Statistics'],
    }),
    previewStatistic: build.query({
      queryFn: toQueryFn(previewStatistic),
      providesTags: ['Categories', 'Items', 'Settings'],
    }),
    listTrendItems: build.query({
      queryFn: toQueryFn(({ database }, filter: ValueFilter) =>
        listItemsWithValues(database, filter),
      ),
      providesTags: ['Items'],
    }),
    saveStatistic: build.mutation({
      queryFn: toQueryFn(saveStatistic),
      invalidatesTags: ['Statistics'],
    }),
    deleteStatistic: build.mutation({
      queryFn: toQueryFn(deleteStatistic),
      invalidatesTags: ['Statistics'],
    }),
    restoreStatistic: build.mutation({
      queryFn: toQueryFn(restoreStatistic),
      invalidatesTags: ['Statistics'],
    }),
  }),
});

export const {
  useGetDefaultPeriodQuery,
  useGetStatisticsOverviewQuery,
  useGetStatisticsDetailsQuery,
  usePreviewStatisticQuery,
  useListTrendItemsQuery,
  useSaveStatisticMutation,
  useDeleteStatisticMutation,
  useRestoreStatisticMutation,
} = statisticsApi;
