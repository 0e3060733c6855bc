import { createContext } from 'react';

import { useKitContext } from './useKitContext';

export interface SnackbarAction {
  label: string;
  onPress: () => unknown;
}

export type ShowSnackbar = (message: string, action?: SnackbarAction) => void;

export const ShowSnackbarContext = createContext<ShowSnackbar | null>(null);

/** The snackbar replaces the previous one, and stays when the calling screen closes. */
export function useSnackbar(): ShowSnackbar {
  return useKitContext(ShowSnackbarContext);
}
