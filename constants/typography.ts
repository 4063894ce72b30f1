export const FONTS = {
  light: 'Inter_300Light',
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'SpaceMono_400Regular',
  monoBold: 'SpaceMono_700Bold',
} as const;

/** Space Mono's advance width, as a fraction of the font size. */
export const MONO_CHARACTER_WIDTH_RATIO = 0.612;

export type FontName = keyof typeof FONTS;

export const TEXT_STYLES = {
  /** The one large thin figure of a screen. */
  display: { fontFamily: FONTS.light, fontSize: 44, lineHeight: 52 },
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Limits of the system's text scale: for text that can wrap, in a row of buttons, and at a fixed size. */
export const MAX_FONT_SCALE = { flowing: 2, button: 1.4, fixed: 1.15 } as const;
