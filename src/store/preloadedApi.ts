import { listCategories } from '../db/categoryRepository';
import { loadSettings } from '../features/settings/operations/loadSettings';
import { baseApi } from './baseApi';
import type { AppStore } from './createStore';
import { toQueryFn } from './toQueryFn';

export const preloadedApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getPreloadedSettings: build.query({
      queryFn: toQueryFn(loadSettings),
      providesTags: ['Settings'],
    }),
    getPreloadedCategories: build.query({
      queryFn: toQueryFn(({ database }) => listCategories(database)),
      providesTags: ['Categories'],
    }),
  }),
});

/** Loads the settings and categories. The subscriptions keep both cached for the store's lifetime. */
export async function preloadQueries({ dispatch }: AppStore): Promise<void> {
  const { getPreloadedSettings, getPreloadedCategories } = preloadedApi.endpoints;
  await Promise.all([
    dispatch(getPreloadedSettings.initiate()).unwrap(),
    dispatch(getPreloadedCategories.initiate()).unwrap(),
  ]);
}
