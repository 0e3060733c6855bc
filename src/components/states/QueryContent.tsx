import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

/** The part of an RTK Query hook's result that QueryContent reads. */
interface QueryResult<Data> {
  data?: Data;
  currentData?: unknown;
  error?: unknown;
  isError: boolean;
  refetch: () => unknown;
}

interface QueryContentProps<Data> {
  query: QueryResult<Data>;
  loadingHeight?: number;
  children: (data: Data) => ReactNode;
}

export function QueryContent<Data>({ query, loadingHeight, children }: QueryContentProps<Data>) {
  // A failed refetch keeps the loaded content, since replacing it would discard a form's input.
  if (query.isError && query.currentData === undefined) {
    return (
      <ScrollView contentInsetAdjustmentBehavior="automatic" alwaysBounceVertical={false}>
        <ErrorState error={query.error} onRetry={query.refetch} />
      </ScrollView>
    );
  }
  return query.data === undefined ? <LoadingState height={loadingHeight} /> : children(query.data);
}
