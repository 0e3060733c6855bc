import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect } from 'react';

export const SnackbarClearanceContext = createContext<((height: number) => void) | null>(null);

/** Keeps snackbars `height` points above the bottom of the screen while the caller is focused. */
export function useSnackbarClearance(height: number): void {
  const setClearance = useContext(SnackbarClearanceContext);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return undefined;
    setClearance?.(height);
    return () => setClearance?.(0);
  }, [height, isFocused, setClearance]);
}
