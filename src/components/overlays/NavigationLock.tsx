import { createContext, type ReactNode, useContext, useLayoutEffect, useReducer } from 'react';

import { useKitContext } from './useKitContext';

const IsLockedContext = createContext(false);
const ChangeLockCountContext = createContext<((change: 1 | -1) => void) | null>(null);

export function NavigationLockProvider({ children }: { children: ReactNode }) {
  const [lockCount, changeLockCount] = useReducer(
    (count: number, change: 1 | -1) => count + change,
    0,
  );

  return (
    <ChangeLockCountContext value={changeLockCount}>
      <IsLockedContext value={lockCount > 0}>{children}</IsLockedContext>
    </ChangeLockCountContext>
  );
}

/**
 * Defers navigation that starts outside the app while `isLocked`. A new screen would open behind a
 * native modal, or on iOS dismiss that modal without calling its handlers.
 */
export function useNavigationLock(isLocked: boolean): void {
  const changeLockCount = useKitContext(ChangeLockCountContext);

  useLayoutEffect(() => {
    if (!isLocked) return undefined;
    changeLockCount(1);
    return () => changeLockCount(-1);
  }, [changeLockCount, isLocked]);
}

export function useIsNavigationLocked(): boolean {
  return useContext(IsLockedContext);
}
