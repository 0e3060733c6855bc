import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../domain/errors';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { useServices } from '../../services/ServicesContext';
import { useDialog } from './useDialog';
import { ShowErrorContext } from './useShowError';

export function ErrorDialogProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { logger } = useServices();
  const dialog = useDialog();
  const getErrorMessage = useErrorMessage();

  const showError = useCallback(
    (error: unknown) => {
      if (hasErrorCode(error, 'cancelled')) return;
      // Endpoint failures arrive as plain objects, and the store has already logged them.
      if (error instanceof Error && hasErrorCode(error, 'unexpected')) {
        logger.logError('Unexpected error in an event handler', error);
      }
      void dialog.alert({ title: t('common.errorTitle'), message: getErrorMessage(error) });
    },
    [dialog, getErrorMessage, logger, t],
  );

  return <ShowErrorContext value={showError}>{children}</ShowErrorContext>;
}
