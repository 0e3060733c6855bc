import { getOpaqueTintColor, getReadableColor } from './colorFunctions';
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

/** The semantic color of a badge or a banner. */
export type TintTone = 'neutral' | 'accent' | 'warning' | 'danger' | 'success';

interface Tint {
  background: string;
  text: string;
}

export type AppTheme = typeof scales & {
  isDark: boolean;
  colors: Colors;
  tints: Record<TintTone, Tint>;
};

function createTheme(colors: Colors, isDark: boolean): AppTheme {
  function createTint(color: string, background = getOpaqueTintColor(color, colors.surface)): Tint {
    return { background, text: getReadableColor(color, background) };
  }

  const tints = {
    neutral: createTint(colors.textSecondary, colors.fill),
    accent: createTint(colors.accent),
    warning: createTint(colors.warning),
    danger: createTint(colors.danger),
    success: createTint(colors.success),
  };
  return { ...scales, isDark, colors, tints };
}

export const lightTheme = createTheme(lightColors, false);

export const darkTheme = createTheme(darkColors, true);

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
