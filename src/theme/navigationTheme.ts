import type { Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from 'styled-components/native';

import { fonts } from './tokens';

const navigationFonts: Theme['fonts'] = {
  regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
  medium: { fontFamily: fonts.semiBold, fontWeight: 'normal' },
  bold: { fontFamily: fonts.semiBold, fontWeight: 'normal' },
  heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
};

/** Returns the value for `NavigationContainer`'s `theme` prop. */
export function useNavigationTheme(): Theme {
  const { isDark, colors } = useTheme();
  return useMemo(
    () => ({
      dark: isDark,
      fonts: navigationFonts,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.separator,
        notification: colors.danger,
      },
    }),
    [isDark, colors],
  );
}
