import { useTranslation } from 'react-i18next';

import { Header } from '../../../components/screens/Header';
import type { ScreenProps } from '../../../navigation/types';
import { ChangeList } from '../components/ChangeList';
import { HistoryLoader } from '../components/HistoryLoader';

export function ItemChangesScreen({ route: { params } }: ScreenProps<'ItemChanges'>) {
  const { t } = useTranslation();
  return (
    <>
      <Header title={t('history.changes.title')} />
      <HistoryLoader itemId={params.itemId}>
        {history => <ChangeList {...history} initialFieldId={params.fieldId} />}
      </HistoryLoader>
    </>
  );
}
