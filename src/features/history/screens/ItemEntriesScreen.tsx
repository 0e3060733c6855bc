import { useTranslation } from 'react-i18next';

import { Header } from '../../../components/screens/Header';
import type { ScreenProps } from '../../../navigation/types';
import type { LoadedItem } from '../../items/components/ItemLoader';
import { EntryList } from '../components/EntryList';
import { HistoryLoader } from '../components/HistoryLoader';
import { useAddEntryAction } from '../hooks/useAddEntryAction';

export function ItemEntriesScreen({ route: { params } }: ScreenProps<'ItemEntries'>) {
  return (
    <HistoryLoader itemId={params.itemId}>
      {history => (
        <>
          <EntriesHeader item={history.item} category={history.category} />
          <EntryList {...history} initialFieldId={params.fieldId} />
        </>
      )}
    </HistoryLoader>
  );
}

function EntriesHeader({ item, category }: LoadedItem) {
  const { t } = useTranslation();
  const addEntryAction = useAddEntryAction(item, category);
  return <Header title={t('history.entries.title')} right={addEntryAction && [addEntryAction]} />;
}
