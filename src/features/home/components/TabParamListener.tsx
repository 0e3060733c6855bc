import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { ScreenProps } from '../../../navigation/types';

interface TabParamListenerProps {
  tabIds: readonly string[];
  onRequest: (tabId: string) => void;
}

/** Reports Home's `tabId` param and clears it. A tab that was just saved is reported once listed. */
export function TabParamListener({ tabIds, onRequest }: TabParamListenerProps) {
  const navigation = useNavigation<ScreenProps<'Home'>['navigation']>();
  const { params } = useRoute<ScreenProps<'Home'>['route']>();
  const requestedTabId = tabIds.find(tabId => tabId === params?.tabId);
  const handleRequest = useEffectEvent(onRequest);

  useEffect(() => {
    if (requestedTabId === undefined) return;
    handleRequest(requestedTabId);
    navigation.setParams({ tabId: undefined });
  }, [navigation, requestedTabId]);

  return null;
}
