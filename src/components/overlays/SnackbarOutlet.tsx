import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { radii, sizes, spacing } from '../../theme/tokens';
import { usePressHandler } from '../primitives/usePressHandler';
import { useBottomInset } from '../screens/useBottomInset';
import { type ActiveSnackbar, ActiveSnackbarContext } from './SnackbarProvider';

const CONTAINER_STYLE = { position: 'absolute', left: 0, right: 0 } as const;
const WRAPPER_STYLE = { position: 'relative', paddingBottom: 0 } as const;
const SNACKBAR_STYLE = {
  marginHorizontal: spacing.lg,
  marginBottom: spacing.md,
  borderRadius: radii.md,
};
const ACTION_CONTENT_STYLE = { minHeight: sizes.touchTarget };

/** `clearance` is the height, from the bottom of the host, that the snackbar must leave free. */
export function SnackbarOutlet({ clearance }: { clearance: number }) {
  const snackbar = useContext(ActiveSnackbarContext);
  return snackbar && <SnackbarView key={snackbar.id} snackbar={snackbar} clearance={clearance} />;
}

function SnackbarView({ snackbar, clearance }: { snackbar: ActiveSnackbar; clearance: number }) {
  const { message, action, dismiss } = snackbar;
  const handleActionPress = usePressHandler(action?.onPress);
  const bottom = Math.max(clearance, useBottomInset());
  const keyboardStyle = useKeyboardAvoidingStyle(bottom);

  return (
    <Animated.View style={[CONTAINER_STYLE, { bottom }, keyboardStyle]}>
      <Snackbar
        visible
        duration={Infinity}
        action={
          action && {
            label: action.label,
            contentStyle: ACTION_CONTENT_STYLE,
            onPress: handleActionPress,
          }
        }
        onDismiss={dismiss}
        style={SNACKBAR_STYLE}
        wrapperStyle={WRAPPER_STYLE}
      >
        {message}
      </Snackbar>
    </Animated.View>
  );
}

/** Raises a view that is `bottom` points above the bottom of its host clear of the keyboard. */
function useKeyboardAvoidingStyle(bottom: number) {
  // The library reports the height as a negative translation.
  const { height: keyboardTranslation } = useReanimatedKeyboardAnimation();
  const windowOffset = bottom + (useContext(BottomTabBarHeightContext) ?? 0);

  return useAnimatedStyle(() => ({
    transform: [{ translateY: Math.min(0, keyboardTranslation.value + windowOffset) }],
  }));
}
