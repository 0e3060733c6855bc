import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../../../services/ServicesContext';

/** Opens a pressed notification's item above the current screen, so an open draft survives. */
export function useNotificationPresses(): void {
  const navigation = useNavigation();
  const { notifications } = useServices();

  useEffect(
    () =>
      notifications.addPressListener(itemId =>
        navigation.dispatch(StackActions.push('ItemDetail', { itemId })),
      ),
    [navigation, notifications],
  );
}
