import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../../components/overlays/useSnackbar';
import type { SavedTab } from '../../../domain/savedTab';
import { useDeleteTabMutation, useRestoreTabMutation } from '../api';

/** Returns a function that deletes a tab and offers Undo. */
export function useDeleteTab(): (tab: Pick<SavedTab, 'id'>) => Promise<void> {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [deleteTab] = useDeleteTabMutation();
  const [restoreTab] = useRestoreTabMutation();

  return async ({ id }) => {
    const deletedTab = await deleteTab(id).unwrap();
    showSnackbar(t('tabs.deleted', { name: deletedTab.tab.name }), {
      label: t('common.undo'),
      onPress: () => restoreTab(deletedTab).unwrap(),
    });
  };
}
