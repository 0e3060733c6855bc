import { listItemDetails } from '../../db/items/readItems';
import { baseApi } from '../../store/baseApi';
import { toQueryFn } from '../../store/toQueryFn';
import { duplicateItem } from './operations/duplicateItem';
import { saveItem } from './operations/saveItem';
import { setItemValue } from './operations/setItemValue';

const itemsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** The data is null if the item does not exist. */
    getItemDetail: build.query({
      queryFn: toQueryFn(async ({ database }, itemId: string) => {
        const [item] = await listItemDetails(database, [itemId]);
        return item ?? null;
      }),
      providesTags: ['Items', 'Categories'],
    }),
    saveItem: build.mutation({ queryFn: toQueryFn(saveItem), invalidatesTags: ['Items'] }),
    duplicateItem: build.mutation({
      queryFn: toQueryFn(duplicateItem),
      invalidatesTags: ['Items'],
    }),
    setItemValue: build.mutation({ queryFn: toQueryFn(setItemValue), invalidatesTags: ['Items'] }),
  }),
});

export const {
  useGetItemDetailQuery,
  useSaveItemMutation,
  useDuplicateItemMutation,
  useSetItemValueMutation,
} = itemsApi;

export function preloadItemDetail(itemId: string) {
  return itemsApi.endpoints.getItemDetail.initiate(itemId, { subscribe: false });
}
