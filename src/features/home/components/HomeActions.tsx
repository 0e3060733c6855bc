import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Fab } from '../../../components/primitives/Fab';
import { type HomeTab, listTabCategories, TRASH_TAB_ID } from '../../../domain/homeTabs';
import { useCategories } from '../../../store/useCategories';
import { ItemSelectionActions } from '../../selection/components/ItemSelectionActions';
import type { Selection } from '../../selection/hooks/useSelection';
import { TrashSelectionActions } from '../../trash/components/TrashSelectionActions';
import { HomeHeader } from './HomeHeader';

interface HomeActionsProps {
  tab: HomeTab;
  itemCount: number;
  selection: Selection;
}

/** The header, the "+" button and the selection bars for the active `tab`. */
export function HomeActions({ tab, itemCount, selection }: HomeActionsProps) {
  const isTrash = tab.id === TRASH_TAB_ID;
  const SelectionActions = isTrash ? TrashSelectionActions : ItemSelectionActions;
  return (
    <>
      <HomeHeader canSelect={itemCount > 0} onSelect={() => selection.selectItems([])} />
      {!isTrash && !selection.isSelecting && <AddItemButton tab={tab} />}
      <SelectionActions selection={selection} query={tab.query} />
    </>
  );
}

/** In a tab that names one category, the new item starts in that category. */
function AddItemButton({ tab: { savedTab } }: { tab: HomeTab }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const categories = useCategories();
  const tabCategories = savedTab ? listTabCategories(savedTab, categories) : [];
  const categoryId = tabCategories.length === 1 ? tabCategories[0]?.id : undefined;

  if (categories.length === 0) return null;
  return (
    <Fab
      label={t('home.addItem')}
      onPress={() => navigation.navigate('ItemEditor', { mode: 'create', categoryId })}
    />
  );
}
