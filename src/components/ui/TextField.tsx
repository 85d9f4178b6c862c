import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { countCharacters } from '@/domain/text'
import { radii, sizes, spacing, useTheme } from '@/theme'

import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput'
import { CharacterCounter } from './CharacterCounter'
import { FieldError } from './FieldError'
import { GrowingTextInput } from './GrowingTextInput'
import { Text } from './Text'

export interface TextFieldProps extends BaseTextInputProps {
  /** The visible label and the accessibility label. */
  label: string
  value: string
  /** Shows a counter that warns past this number of characters. The text is never cut. */
  limit?: number
  error?: string
}

/** A labelled, bordered input. With `multiline` it grows with its text. */
export function TextField({
  label,
  limit,
  error,
  multiline,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const { colors } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  const Input = multiline ? GrowingTextInput : BaseTextInput
  const highlightColor = error ? colors.danger : colors.accent
  const borderStyle =
    isFocused || error
      ? { borderColor: highlightColor, boxShadow: `0 0 0 1px ${highlightColor}` }
      : { borderColor: colors.inputBorder }

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="overline" color="textSecondary">
          {label}
        </Text>
        {limit !== undefined && (
          <CharacterCounter count={countCharacters(props.value)} limit={limit} />
        )}
      </View>
      <View style={[styles.frame, { backgroundColor: colors.surface }, borderStyle]}>
        <Input
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          style={[styles.input, style]}
          {...props}
        />
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  frame: { borderWidth: 1, borderRadius: radii.input, borderCurve: 'continuous' },
  input: { minHeight: sizes.input - 2, padding: 14 },
})
