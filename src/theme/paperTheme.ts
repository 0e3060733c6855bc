import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { AppTheme } from './themes';
import { darkColors, fonts } from './tokens';

const paperFonts = configureFonts({
  config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
});

export function createPaperTheme({ isDark, colors }: AppTheme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: { ...paperFonts, labelLarge: { ...paperFonts.labelLarge, fontFamily: fonts.semiBold } },
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.accent,
      onPrimaryContainer: colors.onAccent,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.fill,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.iconMuted,
      outlineVariant: colors.separator,
      error: colors.danger,
      // The snackbar reads the inverse colors, and is dark in both schemes.
      inverseSurface: darkColors.separator,
      inverseOnSurface: darkColors.text,
      inversePrimary: darkColors.accent,
    },
  };
}
