import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../../components/overlays/useSnackbar';
import { ALL_TAB_ID } from '../../../domain/homeTabs';
import { useOpenTabRoot } from '../../../navigation/useOpenTabRoot';
import { useRestoreItemsMutation } from '../api';

/** Returns a function that restores items and offers View: the item itself, or All for several. */
export function useRestoreItems(): (itemIds: readonly string[]) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTabRoot = useOpenTabRoot();
  const showSnackbar = useSnackbar();
  const [restoreItems] = useRestoreItemsMutation();

  return useCallback(
    async itemIds => {
      await restoreItems(itemIds).unwrap();
      const itemId = itemIds.length === 1 ? itemIds[0] : undefined;
      showSnackbar(t('trash.restored', { count: itemIds.length }), {
        label: t('common.view'),
        onPress: () =>
          itemId
            ? navigation.navigate('ItemDetail', { itemId })
            : openTabRoot('Home', { tabId: ALL_TAB_ID }),
      });
    },
    [navigation, openTabRoot, restoreItems, showSnackbar, t],
  );
}
