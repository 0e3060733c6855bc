// PDF templates read these values too, so this module must not import React Native.

export const lightColors = {
  background: '#F2F2F6',
  surface: '#FFFFFF',
  /** The selected segment, which must stand out from `fill` in both schemes. */
  surfaceRaised: '#FFFFFF',
  fill: '#E6E6EC',
  switchTrack: '#D4D4DB',
  separator: '#E1E1E5',
  text: '#111114',
  textSecondary: '#6B6B72',
  /** For chevrons and drag handles. Its contrast is too low for text. */
  iconMuted: '#929299',
  accent: '#5250CC',
  onAccent: '#FFFFFF',
  danger: '#CF2E24',
  warning: '#A85700',
  success: '#1E7A38',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  background: '#000000',
  surface: '#1C1C1E',
  surfaceRaised: '#4A4A4F',
  fill: '#2C2C2F',
  switchTrack: '#4A4A4F',
  separator: '#333336',
  text: '#FFFFFF',
  textSecondary: '#9C9CA4',
  iconMuted: '#6E6E75',
  accent: '#9B99FF',
  onAccent: '#14133A',
  danger: '#FF6F66',
  warning: '#FFB04A',
  success: '#5BDF6F',
};

/** Colors that are equal in both schemes. */
export const fixedColors = {
  white: '#FFFFFF',
  black: '#000000',
  ripple: 'rgba(128, 128, 136, 0.2)',
  photoLabel: 'rgba(0, 0, 0, 0.6)',
};

/** Icon tile colors, equal in both schemes. */
export const tileColors = {
  blue: '#3478F6',
  brown: '#9D7A4F',
  green: '#34A853',
  orange: '#F08A24',
  red: '#EA4459',
  purple: '#A357D7',
  teal: '#2F9FB8',
  indigo: '#6361E0',
  gray: '#8E8E92',
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { sm: 8, md: 12, lg: 16, pill: 999 } as const;

export const sizes = { touchTarget: 44, row: 50, fab: 56 } as const;

export const shadows = {
  control: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.16)' },
  panel: { boxShadow: '0 8px 32px rgba(0, 0, 0, 0.16)' },
} as const;

// Each weight is a separate family: Android synthesizes a bold face when fontWeight is set.
export const fonts = {
  regular: 'PretendardJP-Regular',
  semiBold: 'PretendardJP-SemiBold',
  bold: 'PretendardJP-Bold',
} as const;

export type FontWeight = keyof typeof fonts;

export const typography = {
  largeTitle: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 38 },
  figure: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  section: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  header: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof typography;

/** Layouts hold up to this font scale. The accessibility sizes of iOS reach 3.6. */
export const MAX_FONT_SCALE = 2;

/** The font scale limit inside bars whose height the system fixes. */
export const BAR_MAX_FONT_SCALE = 1.3;
