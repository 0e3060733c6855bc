import type { ReactNode } from 'react';

import { QueryContent } from '../../../components/states/QueryContent';
import { ItemLoader, type LoadedItem } from '../../items/components/ItemLoader';
import { useGetHistorySummaryQuery } from '../api';
import type { HistorySummary } from '../operations/getHistorySummary';

export interface LoadedHistory extends LoadedItem {
  summary: HistorySummary;
}

interface HistoryLoaderProps {
  itemId: string;
  children: (history: LoadedHistory) => ReactNode;
}

/** An ItemLoader that also loads the summary of the item's history. */
export function HistoryLoader({ itemId, children }: HistoryLoaderProps) {
  const query = useGetHistorySummaryQuery(itemId);
  return (
    <ItemLoader itemId={itemId}>
      {loadedItem => (
        <QueryContent query={query}>{summary => children({ ...loadedItem, summary })}</QueryContent>
      )}
    </ItemLoader>
  );
}
