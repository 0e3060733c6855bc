import { useEffect, useEffectEvent } from 'react';

import type { ScreenProps } from '../../../navigation/types';

/** Calls `callback` once, after the screen's transition: iOS presents nothing during one. */
export function useOnPresented(
  navigation: ScreenProps<'BackupRestore'>['navigation'],
  callback: () => void,
): void {
  const handlePresented = useEffectEvent(callback);

  useEffect(() => {
    const unsubscribe = navigation.addListener('transitionEnd', ({ data }) => {
      unsubscribe();
      if (!data.closing) handlePresented();
    });
    return unsubscribe;
  }, [navigation]);
}
