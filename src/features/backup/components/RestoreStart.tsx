import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '../../../components/screens/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import type { AppError } from '../../../domain/errors';
import { useErrorMessage } from '../../../i18n/useErrorMessage';
import { tileColors } from '../../../theme/tokens';

interface RestoreStartProps {
  /** Why the last picked file was refused. */
  error?: AppError;
  onPick: () => void;
}

export function RestoreStart({ error, onPick }: RestoreStartProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return (
    <ScrollScreen>
      {error ? (
        <EmptyState
          icon="file-alert"
          iconColor={tileColors.red}
          title={t('backup.restore.failedTitle')}
          message={getErrorMessage(error)}
          action={{ label: t('backup.restore.pickAnother'), onPress: onPick }}
        />
      ) : (
        <EmptyState
          icon="backup-restore"
          title={t('backup.restore.pickTitle')}
          message={t('backup.restore.pickMessage')}
          action={{ label: t('backup.restore.pick'), onPress: onPick }}
        />
      )}
    </ScrollScreen>
  );
}
