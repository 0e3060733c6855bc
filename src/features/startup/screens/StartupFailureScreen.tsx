import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../../components/primitives/Icon';
import type { ErrorDetails } from '../../../domain/errors';
import { FailureLayout } from '../components/FailureLayout';

interface StartupFailureScreenProps {
  error: ErrorDetails;
  isRetrying: boolean;
  onRetry: () => void;
}

function describeFailure(
  t: TFunction,
  { code }: ErrorDetails,
): { icon: IconName; title: string; message: string } {
  switch (code) {
    case 'newerDatabase':
      return {
        icon: 'update',
        title: t('startup.updateTitle'),
        message: t('errors.newerDatabase'),
      };
    case 'storageFull':
      return {
        icon: 'harddisk',
        title: t('startup.failureTitle'),
        message: t('errors.storageFull'),
      };
    default:
      return {
        icon: 'database-alert-outline',
        title: t('startup.failureTitle'),
        message: t('startup.failureMessage'),
      };
  }
}

export function StartupFailureScreen({ error, isRetrying, onRetry }: StartupFailureScreenProps) {
  const { t } = useTranslation();
  return <FailureLayout {...describeFailure(t, error)} isRetrying={isRetrying} onRetry={onRetry} />;
}
