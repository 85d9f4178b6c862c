import type { ReactElement, Ref } from 'react'
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native'

import {
  getMaxFontScale,
  resolveColor,
  setOpacity,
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
  const textColor = resolveColor(colors, color)
  const cursorColor = color === 'onFill' ? textColor : colors.accent

  return (
    <TextInput
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      placeholderTextColor={colors.textSecondary}
      // Otherwise iOS treats a scroll that starts and ends on the input as a tap, and focuses it.
      rejectResponderTermination={false}
      cursorColor={cursorColor}
      selectionHandleColor={cursorColor}
      // iOS draws its cursor in this colour; Android draws it behind the selected text as given.
      selectionColor={Platform.OS === 'android' ? setOpacity(cursorColor, 0.3) : cursorColor}
      style={[
        typography[variant],
        styles.input,
        !props.multiline && styles.singleLine,
        { color: textColor },
        style,
      ]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0 },
  // With a `lineHeight`, iOS draws the text of a single-line input below its centre.
  singleLine: { lineHeight: undefined },
})
