import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Group } from '../../../components/lists/Group';
import { useTrendField } from '../hooks/useTrendField';
import { EmptyHistory } from './EmptyHistory';
import { EntryRow } from './EntryRow';
import { EntryTrend } from './EntryTrend';
import type { LoadedHistory } from './HistoryLoader';
import { InitialValues } from './InitialValues';
import { ShowAllRow } from './ShowAllRow';

export function RecentEntries({ item, category, summary }: LoadedHistory) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { trendFields, trendField, setTrendFieldId } = useTrendField(category, summary);
  const rowProps = { item, category, trendField };

  if (summary.entryCount === 0) return <EmptyHistory kind="entries" item={item} />;
  return (
    <>
      <Group>
        {trendField && (
          <EntryTrend
            itemId={item.id}
            fields={trendFields}
            field={trendField}
            onFieldChange={setTrendFieldId}
          />
        )}
        {summary.recentEntries.map(entry => (
          <EntryRow key={entry.id} entry={entry} {...rowProps} />
        ))}
        <ShowAllRow
          title={t('history.entries.showAll')}
          totalCount={summary.entryCount}
          onPress={() =>
            navigation.navigate('ItemEntries', { itemId: item.id, fieldId: trendField?.id })
          }
        />
      </Group>
      <InitialValues {...rowProps} />
    </>
  );
}
