export { chartColors } from './chartColors'
export {
  coverColors,
  darkColors,
  getOpacity,
  lightColors,
  resolveColor,
  setOpacity,
  shootingColors,
  type ColorName,
  type ColorPair,
  type Colors,
  type ColorScheme,
  type ColorValue,
  type HexColor,
} from './colors'
export {
  coverGradients,
  getBrandColor,
  getCoverGradient,
  type CoverGradient,
  type CoverName,
} from './covers'
export { fontAssets } from './fontAssets'
export { contentColumn, DISABLED_OPACITY, radii, sizes, spacing, springs } from './metrics'
export { ThemeProvider, useTheme, type Theme } from './ThemeProvider'
export { getMaxFontScale, MAX_COMPACT_FONT_SCALE, typography, type TextVariant } from './typography'
export { useIsLargeText } from './useIsLargeText'
export { useIsNarrowWindow } from './useIsNarrowWindow'
