import { useTranslation } from 'react-i18next';

import { useDialog } from '../../../components/overlays/useDialog';
import { useSnackbar } from '../../../components/overlays/useSnackbar';
import { useTask } from '../../../components/overlays/useTask';
import { useDeleteItemsPermanentlyMutation } from '../api';

/** Returns a function that deletes trashed items, and resolves to false if the user declines. */
export function useDeletePermanently() {
  const { t } = useTranslation();
  const dialog = useDialog();
  const runTask = useTask();
  const showSnackbar = useSnackbar();
  const [deleteItemsPermanently] = useDeleteItemsPermanentlyMutation();

  return async (
    itemIds: readonly string[],
    dialogTitle: string = t('trash.deleteTitle'),
  ): Promise<boolean> => {
    const count = itemIds.length;
    const isConfirmed = await dialog.confirm({
      title: dialogTitle,
      message: t('trash.deleteMessage', { count }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;

    await runTask({ label: t('trash.deleting') }, () => deleteItemsPermanently(itemIds).unwrap());
    showSnackbar(t('trash.deleted', { count }));
    return true;
  };
}
