import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../../components/overlays/useSnackbar';
import { useRestoreItemsMutation, useTrashItemsMutation } from '../api';

/** Returns a function that moves items to Trash and offers Undo. */
export function useTrashItems(): (itemIds: readonly string[]) => Promise<void> {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [trashItems] = useTrashItemsMutation();
  const [restoreItems] = useRestoreItemsMutation();

  return async itemIds => {
    await trashItems(itemIds).unwrap();
    showSnackbar(t('trash.moved', { count: itemIds.length }), {
      label: t('common.undo'),
      onPress: () => restoreItems(itemIds).unwrap(),
    });
  };
}
