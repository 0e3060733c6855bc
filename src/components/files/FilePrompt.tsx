import { useTranslation } from 'react-i18next';

import type { AppError } from '../../domain/errors';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { tileColors } from '../../theme/tokens';
import type { IconName } from '../primitives/Icon';
import { ScrollScreen } from '../screens/Screen';
import { EmptyState } from '../states/EmptyState';

interface FilePromptProps {
  icon: IconName;
  title: string;
  message: string;
  errorTitle: string;
  /** Why the last picked file was refused. */
  error?: AppError;
  onPick: () => void;
}

/** The first step of a screen that reads a file. */
export function FilePrompt({ errorTitle, error, onPick, ...content }: FilePromptProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return (
    <ScrollScreen>
      {error ? (
        <EmptyState
          icon="file-alert"
          iconColor={tileColors.red}
          title={errorTitle}
          message={getErrorMessage(error)}
          action={{ label: t('common.chooseAnotherFile'), onPress: onPick }}
        />
      ) : (
        <EmptyState {...content} action={{ label: t('common.chooseFile'), onPress: onPick }} />
      )}
    </ScrollScreen>
  );
}
