import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListSummary } from '../../../components/lists/ListSummary';
import { buildSearchTab, type Search } from '../../../domain/search';

export function SearchSummary({ search, itemCount }: { search: Search; itemCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (itemCount === 0) return null;
  if (search.text === '') return <ListSummary text={t('search.recent')} />;
  return (
    <ListSummary
      text={t('search.resultCount', { count: itemCount })}
      action={{
        label: t('search.saveAsTab'),
        onPress: () => navigation.navigate('TabBuilder', { initial: buildSearchTab(search) }),
      }}
    />
  );
}
