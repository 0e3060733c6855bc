import { listMatchingTags } from '../db/tagRepository';
import { getTagKey } from '../domain/tags';
import { baseApi } from './baseApi';
import { toQueryFn } from './toQueryFn';

const MAX_SUGGESTION_COUNT = 8;

const tagsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listTagSuggestions: build.query({
      queryFn: toQueryFn(({ database }, { query, limit }: { query: string; limit: number }) =>
        listMatchingTags(database, query, limit),
      ),
      providesTags: ['Items'],
      // Every keystroke creates a cache entry.
      keepUnusedDataFor: 0,
    }),
  }),
});

/** Returns the stored tags that contain `query`, except for those in `chosenTags`. */
export function useTagSuggestions(query: string, chosenTags: readonly string[]): string[] {
  const limit = MAX_SUGGESTION_COUNT + chosenTags.length;
  const { data: tags = [] } = tagsApi.useListTagSuggestionsQuery({ query, limit });
  const chosenKeys = new Set(chosenTags.map(getTagKey));
  return tags.filter(tag => !chosenKeys.has(getTagKey(tag))).slice(0, MAX_SUGGESTION_COUNT);
}
