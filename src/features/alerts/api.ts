import { baseApi } from '../../store/baseApi';
import { toQueryFn } from '../../store/toQueryFn';
import { listUpcomingGroups } from './operations/listUpcomingGroups';

const alertsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listUpcomingGroups: build.query({
      queryFn: toQueryFn(listUpcomingGroups),
      providesTags: ['Items', 'Categories'],
    }),
  }),
});

export const { useListUpcomingGroupsQuery } = alertsApi;
