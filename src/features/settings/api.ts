import { baseApi } from '../../store/baseApi';
import { toQueryFn } from '../../store/toQueryFn';
import { listExpiredItemIds } from '../trash/operations/purgeExpiredItems';
import { updateSettings } from './operations/updateSettings';

const settingsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    updateSettings: build.mutation({
      queryFn: toQueryFn(updateSettings),
      invalidatesTags: ['Settings'],
    }),
    listExpiredItemIds: build.query({ queryFn: toQueryFn(listExpiredItemIds) }),
  }),
});

export const { useUpdateSettingsMutation, useLazyListExpiredItemIdsQuery } = settingsApi;
