import { getMoveInventory } from '../../db/moveRepository';
import { baseApi } from '../../store/baseApi';
import { toQueryFn } from '../../store/toQueryFn';
import { moveItems } from './operations/moveItems';

const moveApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** It provides no tag, so that the screen keeps its content while it closes after a move. */
    getMoveInventory: build.query({
      queryFn: toQueryFn(({ database }, itemIds: string[]) => getMoveInventory(database, itemIds)),
      keepUnusedDataFor: 0,
    }),
    moveItems: build.mutation({
      queryFn: toQueryFn(moveItems),
      invalidatesTags: ['Categories', 'Items'],
    }),
  }),
});

export const { useGetMoveInventoryQuery, useMoveItemsMutation } = moveApi;
