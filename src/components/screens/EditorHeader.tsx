import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Header } from './Header';
import type { Editor } from './useEditor';

interface EditorHeaderProps {
  editor: Editor;
  title: string;
  saveLabel?: string;
  isSaveDisabled?: boolean;
  /** Calls `editor.close()` after a successful save. */
  onSave: () => unknown;
}

export function EditorHeader({
  editor,
  title,
  saveLabel,
  isSaveDisabled,
  onSave,
}: EditorHeaderProps) {
  const { t } = useTranslation();
  const cancelAction = useCancelAction();
  const saveAction = {
    label: saveLabel ?? t('common.save'),
    isPrimary: true,
    isBusy: editor.isSaving,
    isDisabled: isSaveDisabled,
    onPress: () => editor.save(onSave),
  };
  return <Header title={title} left={[cancelAction]} right={[saveAction]} />;
}

/** Returns the header action that closes a modal screen. */
export function useCancelAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function handlePress() {
    // After a double tap, the second goBack would close the screen below.
    if (navigation.isFocused()) navigation.goBack();
  }

  return { label: t('common.cancel'), onPress: handlePress };
}
