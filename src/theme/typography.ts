import type {TextStyle} from 'react-native';

// Android resolves a font by file name and iOS by PostScript name; these values are both.
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typography = {
  hero: {
    fontFamily: fonts.bold,
    fontSize: 40,
    lineHeight: 48,
    letterSpacing: -1,
  },
  display: {
    fontFamily: fonts.bold,
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.5,
  },
  title: {
    fontFamily: fonts.bold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.3,
  },
  heading: {fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 21},
  bodyStrong: {fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21},
  label: {fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  captionStrong: {fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18},
  // Equal digit widths keep a countdown from changing its size each second.
  badge: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    fontVariant: ['tabular-nums'],
  },
  tabLabel: {fontFamily: fonts.medium, fontSize: 11, lineHeight: 14},
} as const satisfies Record<string, TextStyle>;

/** Limits on the system's text size setting. `compact` is for headers, footers and calendars. */
export const maxFontScales = {content: 2, compact: 1.3} as const;

export type TextVariant = keyof typeof typography;
