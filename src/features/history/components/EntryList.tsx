import { useTranslation } from 'react-i18next';

import { ListSummary } from '../../../components/lists/ListSummary';
import { ScrollScreen } from '../../../components/screens/Screen';
import { QueryContent } from '../../../components/states/QueryContent';
import { useListEntriesInfiniteQuery } from '../api';
import { useTrendField } from '../hooks/useTrendField';
import { EmptyHistory } from './EmptyHistory';
import { EntryRow } from './EntryRow';
import { EntryTrend } from './EntryTrend';
import type { LoadedHistory } from './HistoryLoader';
import { InitialValues } from './InitialValues';
import { PagedList } from './PagedList';

interface EntryListProps extends LoadedHistory {
  initialFieldId: string | undefined;
}

export function EntryList({ item, category, summary, initialFieldId }: EntryListProps) {
  const { t } = useTranslation();
  const query = useListEntriesInfiniteQuery(item.id);
  const { trendFields, trendField, setTrendFieldId } = useTrendField(
    category,
    summary,
    initialFieldId,
  );
  const rowProps = { item, category, trendField };
  const countText = t('history.entries.count', { count: summary.entryCount });

  if (summary.entryCount === 0) {
    return (
      <ScrollScreen>
        <EmptyHistory kind="entries" item={item} />
      </ScrollScreen>
    );
  }
  return (
    <QueryContent query={query}>
      {() => (
        <PagedList
          query={query}
          header={<ListSummary text={`${item.title} · ${countText}`} />}
          firstCell={
            trendField && (
              <EntryTrend
                itemId={item.id}
                fields={trendFields}
                field={trendField}
                onFieldChange={setTrendFieldId}
              />
            )
          }
          footer={<InitialValues {...rowProps} />}
          renderRow={entry => <EntryRow entry={entry} {...rowProps} />}
        />
      )}
    </QueryContent>
  );
}
