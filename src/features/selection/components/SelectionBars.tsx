import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';

import { SelectionHeader } from '../../../components/screens/Header';
import { Toolbar, type ToolbarAction } from '../../../components/screens/Toolbar';
import type { ItemQuery } from '../../../domain/itemQuery';
import { useHideBottomBar } from '../../../navigation/useHideBottomBar';
import { useCountItemsQuery, useLazyListItemIdsQuery } from '../../itemList/api';
import type { Selection } from '../hooks/useSelection';

export interface SelectionProps {
  selection: Selection;
  /** The list in which items are selected. */
  query: ItemQuery;
}

/** While mounted, replaces its stack screen's header, and the bottom tabs with a toolbar. */
export function SelectionBars({
  selection,
  query,
  actions,
}: SelectionProps & { actions: readonly ToolbarAction[] }) {
  const { t } = useTranslation();
  const { selectedIds, selectItems, endSelection } = selection;
  const { data: totalCount } = useCountItemsQuery(query.filter);
  const [listItemIds] = useLazyListItemIdsQuery();
  useHideBottomBar(true);
  useAndroidBack(endSelection);

  const selectAllAction = {
    label: t('common.all'),
    onPress: async () => selectItems(await listItemIds(query).unwrap()),
  };
  const selectNoneAction = { label: t('selection.selectNone'), onPress: () => selectItems([]) };

  return (
    <>
      <SelectionHeader
        title={
          selectedIds.size === 0
            ? t('selection.prompt')
            : t('common.selectedCount', { count: selectedIds.size })
        }
        left={[{ label: t('common.done'), onPress: endSelection }]}
        right={[selectedIds.size === totalCount ? selectNoneAction : selectAllAction]}
      />
      <Toolbar
        actions={actions.map(action => ({ ...action, isDisabled: selectedIds.size === 0 }))}
      />
    </>
  );
}

function useAndroidBack(onBack: () => void) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}
