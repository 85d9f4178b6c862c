import type { ReactElement, Ref } from 'react'
import { StyleSheet, TextInput, type TextInputProps } from 'react-native'

import {
  getMaxFontScale,
  resolveColor,
  typography,
  useTheme,
  type ColorValue,
  type TextVariant,
} from '@/theme'

export interface BaseTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>
  variant?: TextVariant
  color?: ColorValue
}

/** A `TextInput` with the theme's type, colours and keyboard, and no border or padding. */
export function BaseTextInput({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: BaseTextInputProps): ReactElement {
  const { colors, colorScheme } = useTheme()

  return (
    <TextInput
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      placeholderTextColor={colors.textSecondary}
      cursorColor={color === 'text' ? colors.accent : resolveColor(colors, color)}
      style={[typography[variant], styles.input, { color: resolveColor(colors, color) }, style]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
})
