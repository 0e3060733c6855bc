import { countSelectedItemsByCategory } from '../../db/selectionRepository';
import { baseApi } from '../../store/baseApi';
import { toQueryFn } from '../../store/toQueryFn';
import { addTags } from './operations/addTags';

const selectionApi = baseApi.injectEndpoints({
  endpoints: build => ({
    countSelectedItemsByCategory: build.query({
      queryFn: toQueryFn(({ database }, itemIds: readonly string[]) =>
        countSelectedItemsByCategory(database, itemIds),
      ),
      providesTags: ['Items'],
      // The argument can hold the id of every item.
      keepUnusedDataFor: 0,
    }),
    addTags: build.mutation({
      queryFn: toQueryFn(addTags),
      invalidatesTags: ['Items', 'Categories'],
    }),
  }),
});

export const { useCountSelectedItemsByCategoryQuery, useAddTagsMutation } = selectionApi;
