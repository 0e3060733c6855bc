import { useEffect, useState } from 'react';

import type { ScreenProps } from '../../../navigation/types';

/** Returns the latest `query` param, with an `id` that is new each time that one arrives. */
export function useSearchRequest({ route, navigation }: ScreenProps<'Search'>) {
  const query = route.params?.query;
  const [previousQuery, setPreviousQuery] = useState(query);
  const [request, setRequest] = useState({ id: 0, text: query ?? '' });

  if (query !== previousQuery) {
    setPreviousQuery(query);
    if (query !== undefined) setRequest({ id: request.id + 1, text: query });
  }

  // Clearing the param lets the same query arrive again.
  useEffect(() => {
    if (query !== undefined) navigation.setParams({ query: undefined });
  }, [navigation, query]);

  return request;
}
