import NativeSlider from '@react-native-community/slider'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { setOpacity, sizes, useTheme } from '@/theme'

interface SliderProps {
  /** The accessibility label. */
  label: string
  value: number
  min: number
  max: number
  step?: number
  /** Called for each step during a drag. */
  onChange: (value: number) => void
}

/** The platform's slider in the theme's colours. */
export function Slider({ label, value, min, max, step = 1, onChange }: SliderProps): ReactElement {
  const { colors, colorScheme } = useTheme()

  return (
    <NativeSlider
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      accessibilityLabel={label}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      onValueChange={onChange}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={setOpacity(colors.inputBorder, 0.45)}
      thumbTintColor={colorScheme === 'dark' ? colors.onFill : colors.accentFill}
      style={styles.slider}
    />
  )
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget },
})
