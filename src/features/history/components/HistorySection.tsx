import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '../../../components/lists/SectionHeader';
import { Inset } from '../../../components/primitives/Inset';
import { SegmentedControl } from '../../../components/primitives/SegmentedControl';
import { QueryContent } from '../../../components/states/QueryContent';
import type { LoadedItem } from '../../items/components/ItemLoader';
import { useGetHistorySummaryQuery } from '../api';
import { useAddEntryAction } from '../hooks/useAddEntryAction';
import type { HistoryKind } from './EmptyHistory';
import { RecentChanges } from './RecentChanges';
import { RecentEntries } from './RecentEntries';

export function HistorySection({ item, category }: LoadedItem) {
  const { t } = useTranslation();
  const query = useGetHistorySummaryQuery(item.id);
  const addEntryAction = useAddEntryAction(item, category);
  const [kind, setKind] = useState<HistoryKind>('entries');
  // Entries remain after their category stops being repeatable.
  const hasEntrySegment = category.isRepeatable || Boolean(query.data?.entryCount);
  const RecentRows = hasEntrySegment && kind === 'entries' ? RecentEntries : RecentChanges;

  return (
    <>
      <SectionHeader title={t('history.title')} action={addEntryAction} />
      {hasEntrySegment && (
        <Inset>
          <SegmentedControl
            label={t('history.title')}
            options={[
              { value: 'entries', label: t('history.entries.title') },
              { value: 'changes', label: t('history.changes.title') },
            ]}
            value={kind}
            onChange={setKind}
          />
        </Inset>
      )}
      <QueryContent query={query}>
        {summary => (
          <RecentRows key={category.id} item={item} category={category} summary={summary} />
        )}
      </QueryContent>
    </>
  );
}
