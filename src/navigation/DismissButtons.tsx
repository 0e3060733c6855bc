import { useTranslation } from 'react-i18next';

import { useIsTaskRunning } from '../components/overlays/useTask';
import { IconButton } from '../components/primitives/IconButton';
import { useCancelAction } from '../components/screens/EditorHeader';
import { HeaderActions } from '../components/screens/HeaderActions';

const BACK_ICON_SIZE = 32;

/** The native back button is labelled in the system's language, which can differ from the app's. */
export function BackButton() {
  const { t } = useTranslation();
  const { onPress } = useCancelAction();
  const isTaskRunning = useIsTaskRunning();
  return (
    <IconButton
      label={t('common.back')}
      icon="chevron-left"
      size={BACK_ICON_SIZE}
      isDisabled={isTaskRunning}
      onPress={onPress}
    />
  );
}

export function CancelButton() {
  const cancelAction = useCancelAction();
  return <HeaderActions actions={[cancelAction]} />;
}
