import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';

import { useErrorMessage } from '../../i18n/useErrorMessage';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  title?: string;
  onRetry: () => unknown;
}

export function ErrorState({ error, title, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyState
      icon="alert-circle-outline"
      iconColor={colors.danger}
      title={title ?? t('common.loadErrorTitle')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
