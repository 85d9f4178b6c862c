import { useState, type ReactElement } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { radii, sizes, spacing, useTheme } from '@/theme'

import { BaseTextInput } from './BaseTextInput'
import { Icon } from './Icon'
import { IconButton } from './IconButton'

interface SearchFieldProps {
  /** The placeholder and the accessibility label. */
  label: string
  value: string
  onChangeText: (text: string) => void
  style?: StyleProp<ViewStyle>
}

/** A capsule input with the role `searchbox` and a "Clear search" button. */
export function SearchField({ label, value, onChangeText, style }: SearchFieldProps): ReactElement {
  const { colors } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  const borderColor = isFocused ? colors.accent : colors.inputBorder

  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor }, style]}>
      <Icon name="search" size={18} color="textSecondary" />
      <BaseTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="x-circle"
          label="Clear search"
          variant="plain"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderWidth: 1,
    borderRadius: radii.capsule,
  },
  input: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.sm },
})
