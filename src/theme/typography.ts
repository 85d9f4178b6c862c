import type { TextStyle } from 'react-native'

/** Each weight is its own family: Android ignores `fontWeight` for fonts loaded at run time. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const

const { regular, medium, semibold, bold } = fontFamilies

export const typography = {
  largeTitle: { fontFamily: bold, fontSize: 34, lineHeight: 41, letterSpacing: -1 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  heading: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  headline: { fontFamily: semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.3 },
  body: { fontFamily: regular, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  subhead: { fontFamily: regular, fontSize: 15, lineHeight: 20, letterSpacing: -0.15 },
  subheadMedium: { fontFamily: medium, fontSize: 15, lineHeight: 20, letterSpacing: -0.15 },
  subheadStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 20, letterSpacing: -0.2 },
  footnote: { fontFamily: regular, fontSize: 13, lineHeight: 18, letterSpacing: -0.05 },
  footnoteStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18, letterSpacing: -0.1 },
  overline: {
    fontFamily: semibold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.2,
    textTransform: 'uppercase',
  },
  badge: { fontFamily: semibold, fontSize: 12, lineHeight: 16, letterSpacing: -0.1 },
  caption: { fontFamily: semibold, fontSize: 11, lineHeight: 13, letterSpacing: -0.05 },
} as const satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof typography

/** The largest factor by which the system text size scales text. */
const MAX_FONT_SCALE = 2

/** The same limit for large titles and for text in a container of fixed size. */
export const MAX_COMPACT_FONT_SCALE = 1.3

/** Keeps a `heading` smaller than a `title`, which `MAX_COMPACT_FONT_SCALE` limits. */
const MAX_HEADING_FONT_SCALE = 1.6

export function getMaxFontScale(variant: TextVariant): number {
  if (variant === 'largeTitle' || variant === 'title') return MAX_COMPACT_FONT_SCALE
  return variant === 'heading' ? MAX_HEADING_FONT_SCALE : MAX_FONT_SCALE
}
