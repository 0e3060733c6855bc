import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';

import { type HomeTab, TRASH_TAB_ID } from '../../../domain/homeTabs';
import type { ItemListRef } from '../../itemList/components/ItemList';
import type { Selection } from '../../selection/hooks/useSelection';
import { TrashList } from '../../trash/components/TrashList';
import { AllItemsList } from './AllItemsList';
import { SavedTabList } from './SavedTabList';

export function HomeTabContent({ tab, selection }: { tab: HomeTab; selection: Selection }) {
  const { id, query, savedTab } = tab;
  const listRef = useRef<ItemListRef>(null);
  useScrollToTop(listRef);

  if (savedTab) {
    return <SavedTabList ref={listRef} tab={savedTab} query={query} selection={selection} />;
  }
  if (id === TRASH_TAB_ID) {
    return <TrashList ref={listRef} selection={selection} />;
  }
  return <AllItemsList ref={listRef} query={query} selection={selection} />;
}
