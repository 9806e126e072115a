import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** A `boxShadow`, for floating elements only. */
  shadow: string;
}

function buildTheme(isDark: boolean, colors: Colors): Theme {
  const dropShadow = `0px 4px 14px ${colors.shadow}`;
  // A shadow alone is invisible on a dark background.
  const outline = `0px 0px 0px 1px ${colors.inputBorder}`;
  return { isDark, colors, shadow: isDark ? `${outline}, ${dropShadow}` : dropShadow };
}

export const LIGHT_THEME = buildTheme(false, LIGHT_COLORS);
export const DARK_THEME = buildTheme(true, DARK_COLORS);

export const RADIUS = { badge: 6, button: 10, input: 12, card: 14, panel: 20, round: 999 } as const;
export const TOUCH_TARGET = 44;

export const FONTS = {
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

export const TYPOGRAPHY = {
  metric: { fontFamily: FONTS.extraBold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  largeTitle: { fontFamily: FONTS.extraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  title: { fontFamily: FONTS.extraBold, fontSize: 19, lineHeight: 24, letterSpacing: -0.3 },
  bodyStrong: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  body: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  secondaryStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const MAX_FONT_SCALE = 2;

/** Large type grows less than body text, as in the text styles of iOS and Android. */
export const HEADING_MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  metric: 1.4,
  largeTitle: 1.4,
  title: 1.65,
};

/** For headers, bars and tabs, which do not scroll and must leave room for the content. */
export const COMPACT_MAX_FONT_SCALE = 1.4;
