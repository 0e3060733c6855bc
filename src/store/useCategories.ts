import { useSelector } from 'react-redux';

import type { Category } from '../domain/category';
import type { RootState } from './createStore';
import { preloadedApi } from './preloadedApi';

const selectCategoriesQuery = preloadedApi.endpoints.getPreloadedCategories.select();

/** Returns every category with its fields, in the user's order. */
export function useCategories(): Category[] {
  const categories = useSelector((state: RootState) => selectCategoriesQuery(state).data);
  if (categories === undefined) {
    throw new Error('useCategories was called before preloadQueries resolved');
  }
  return categories;
}
