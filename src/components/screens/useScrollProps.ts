import { useMemo } from 'react';
import { Platform } from 'react-native';

import { sizes, spacing } from '../../theme/tokens';
import { useBottomInset } from './useBottomInset';

export interface ScrollOptions {
  /** Leaves room to scroll the last row clear of the Fab. */
  hasFab?: boolean;
  /**
   * Insets the content by the iOS keyboard. React Native then also scrolls the list for keyboards of
   * other screens, and scrolls its top under a large title, so this is only for modals and sheets.
   */
  hasKeyboardInset?: boolean;
  paddingTop?: number;
}

/** Returns the props for the ScrollView or list that fills a screen. */
export function useScrollProps({
  hasFab = false,
  hasKeyboardInset = false,
  paddingTop = spacing.sm,
}: ScrollOptions = {}) {
  const bottomInset = useBottomInset();
  // On iOS, contentInsetAdjustmentBehavior adds the safe area and collapses a large title.
  const paddingBottom =
    (Platform.OS === 'ios' ? 0 : bottomInset) + spacing.lg + (hasFab ? sizes.fab + spacing.lg : 0);

  return useMemo(
    () =>
      ({
        automaticallyAdjustKeyboardInsets: hasKeyboardInset,
        contentInsetAdjustmentBehavior: 'automatic',
        keyboardDismissMode: Platform.select({
          ios: hasKeyboardInset ? 'interactive' : 'on-drag',
          android: 'on-drag',
        } as const),
        keyboardShouldPersistTaps: 'handled',
        contentContainerStyle: { paddingTop, paddingBottom },
      }) as const,
    [hasKeyboardInset, paddingTop, paddingBottom],
  );
}
