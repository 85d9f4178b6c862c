import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native'

import { radii, spacing, useTheme, type Theme } from '@/theme'

/** Returns the fill, border and shadow of a raised element, for use on a `Touchable`. */
export function useSurfaceStyle(shadow: keyof Theme['shadows'] = 'card'): ViewStyle {
  const { colors, shadows } = useTheme()

  return {
    backgroundColor: colors.surface,
    borderColor: colors.surfaceBorder,
    borderWidth: 1,
    boxShadow: shadows[shadow],
  }
}

interface SurfaceProps extends ViewProps {
  /** The padding on all sides, 16 by default. */
  padding?: number
}

/** A raised card. */
export function Surface({ padding = spacing.lg, style, ...props }: SurfaceProps): ReactElement {
  const surfaceStyle = useSurfaceStyle()

  return <View style={[styles.surface, surfaceStyle, { padding }, style]} {...props} />
}

const styles = StyleSheet.create({
  surface: { borderRadius: radii.card, borderCurve: 'continuous' },
})
