import { useRef } from 'react';

import { useShowError } from '../overlays/useShowError';

/** Can return a promise: further presses are ignored until it settles, and a rejection is shown. */
export type PressHandler = () => unknown;

export function usePressHandler(onPress: PressHandler | undefined): () => void {
  const showError = useShowError();
  const isPendingRef = useRef(false);

  return () => {
    if (isPendingRef.current) return;
    const result = onPress?.();
    if (result instanceof Promise) {
      isPendingRef.current = true;
      void result.catch(showError).finally(() => {
        isPendingRef.current = false;
      });
    }
  };
}
