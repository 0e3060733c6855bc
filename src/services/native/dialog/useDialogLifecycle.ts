import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

// iOS emits no onDismiss for a modal that UIKit refused to present.
const DISMISSAL_TIMEOUT_MS = 500;

type Phase = 'hidden' | 'shown' | 'fadingOut' | 'dismissing';

/**
 * Returns the props that open and close Dialog.Container, which forwards the untyped onHide and
 * onDismiss to its modal. `visible` stays false until closing has finished, because the library
 * hides a dialog that is reopened during the fade-out.
 */
export function useDialogLifecycle(isVisible: boolean, onHidden: () => void) {
  const [phase, setPhase] = useState<Phase>('hidden');
  if (isVisible && phase === 'hidden') setPhase('shown');
  if (!isVisible && phase === 'shown') setPhase('fadingOut');

  function finishClosing() {
    setPhase('hidden');
    onHidden();
  }

  const handleTimeout = useEffectEvent(finishClosing);
  useEffect(() => {
    if (phase !== 'dismissing') return;
    const timeout = setTimeout(() => handleTimeout(), DISMISSAL_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [phase]);

  return {
    visible: phase === 'shown',
    onHide() {
      if (Platform.OS === 'ios') setPhase('dismissing');
      else finishClosing();
    },
    onDismiss() {
      if (phase === 'dismissing') finishClosing();
    },
  };
}
