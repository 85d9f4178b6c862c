import type { ReactElement } from 'react'
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native'

import { getMaxFontScale, typography } from '@/theme'

import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput'

// Gives an empty last line its height.
const ZERO_WIDTH_SPACE = '\u200B'

export interface GrowingTextInputProps extends Omit<BaseTextInputProps, 'multiline'> {
  value: string
  /** The height past which the input scrolls instead of growing. */
  maxHeight?: number
  /** Layout in the parent, such as `flex: 1`. Padding and `minHeight` belong in `style`. */
  containerStyle?: StyleProp<ViewStyle>
}

/**
 * A borderless multiline input that is as tall as its text. An invisible `Text` with the same
 * content sets the height, so it also follows a value that is set from code.
 */
export function GrowingTextInput({
  variant = 'body',
  maxHeight,
  containerStyle,
  style,
  ...props
}: GrowingTextInputProps): ReactElement {
  return (
    <View style={[styles.container, { maxHeight }, containerStyle]}>
      <Text
        aria-hidden
        maxFontSizeMultiplier={getMaxFontScale(variant)}
        textBreakStrategy="simple"
        style={[typography[variant], style, styles.sizer]}
      >
        {(props.value || props.placeholder || '') + ZERO_WIDTH_SPACE}
      </Text>
      <BaseTextInput
        multiline
        variant={variant}
        scrollEnabled={maxHeight !== undefined}
        textAlignVertical="top"
        textBreakStrategy="simple"
        style={[style, StyleSheet.absoluteFill]}
        {...props}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  sizer: { opacity: 0 },
})
