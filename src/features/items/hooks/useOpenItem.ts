import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { useAppDispatch } from '../../../store/useAppDispatch';
import { preloadItemDetail } from '../api';

/** Reads the item before it navigates, so that the screen slides in with its content. */
export function useOpenItem() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  return async (itemId: string): Promise<void> => {
    Keyboard.dismiss();
    // A failure does not reject here. The screen shows it.
    await dispatch(preloadItemDetail(itemId));
    // The user can have opened another screen during the read.
    if (navigation.isFocused()) navigation.navigate('ItemDetail', { itemId });
  };
}
