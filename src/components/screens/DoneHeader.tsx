import { useTranslation } from 'react-i18next';

import { useCancelAction } from './EditorHeader';
import { Header } from './Header';

/** Replaces a modal's Cancel, which would suggest that a finished task can still be undone. */
export function DoneHeader({ title }: { title: string }) {
  const { t } = useTranslation();
  const { onPress } = useCancelAction();
  return <Header title={title} left={[{ label: t('common.done'), isPrimary: true, onPress }]} />;
}
