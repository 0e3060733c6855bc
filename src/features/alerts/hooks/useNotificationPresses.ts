import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useIsNavigationLocked } from '../../../components/overlays/NavigationLock';
import { useServices } from '../../../services/ServicesContext';

/** Opens a pressed notification's item above the current screen, so an open draft survives. */
export function useNotificationPresses(): void {
  const navigation = useNavigation();
  const { notifications } = useServices();
  const isLocked = useIsNavigationLocked();
  const [itemId, setItemId] = useState<string | null>(null);

  useEffect(() => notifications.addPressListener(setItemId), [notifications]);

  useEffect(() => {
    if (itemId === null || isLocked) return undefined;
    // The timer lets the code that awaited the closed overlay leave its screen first.
    const timer = setTimeout(() => {
      setItemId(null);
      navigation.dispatch(StackActions.push('ItemDetail', { itemId }));
    });
    return () => clearTimeout(timer);
  }, [isLocked, itemId, navigation]);
}
