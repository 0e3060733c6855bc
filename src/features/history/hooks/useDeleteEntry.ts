import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../../components/overlays/useSnackbar';
import { useDeleteEntryMutation, useRestoreEntryMutation } from '../api';

/** Returns a function that deletes an entry and offers Undo. */
export function useDeleteEntry(): (entryId: string) => Promise<void> {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [deleteEntry] = useDeleteEntryMutation();
  const [restoreEntry] = useRestoreEntryMutation();

  return async entryId => {
    const entry = await deleteEntry(entryId).unwrap();
    showSnackbar(t('history.entries.deleted'), {
      label: t('common.undo'),
      onPress: () => restoreEntry(entry).unwrap(),
    });
  };
}
