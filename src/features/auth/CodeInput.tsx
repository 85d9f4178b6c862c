import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { BaseTextInput, Text } from '@/components/ui'
import { applyLoginCodeEdit, LOGIN_CODE_LENGTH } from '@/domain/account'
import { MAX_COMPACT_FONT_SCALE, radii, useTheme } from '@/theme'

interface CodeInputProps {
  code: string
  hasError: boolean
  onChange: (code: string) => void
}

/** One box per digit, under a single invisible input that receives typing, paste and autofill. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps): ReactElement {
  const { colors } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  const boxStyle = { borderColor: hasError ? colors.danger : colors.inputBorder }
  const activeBoxStyle = { borderColor: hasError ? colors.danger : colors.accent, borderWidth: 2 }

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: LOGIN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.box, isFocused && index === code.length ? activeBoxStyle : boxStyle]}
          >
            <Text variant="heading" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <BaseTextInput
        aria-label="6-digit code"
        value={code}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        onChangeText={(text) => onChange(applyLoginCodeEdit(code, text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: 6 },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 0.8,
    borderWidth: 1,
    borderRadius: radii.tile,
    borderCurve: 'continuous',
  },
  // iOS delivers no touches, and so no Paste menu, to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
})
