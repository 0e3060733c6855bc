import type { ItemSort } from '../../domain/itemQuery';
import { baseApi } from '../../store/baseApi';
import { toQueryFn } from '../../store/toQueryFn';
import { updateSettings } from '../settings/operations/updateSettings';
import { countTabItems } from './operations/countTabItems';

const homeApi = baseApi.injectEndpoints({
  endpoints: build => ({
    countHomeTabItems: build.query({
      queryFn: toQueryFn(countTabItems),
      providesTags: ['Items', 'Categories'],
    }),
    setHomeSort: build.mutation({
      queryFn: toQueryFn((context, homeSort: ItemSort) => updateSettings(context, { homeSort })),
      invalidatesTags: ['Settings'],
    }),
  }),
});

export const { useCountHomeTabItemsQuery, useSetHomeSortMutation } = homeApi;
