import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement } from 'react'
import { StyleSheet, type ViewProps } from 'react-native'

import type { CoverGradient } from '@/theme'

const START_POINT = { x: 0.2, y: 0 }
const END_POINT = { x: 0.8, y: 1 }

interface GradientProps extends ViewProps {
  /** One of `coverGradients`, or the result of `getCoverGradient(id)`. */
  colors: CoverGradient
}

/** A view filled with a cover gradient. Text on it uses the colour `onFill`. */
export function Gradient({ colors, style, ...props }: GradientProps): ReactElement {
  return (
    <LinearGradient
      colors={colors}
      start={START_POINT}
      end={END_POINT}
      style={[styles.gradient, style]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  gradient: { overflow: 'hidden', borderCurve: 'continuous' },
})
