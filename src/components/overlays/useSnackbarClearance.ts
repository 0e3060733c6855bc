import { createContext, useContext, useEffect } from 'react';

import { useIsScreenFocused } from './useIsScreenFocused';

export const SnackbarClearanceContext = createContext<((height: number) => void) | null>(null);

/** Keeps snackbars `height` points above the bottom of the screen while the caller is focused. */
export function useSnackbarClearance(height: number): void {
  const setClearance = useContext(SnackbarClearanceContext);
  const isFocused = useIsScreenFocused();

  useEffect(() => {
    if (!isFocused) return undefined;
    setClearance?.(height);
    return () => setClearance?.(0);
  }, [height, isFocused, setClearance]);
}
