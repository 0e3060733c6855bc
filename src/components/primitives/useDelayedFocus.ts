import { type RefObject, useEffect, useState } from 'react';
import type { TextInput } from 'react-native';

const FOCUS_DELAY_MS = 300;

/**
 * Replaces `autoFocus`, which opens no keyboard in an Android Modal, because the modal's window
 * does not have focus yet. Like `autoFocus`, `isEnabled` is read only at mount.
 */
export function useDelayedFocus(inputRef: RefObject<TextInput | null>, isEnabled = true): void {
  const [isEnabledAtMount] = useState(isEnabled);

  useEffect(() => {
    if (!isEnabledAtMount) return undefined;
    const timer = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [inputRef, isEnabledAtMount]);
}
