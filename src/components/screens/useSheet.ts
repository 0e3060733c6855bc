import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useShowError } from '../overlays/useShowError';
import { useSubmit } from './useSubmit';

export interface SheetController extends ReturnType<typeof useSubmit> {
  isVisible: boolean;
  /**
   * Closes without the discard prompt. `afterClose` runs once the sheet is hidden: iOS cannot
   * present a modal screen, picker or share sheet before that.
   */
  close: (afterClose?: () => unknown) => void;
  handleHidden: () => Promise<void>;
}

/** A sheet opens when it is mounted. `onClose` is called once it is hidden, and must unmount it. */
export function useSheet(onClose: () => void): SheetController {
  const showError = useShowError();
  const submission = useSubmit();
  const [isVisible, setIsVisible] = useState(true);
  const closeRequestRef = useRef<{ afterClose?: () => unknown } | null>(null);

  function close(afterClose?: () => unknown) {
    closeRequestRef.current ??= { afterClose };
    Keyboard.dismiss();
    setIsVisible(false);
  }

  async function handleHidden() {
    const closeRequest = closeRequestRef.current;
    if (!closeRequest) return;
    onClose();
    try {
      await closeRequest.afterClose?.();
    } catch (error) {
      showError(error);
    }
  }

  return { ...submission, isVisible, close, handleHidden };
}
