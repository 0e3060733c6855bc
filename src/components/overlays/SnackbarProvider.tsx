import { createContext, type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { type ShowSnackbar, ShowSnackbarContext, type SnackbarAction } from './useSnackbar';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

export interface ActiveSnackbar {
  id: number;
  message: string;
  action?: SnackbarAction;
  dismiss: () => void;
}

export const ActiveSnackbarContext = createContext<ActiveSnackbar | null>(null);

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const [snackbar, setSnackbar] = useState<ActiveSnackbar | null>(null);
  const nextIdRef = useRef(0);

  const showSnackbar = useCallback<ShowSnackbar>((message, action) => {
    const id = nextIdRef.current++;
    const dismiss = () => setSnackbar(current => (current?.id === id ? null : current));
    setSnackbar({ id, message, action, dismiss });
    // Paper's live region has no effect on iOS.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, []);

  // The timer is here, not in Paper's Snackbar, so that it does not restart in each new host.
  useEffect(() => {
    if (!snackbar) return undefined;
    const timer = setTimeout(
      snackbar.dismiss,
      snackbar.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [snackbar]);

  return (
    <ShowSnackbarContext value={showSnackbar}>
      <ActiveSnackbarContext value={snackbar}>{children}</ActiveSnackbarContext>
    </ShowSnackbarContext>
  );
}
