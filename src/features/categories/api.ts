import { countItemsByCategory } from '../../db/categoryRepository';
import { writeSortOrder } from '../../db/sortOrder';
import { baseApi } from '../../store/baseApi';
import { toQueryFn } from '../../store/toQueryFn';
import { deleteCategory } from './operations/deleteCategory';
import { getCategoryUsage, getFieldUsage } from './operations/getUsage';
import { saveCategory } from './operations/saveCategory';

const categoriesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    categoryItemCounts: build.query({
      queryFn: toQueryFn(({ database }) => countItemsByCategory(database)),
      providesTags: ['Categories', 'Items'],
    }),
    // Usage provides no tags: it is fetched lazily, before each confirmation.
    getCategoryUsage: build.query({ queryFn: toQueryFn(getCategoryUsage) }),
    getFieldUsage: build.query({ queryFn: toQueryFn(getFieldUsage) }),
    saveCategory: build.mutation({
      queryFn: toQueryFn(saveCategory),
      invalidatesTags: ['Categories', 'Items', 'Tabs'],
    }),
    deleteCategory: build.mutation({
      queryFn: toQueryFn(deleteCategory),
      invalidatesTags: ['Categories', 'Items'],
    }),
    reorderCategories: build.mutation({
      queryFn: toQueryFn(({ database }, categoryIds: string[]) =>
        writeSortOrder(database, 'category', categoryIds),
      ),
      invalidatesTags: ['Categories'],
    }),
  }),
});

export const {
  useCategoryItemCountsQuery,
  useDeleteCategoryMutation,
  useLazyGetCategoryUsageQuery,
  useLazyGetFieldUsageQuery,
  useReorderCategoriesMutation,
  useSaveCategoryMutation,
} = categoriesApi;
