import { ActionSheetProvider, type ActionSheetProviderRef } from '@expo/react-native-action-sheet';
import { type ReactNode, useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';

import { limitFontSize } from '../../theme/limitFontSize';
import type { AppTheme } from '../../theme/themes';
import { radii, spacing, typography } from '../../theme/tokens';
import { Icon } from '../primitives/Icon';
import { ActionMenuContext, type MenuAction, type ShowActionMenu } from './useActionMenu';
import { useShowError } from './useShowError';

// A second request within this time is a double tap. The menu's callback cannot end the guard,
// because iOS never calls it for a menu that navigation has dismissed.
const OPENING_DURATION_MS = 400;

export function ActionMenuProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const showError = useShowError();
  const providerRef = useRef<ActionSheetProviderRef>(null);
  const isOpeningRef = useRef(false);

  const showActionMenu = useCallback<ShowActionMenu>(
    (actions, title) => {
      if (isOpeningRef.current) return;
      isOpeningRef.current = true;
      setTimeout(() => {
        isOpeningRef.current = false;
      }, OPENING_DURATION_MS);
      Keyboard.dismiss();
      providerRef.current?.showActionSheetWithOptions(
        {
          title,
          ...getButtonOptions(actions, t('common.cancel')),
          ...getStyleOptions(theme, bottom),
          textStyle: getLabelStyle(theme, actions, fontScale),
        },
        async (index = actions.length) => {
          try {
            await actions[index]?.onPress();
          } catch (error) {
            showError(error);
          }
        },
      );
    },
    [bottom, fontScale, showError, t, theme],
  );

  return (
    <ActionSheetProvider ref={providerRef}>
      <ActionMenuContext value={showActionMenu}>{children}</ActionMenuContext>
    </ActionSheetProvider>
  );
}

function getButtonOptions(actions: readonly MenuAction[], cancelLabel: string) {
  const icons = actions.map(
    ({ icon, label, isDestructive }) =>
      icon && <Icon key={label} name={icon} tone={isDestructive ? 'danger' : 'accent'} />,
  );
  return {
    options: [...actions.map(action => action.label), cancelLabel],
    icons: icons.some(Boolean)
      ? [...icons, <Icon key={cancelLabel} name="close" tone="secondary" />]
      : undefined,
    cancelButtonIndex: actions.length,
    destructiveButtonIndex: actions.flatMap((action, index) => (action.isDestructive ? index : [])),
    disabledButtonIndices: actions.flatMap((action, index) => (action.isDisabled ? index : [])),
  };
}

function getLabelStyle({ colors }: AppTheme, actions: readonly MenuAction[], fontScale: number) {
  return {
    flex: 1,
    // Halves the library's margin after an icon.
    marginLeft: actions.some(({ icon }) => icon) ? -spacing.lg : 0,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    // The library's rows have a fixed height.
    fontSize: limitFontSize(typography.body.fontSize, fontScale),
  };
}

function getStyleOptions({ colors, isDark }: AppTheme, bottomInset: number) {
  return {
    userInterfaceStyle: isDark ? 'dark' : 'light',
    // On Android, only a Modal is drawn above an open Sheet.
    useModal: true,
    destructiveColor: colors.danger,
    titleTextStyle: { ...typography.header, color: colors.text },
    containerStyle: {
      paddingTop: spacing.sm,
      paddingBottom: bottomInset + spacing.sm,
      paddingHorizontal: spacing.xs,
      borderTopLeftRadius: radii.lg,
      borderTopRightRadius: radii.lg,
      backgroundColor: colors.surface,
    },
  } as const;
}
