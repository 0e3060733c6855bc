import { useTranslation } from 'react-i18next';

import { useDialog } from './useDialog';

export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const dialog = useDialog();
  return () =>
    dialog.confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
}
