import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { EmptyState } from '../../../components/states/EmptyState';
import { listTabCategories } from '../../../domain/homeTabs';
import type { ItemQuery } from '../../../domain/itemQuery';
import type { SavedTab } from '../../../domain/savedTab';
import { isTabBroken } from '../../../domain/tabReferences';
import { useCategories } from '../../../store/useCategories';
import { spacing } from '../../../theme/tokens';
import { ItemList, type ItemListProps } from '../../itemList/components/ItemList';
import { SortSummary } from '../../itemList/components/SortSummary';
import { useItemList } from '../../itemList/hooks/useItemList';
import { useSaveTabMutation } from '../../tabs/api';
import { BrokenTabBanner } from '../../tabs/components/BrokenTabBanner';

interface SavedTabListProps extends Pick<ItemListProps, 'ref' | 'selection'> {
  tab: SavedTab;
  query: ItemQuery;
}

export function SavedTabList({ tab, query, ...listProps }: SavedTabListProps) {
  const list = useItemList(query);
  const categories = useCategories();
  const [saveTab] = useSaveTabMutation();
  const isBroken = isTabBroken(tab, categories);

  return (
    <ItemList
      {...listProps}
      hasFab
      list={list}
      header={
        isBroken ? (
          <BannerContainer>
            <BrokenTabBanner tab={tab} />
          </BannerContainer>
        ) : (
          <SortSummary
            itemCount={list.totalCount}
            sort={tab.sort}
            categories={listTabCategories(tab, categories)}
            onSortChange={sort => saveTab({ ...tab, sort }).unwrap()}
          />
        )
      }
      emptyState={isBroken ? null : <NoMatchesState tabId={tab.id} />}
    />
  );
}

function NoMatchesState({ tabId }: { tabId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="filter-variant"
      title={t('home.noMatches.title')}
      message={t('home.noMatches.message')}
      secondaryAction={{
        label: t('tabs.editTab'),
        onPress: () => navigation.navigate('TabBuilder', { tabId }),
      }}
    />
  );
}

const BannerContainer = styled.View`
  margin-top: ${spacing.md}px;
`;
