import {
  type Colors,
  darkColors,
  fonts,
  lightColors,
  radii,
  sizes,
  spacing,
  typography,
} from './tokens';

const scales = { fonts, radii, sizes, spacing, typography };

export type AppTheme = typeof scales & { isDark: boolean; colors: Colors };

export const lightTheme: AppTheme = { ...scales, isDark: false, colors: lightColors };

export const darkTheme: AppTheme = { ...scales, isDark: true, colors: darkColors };

const TONE_TOKENS = {
  primary: 'text',
  secondary: 'textSecondary',
  muted: 'iconMuted',
  accent: 'accent',
  onAccent: 'onAccent',
  danger: 'danger',
  warning: 'warning',
  success: 'success',
} as const satisfies Record<string, keyof Colors>;

/** The semantic color of a text or an icon. */
export type Tone = keyof typeof TONE_TOKENS;

export function getToneColor(theme: AppTheme, tone: Tone): string {
  return theme.colors[TONE_TOKENS[tone]];
}
