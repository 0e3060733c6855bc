import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useLayoutEffect } from 'react';

export const SetBottomBarHiddenContext = createContext<((isHidden: boolean) => void) | null>(null);

/**
 * Hides the bottom tab bar while `isHidden` is true and the calling screen is focused. Has no
 * effect in a screen above the bottom tabs.
 */
export function useHideBottomBar(isHidden: boolean): void {
  const setBottomBarHidden = useContext(SetBottomBarHiddenContext);
  const isFocused = useIsFocused();

  useLayoutEffect(() => {
    if (setBottomBarHidden === null || !isHidden || !isFocused) {
      return undefined;
    }
    setBottomBarHidden(true);
    return () => setBottomBarHidden(false);
  }, [isFocused, isHidden, setBottomBarHidden]);
}
