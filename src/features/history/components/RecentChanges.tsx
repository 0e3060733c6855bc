import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '../../../components/lists/Group';
import { QueryContent } from '../../../components/states/QueryContent';
import { useListRecentChangesQuery } from '../api';
import { useChangeFilter } from '../hooks/useChangeFilter';
import { RECENT_ROW_COUNT } from '../operations/getHistorySummary';
import { ChangeFilterChips } from './ChangeFilterChips';
import { ChangeRow, type FieldChange } from './ChangeRow';
import { ChangeSheet } from './ChangeSheet';
import { EmptyHistory } from './EmptyHistory';
import type { LoadedHistory } from './HistoryLoader';
import { ShowAllRow } from './ShowAllRow';

const ESTIMATED_ROW_HEIGHT = 72;

export function RecentChanges({ item, category, summary }: LoadedHistory) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { changedFields, fieldId, setFieldId, changeCount } = useChangeFilter(category, summary);
  const query = useListRecentChangesQuery({ itemId: item.id, fieldId });
  const [openChange, setOpenChange] = useState<FieldChange | null>(null);
  const loadingHeight = Math.min(changeCount, RECENT_ROW_COUNT) * ESTIMATED_ROW_HEIGHT;

  if (changedFields.length === 0) return <EmptyHistory kind="changes" item={item} />;
  return (
    <>
      <ChangeFilterChips fields={changedFields} value={fieldId} onChange={setFieldId} />
      <QueryContent query={query} loadingHeight={loadingHeight}>
        {changes => (
          <Group>
            {changes.map(change => (
              <ChangeRow
                key={change.id}
                category={category}
                change={change}
                onPress={setOpenChange}
              />
            ))}
            <ShowAllRow
              title={t('history.changes.showAll')}
              totalCount={changeCount}
              onPress={() => navigation.navigate('ItemChanges', { itemId: item.id, fieldId })}
            />
          </Group>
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
