import type { ReactElement } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'

import {
  getMaxFontScale,
  resolveColor,
  typography,
  useTheme,
  type ColorValue,
  type TextVariant,
} from '@/theme'

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  /** A token name such as `'textSecondary'`, or a hex colour. */
  color?: ColorValue
  align?: 'left' | 'center' | 'right'
}

/** Themed text. A nested `Text` inherits nothing, so repeat the parent's `variant` on it. */
export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme()

  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[typography[variant], { color: resolveColor(colors, color), textAlign: align }, style]}
      {...props}
    />
  )
}
