import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSummary } from '../../../components/lists/ListSummary';
import { QueryContent } from '../../../components/states/QueryContent';
import { useListChangesInfiniteQuery } from '../api';
import { useChangeFilter } from '../hooks/useChangeFilter';
import { ChangeFilterChips } from './ChangeFilterChips';
import { ChangeRow, type FieldChange } from './ChangeRow';
import { ChangeSheet } from './ChangeSheet';
import type { LoadedHistory } from './HistoryLoader';
import { PagedList } from './PagedList';

interface ChangeListProps extends LoadedHistory {
  initialFieldId: string | null;
}

export function ChangeList({ item, category, summary, initialFieldId }: ChangeListProps) {
  const { t } = useTranslation();
  const { changedFields, fieldId, setFieldId, changeCount } = useChangeFilter(
    category,
    summary,
    initialFieldId,
  );
  const query = useListChangesInfiniteQuery({ itemId: item.id, fieldId });
  const [openChange, setOpenChange] = useState<FieldChange | null>(null);
  const countText = t('history.changes.count', { count: changeCount });

  return (
    <>
      <QueryContent query={query}>
        {() => (
          <PagedList
            query={query}
            header={
              <>
                <ListSummary text={`${item.title} · ${countText}`} />
                <ChangeFilterChips fields={changedFields} value={fieldId} onChange={setFieldId} />
              </>
            }
            renderRow={change => (
              <ChangeRow category={category} change={change} onPress={setOpenChange} />
            )}
          />
        )}
      </QueryContent>
      {openChange && (
        <ChangeSheet
          item={item}
          category={category}
          {...openChange}
          onClose={() => setOpenChange(null)}
        />
      )}
    </>
  );
}
