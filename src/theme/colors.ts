// This file has no React Native import, so the PDF template and the widgets can use it.

export type ColorScheme = 'light' | 'dark'

/** `#RRGGBB` or `#RRGGBBAA`. */
export type HexColor = `#${string}`

/** A text colour and the background that it is readable on. */
export interface ColorPair {
  text: HexColor
  background: HexColor
}

export interface Colors {
  /** The middle stop of `backgroundGradient`, for a flat fill. */
  background: HexColor
  backgroundGradient: readonly [HexColor, HexColor, HexColor]
  /** The centres of the top-left and the right radial gradient. */
  radialGradients: readonly [HexColor, HexColor]
  surface: HexColor
  surfaceBorder: HexColor
  floatingBar: HexColor
  scrim: HexColor
  /** Dark in both colour schemes. */
  toast: HexColor
  text: HexColor
  textSecondary: HexColor
  divider: HexColor
  inputBorder: HexColor
  /** Accent text, icons and indicators. */
  accent: HexColor
  /** The fill of a primary button; its text is `onFill`. */
  accentFill: HexColor
  accentBackground: HexColor
  /** Text and icons on `accentFill` and on covers. */
  onFill: HexColor
  danger: HexColor
  dangerFill: HexColor
  dangerBackground: HexColor
  warning: HexColor
  warningBackground: HexColor
  success: HexColor
  successBackground: HexColor
  favourite: HexColor
  status: Record<'idea' | 'scripted' | 'scheduled' | 'shot' | 'published' | 'archived', ColorPair>
}

/** The name of a single-colour token, such as `'textSecondary'`. */
export type ColorName = Exclude<keyof Colors, 'backgroundGradient' | 'radialGradients' | 'status'>

/** The type of a component's `color` prop. */
export type ColorValue = ColorName | HexColor

export const lightColors: Colors = {
  background: '#F1E9DE',
  backgroundGradient: ['#F7F0E7', '#F1E9DE', '#FAF6F0'],
  radialGradients: ['#EBCFAE99', '#E3CDB680'],
  surface: '#FFFDFA',
  surfaceBorder: '#FFFFFF',
  floatingBar: '#FFFFFFE0',
  scrim: '#14100C73',
  toast: '#26221D',
  text: '#1C1814',
  textSecondary: '#5F574E',
  divider: '#4E423620',
  inputBorder: '#8F857A',
  accent: '#0955C9',
  accentFill: '#0955C9',
  accentBackground: '#E3ECFB',
  onFill: '#FFFFFF',
  danger: '#B92219',
  dangerFill: '#C4261D',
  dangerBackground: '#FCE5E2',
  warning: '#835400',
  warningBackground: '#FCEFD0',
  success: '#16703A',
  successBackground: '#DDF3E3',
  favourite: '#C98200',
  status: {
    idea: { text: '#835400', background: '#FCEFD0' },
    scripted: { text: '#5B3FC4', background: '#ECE6FC' },
    scheduled: { text: '#0955C9', background: '#E3ECFB' },
    shot: { text: '#AE3710', background: '#FDE6DC' },
    published: { text: '#16703A', background: '#DDF3E3' },
    archived: { text: '#5F574E', background: '#4E423620' },
  },
}

export const darkColors: Colors = {
  background: '#1C1A17',
  backgroundGradient: ['#26221D', '#1C1A17', '#131211'],
  radialGradients: ['#6B533A66', '#4A413666'],
  surface: '#2E2A26',
  surfaceBorder: '#FFFFFF1A',
  floatingBar: '#2A2723E8',
  scrim: '#000000A6',
  toast: '#433D37',
  text: '#FAF7F2',
  textSecondary: '#BDB5AA',
  divider: '#FFFFFF17',
  inputBorder: '#8A8278',
  accent: '#82B6FF',
  accentFill: '#1668E3',
  accentBackground: '#1F3454',
  onFill: '#FFFFFF',
  danger: '#FF9288',
  dangerFill: '#C4261D',
  dangerBackground: '#4F221E',
  warning: '#F5C96B',
  warningBackground: '#463714',
  success: '#7FDCA0',
  successBackground: '#1B4029',
  favourite: '#F0A81E',
  status: {
    idea: { text: '#F5C96B', background: '#463714' },
    scripted: { text: '#C3B1FF', background: '#382E5E' },
    scheduled: { text: '#82B6FF', background: '#1F3454' },
    shot: { text: '#FFAA88', background: '#52291A' },
    published: { text: '#7FDCA0', background: '#1B4029' },
    archived: { text: '#BDB5AA', background: '#FFFFFF17' },
  },
}

/** Colours on a cover gradient; the same in both colour schemes. */
export const coverColors = {
  text: '#FFFFFF',
  placeholder: '#FFFFFFB3',
  /** The fill of a translucent badge or button. */
  control: '#00000047',
  track: '#FFFFFF4D',
  /** The label of a white button. */
  onWhite: '#1C1814',
} as const

/** Colours of the Teleprompter and the Camera, which are black in both colour schemes. */
export const shootingColors = {
  background: '#000000',
  text: '#FAF7F2',
  textSecondary: '#BDB5AA',
  /** Text in [square brackets]. */
  direction: '#F5C96B',
  /** Text in {braces}. */
  blank: '#82B6FF',
  /** Words that Follow my voice has heard. */
  spoken: '#8A8680',
  readingMarker: '#82B6FF',
  panel: '#1E1C1A',
  panelBorder: '#FFFFFF1F',
  control: '#FFFFFF26',
  /** The fill behind text or a control that lies over the camera preview. */
  overlay: '#000000A6',
  record: '#FF3B30',
  /** The fill behind white text, such as the clip timer. */
  recordFill: '#D92B20',
} as const

function isHexColor(color: ColorValue): color is HexColor {
  return color.startsWith('#')
}

export function resolveColor(colors: Colors, color: ColorValue): HexColor {
  return isHexColor(color) ? color : colors[color]
}

/** Returns `color` with its alpha channel replaced by `opacity`, from 0 to 1. */
export function setOpacity(color: HexColor, opacity: number): HexColor {
  const alpha = Math.round(opacity * 255).toString(16)
  return `#${color.slice(1, 7)}${alpha.padStart(2, '0')}`
}

/** Returns the alpha channel of `color`, from 0 to 1. */
export function getOpacity(color: HexColor): number {
  return Number.parseInt(color.slice(7) || 'FF', 16) / 255
}
