import { createContext, useContext } from 'react';

type ShowError = (error: unknown) => void;

// Buttons are also rendered above KitProvider, by the startup error screen.
export const ShowErrorContext = createContext<ShowError>(error => {
  throw error;
});

/** Returns a function that shows an error's translated message. It ignores `cancelled`. */
export function useShowError(): ShowError {
  return useContext(ShowErrorContext);
}
