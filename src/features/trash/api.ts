import { baseApi } from '../../store/baseApi';
import { toQueryFn } from '../../store/toQueryFn';
import { deleteItemsPermanently } from './operations/deleteItemsPermanently';
import { restoreItems } from './operations/restoreItems';
import { trashItems } from './operations/trashItems';

const trashApi = baseApi.injectEndpoints({
  endpoints: build => ({
    trashItems: build.mutation({ queryFn: toQueryFn(trashItems), invalidatesTags: ['Items'] }),
    restoreItems: build.mutation({ queryFn: toQueryFn(restoreItems), invalidatesTags: ['Items'] }),
    deleteItemsPermanently: build.mutation({
      queryFn: toQueryFn(deleteItemsPermanently),
      invalidatesTags: ['Items'],
    }),
  }),
});

export const { useTrashItemsMutation, useRestoreItemsMutation, useDeleteItemsPermanentlyMutation } =
  trashApi;
