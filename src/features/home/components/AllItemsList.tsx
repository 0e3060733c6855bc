import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/states/EmptyState';
import type { ItemQuery } from '../../../domain/itemQuery';
import { useCategories } from '../../../store/useCategories';
import { ItemList, type ItemListProps } from '../../itemList/components/ItemList';
import { SortSummary } from '../../itemList/components/SortSummary';
import { useItemList } from '../../itemList/hooks/useItemList';
import { useSetHomeSortMutation } from '../api';
import { WelcomeState } from './WelcomeState';

interface AllItemsListProps extends Pick<ItemListProps, 'ref' | 'selection'> {
  query: ItemQuery;
}

export function AllItemsList({ query, ...listProps }: AllItemsListProps) {
  const list = useItemList(query);
  const hasCategories = useCategories().length > 0;
  const [setHomeSort] = useSetHomeSortMutation();

  return (
    <ItemList
      {...listProps}
      list={list}
      hasFab={hasCategories}
      header={
        <SortSummary
          itemCount={list.totalCount}
          sort={query.sort}
          categories={[]}
          onSortChange={sort => setHomeSort(sort).unwrap()}
        />
      }
      emptyState={hasCategories ? <NoItemsState /> : <WelcomeState />}
    />
  );
}

function NoItemsState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="archive"
      title={t('home.noItems.title')}
      message={t('home.noItems.message')}
      action={{
        label: t('home.noItems.action'),
        onPress: () => navigation.navigate('ItemEditor', { mode: 'create' }),
      }}
    />
  );
}
