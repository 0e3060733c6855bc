import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect, useEffectEvent } from 'react';

import type { RootStackParamList } from './types';

/** Calls `callback` once, after the screen's transition: iOS presents nothing during one. */
export function useOnPresented(callback: () => void): void {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const handlePresented = useEffectEvent(callback);

  useEffect(() => {
    const unsubscribe = navigation.addListener('transitionEnd', ({ data }) => {
      unsubscribe();
      if (!data.closing) handlePresented();
    });
    return unsubscribe;
  }, [navigation]);
}
