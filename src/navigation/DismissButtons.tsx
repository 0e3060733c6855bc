import { useTranslation } from 'react-i18next';

import { useCancelAction } from '../components/screens/EditorHeader';
import { HeaderActions } from '../components/screens/HeaderActions';

/** The native back button is labelled in the system's language, which can differ from the app's. */
export function BackButton() {
  const { t } = useTranslation();
  const { onPress } = useCancelAction();
  return <HeaderActions actions={[{ label: t('common.back'), icon: 'chevron-left', onPress }]} />;
}

export function CancelButton() {
  const cancelAction = useCancelAction();
  return <HeaderActions actions={[cancelAction]} />;
}
