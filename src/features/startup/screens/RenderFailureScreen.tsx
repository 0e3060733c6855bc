import { useTranslation } from 'react-i18next';

import { FailureLayout } from '../components/FailureLayout';

export function RenderFailureScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <FailureLayout
      icon="alert-circle-outline"
      title={t('common.errorTitle')}
      message={t('startup.renderFailureMessage')}
      onRetry={onRetry}
    />
  );
}
