import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirmDiscard } from '../overlays/useConfirmDiscard';
import { useSubmit } from './useSubmit';

export interface Editor {
  isSaving: boolean;
  /** The number of finished save attempts, for FormScreen. */
  submitCount: number;
  /** Runs `onSave` unless a save is running or the editor is closed. A failure is shown. */
  save: (onSave: () => unknown) => Promise<void>;
  /** Leaves without the discard prompt: goes back, or calls `navigate` instead. */
  close: (navigate?: () => void) => void;
}

/** Asks before the screen is left while `isDirty`, whether by Cancel, back or a swipe. */
export function useEditor(isDirty: boolean): Editor {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const { isSubmitting, submitCount, submitForm } = useSubmit();
  const isClosedRef = useRef(false);

  function close(navigate?: () => void) {
    if (isClosedRef.current) return;
    isClosedRef.current = true;
    if (navigate) navigate();
    else navigation.goBack();
  }

  async function save(onSave: () => unknown) {
    if (!isClosedRef.current) await submitForm(onSave);
  }

  usePreventRemove(isDirty || isSubmitting, ({ data }) => {
    if (isClosedRef.current) {
      navigation.dispatch(data.action);
    } else if (!isSubmitting) {
      void confirmDiscard().then(isConfirmed => {
        if (isConfirmed) navigation.dispatch(data.action);
      });
    }
  });

  return { isSaving: isSubmitting, submitCount, save, close };
}
