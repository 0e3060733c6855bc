import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { Inset } from '../../../components/primitives/Inset';
import { SearchBar } from '../../../components/primitives/SearchBar';
import { KeyboardScreen } from '../../../components/screens/Screen';
import { buildSearchQuery } from '../../../domain/search';
import type { ScreenProps } from '../../../navigation/types';
import { useCategories } from '../../../store/useCategories';
import { useToday } from '../../../store/useToday';
import { spacing } from '../../../theme/tokens';
import { ItemList } from '../../itemList/components/ItemList';
import { useItemList } from '../../itemList/hooks/useItemList';
import { ItemSelectionActions } from '../../selection/components/ItemSelectionActions';
import { useSelection } from '../../selection/hooks/useSelection';
import { CategoryChips } from '../components/CategoryChips';
import { SearchEmptyState } from '../components/SearchEmptyState';
import { SearchSummary } from '../components/SearchSummary';
import { useSearchRequest } from '../hooks/useSearchRequest';
import { useSearchText } from '../hooks/useSearchText';

export function SearchScreen(props: ScreenProps<'Search'>) {
  const request = useSearchRequest(props);
  // The key also resets the category, the selection and the scroll position.
  return <SearchContent key={request.id} initialText={request.text} />;
}

function SearchContent({ initialText }: { initialText: string }) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState(initialText);
  const [chosenCategoryId, setChosenCategoryId] = useState<string | null>(null);
  // The chosen category can be deleted while this screen stays mounted.
  const categoryId = useCategories().find(({ id }) => id === chosenCategoryId)?.id ?? null;
  const searchText = useSearchText(typedText);
  const query = buildSearchQuery({ text: searchText, categoryId }, useToday());
  const list = useItemList({ ...query, searchText });
  const selection = useSelection();
  const loadedSearch = { text: list.loadedQuery?.searchText ?? '', categoryId };

  return (
    <KeyboardScreen>
      <ItemList
        list={list}
        selection={selection}
        header={
          <>
            <SearchBarInset>
              <SearchBar
                label={t('search.inputLabel')}
                value={typedText}
                onChangeText={setTypedText}
              />
            </SearchBarInset>
            <CategoryChips categoryId={categoryId} onChange={setChosenCategoryId} />
            <SearchSummary search={loadedSearch} itemCount={list.totalCount} />
          </>
        }
        emptyState={
          <SearchEmptyState
            search={loadedSearch}
            onClearCategory={() => setChosenCategoryId(null)}
          />
        }
      />
      <ItemSelectionActions selection={selection} query={query} />
    </KeyboardScreen>
  );
}

// The chips below it have their own vertical padding.
const SearchBarInset = styled(Inset)`
  margin-bottom: ${spacing.sm}px;
`;
