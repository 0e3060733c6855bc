import type { Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from 'styled-components/native';

import { fonts } from './tokens';

// iOS headers read `bold` and `heavy`, and select the family's face by fontWeight. Android headers
// read `medium`, and select the file by fontFamily.
const navigationFonts: Theme['fonts'] = {
  regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
  medium: { fontFamily: fonts.semiBold, fontWeight: 'normal' },
  bold: { fontFamily: fonts.semiBold, fontWeight: '600' },
  heavy: { fontFamily: fonts.bold, fontWeight: '700' },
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
