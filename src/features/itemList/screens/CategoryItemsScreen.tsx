import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Fab } from '../../../components/primitives/Fab';
import { toIconName } from '../../../components/primitives/Icon';
import { Header } from '../../../components/screens/Header';
import { Screen } from '../../../components/screens/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import type { Category } from '../../../domain/category';
import { getCategoryFilter } from '../../../domain/itemQuery';
import type { ScreenProps } from '../../../navigation/types';
import { useCategories } from '../../../store/useCategories';
import { useSettings } from '../../../store/useSettings';
import { useToday } from '../../../store/useToday';
import { ItemSelectionActions } from '../../selection/components/ItemSelectionActions';
import { useSelection } from '../../selection/hooks/useSelection';
import { ItemList } from '../components/ItemList';
import { SortSummary } from '../components/SortSummary';
import { useItemList } from '../hooks/useItemList';

export function CategoryItemsScreen({ route }: ScreenProps<'CategoryItems'>) {
  const category = useCategories().find(({ id }) => id === route.params.categoryId);
  useCloseAfterDeletion(category !== undefined);
  return <Screen>{category && <CategoryItems category={category} />}</Screen>;
}

/** A new category is also absent for one query, so only one that was present counts as deleted. */
function useCloseAfterDeletion(isPresent: boolean) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [wasPresent, setWasPresent] = useState(isPresent);
  if (isPresent && !wasPresent) setWasPresent(true);

  useEffect(() => {
    if (isFocused && wasPresent && !isPresent) navigation.goBack();
  }, [isFocused, isPresent, navigation, wasPresent]);
}

function CategoryItems({ category }: { category: Category }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [sort, setSort] = useState(useSettings().homeSort);
  const categoryId = category.id;
  const query = { filter: getCategoryFilter(categoryId, today), sort };
  const list = useItemList(query);
  const selection = useSelection();
  const addItem = () => navigation.navigate('ItemEditor', { mode: 'create', categoryId });

  return (
    <>
      <Header
        title={category.name}
        right={[
          {
            icon: 'check-circle-outline',
            label: t('common.select'),
            isDisabled: list.totalCount === 0,
            onPress: () => selection.selectItems([]),
          },
          {
            label: t('common.edit'),
            onPress: () => navigation.navigate('CategoryEditor', { categoryId }),
          },
        ]}
      />
      <ItemList
        hasFab
        list={list}
        selection={selection}
        header={
          <SortSummary
            itemCount={list.totalCount}
            sort={sort}
            categories={[category]}
            onSortChange={setSort}
          />
        }
        emptyState={
          <EmptyState
            icon={toIconName(category.icon)}
            iconColor={category.color}
            title={t('home.noItems.title')}
            message={t('home.noItems.categoryMessage')}
            action={{ label: t('home.noItems.action'), onPress: addItem }}
          />
        }
      />
      {!selection.isSelecting && <Fab label={t('home.addItem')} onPress={addItem} />}
      <ItemSelectionActions selection={selection} query={query} />
    </>
  );
}
