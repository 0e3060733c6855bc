import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { TabRootName, TabRootParamList } from './types';

/** Returns a function that closes every screen above the bottom tabs and selects the tab `name`. */
export function useOpenTabRoot() {
  const navigation = useNavigation();

  return useCallback(
    <Name extends TabRootName>(name: Name, params?: TabRootParamList[Name]) => {
      const mainParams = { screen: `${name}Tab`, params: { screen: name, params } };
      navigation.dispatch(CommonActions.navigate('Main', mainParams, { pop: true }));
    },
    [navigation],
  );
}
