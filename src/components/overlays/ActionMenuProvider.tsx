import { ActionSheetProvider, type ActionSheetProviderRef } from '@expo/react-native-action-sheet';
import { type ReactNode, useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';

import type { AppTheme } from '../../theme/themes';
import { radii, spacing, typography } from '../../theme/tokens';
import { Icon } from '../primitives/Icon';
import { ActionMenuContext, type MenuAction, type ShowActionMenu } from './useActionMenu';
import { useShowError } from './useShowError';

export function ActionMenuProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { bottom } = useSafeAreaInsets();
  const showError = useShowError();
  const providerRef = useRef<ActionSheetProviderRef>(null);
  const isOpenRef = useRef(false);

  const showActionMenu = useCallback<ShowActionMenu>(
    (actions, title) => {
      if (isOpenRef.current) return;
      isOpenRef.current = true;
      Keyboard.dismiss();
      providerRef.current?.showActionSheetWithOptions(
        {
          title,
          ...getButtonOptions(actions, t('common.cancel')),
          ...getStyleOptions(theme, bottom),
        },
        async (index = actions.length) => {
          isOpenRef.current = false;
          try {
            await actions[index]?.onPress();
          } catch (error) {
            showError(error);
          }
        },
      );
    },
    [bottom, showError, t, theme],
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

function getStyleOptions({ colors, isDark }: AppTheme, bottomInset: number) {
  return {
    userInterfaceStyle: isDark ? 'dark' : 'light',
    // On Android, only a Modal is drawn above an open Sheet.
    useModal: true,
    destructiveColor: colors.danger,
    textStyle: { ...typography.body, color: colors.text, flex: 1, marginLeft: -spacing.lg },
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
