import { BlurView } from 'expo-blur'
import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement } from 'react'
import { Platform, StyleSheet, View, type ViewProps } from 'react-native'

import { useBottomOffset } from '@/components/ui'
import { contentColumn, radii, setOpacity, sizes, spacing, useTheme } from '@/theme'

// Android blurs by redrawing the screen behind the bar on every frame, so its bar is opaque.
const HAS_BLUR = Platform.OS !== 'android'

/** A translucent capsule over the bottom of a screen; its children form a row, 8 pt apart. */
export function FloatingBar({ style, children, ...props }: ViewProps): ReactElement {
  const { colors, colorScheme, shadows } = useTheme()
  const bottom = useBottomOffset()
  const backgroundColor = HAS_BLUR ? colors.floatingBar : setOpacity(colors.floatingBar, 1)
  const [, , fadeColor] = colors.backgroundGradient

  return (
    <>
      <LinearGradient
        colors={[setOpacity(fadeColor, 0), fadeColor]}
        locations={[0, 0.8]}
        style={[styles.fade, { height: bottom + sizes.floatingBar }]}
      />
      <View style={[styles.container, { bottom }]}>
        <View style={[styles.bar, { boxShadow: shadows.floating }, style]} {...props}>
          {HAS_BLUR && (
            <BlurView
              tint={colorScheme}
              intensity={60}
              style={[StyleSheet.absoluteFill, styles.layer]}
            />
          )}
          <View
            style={[
              StyleSheet.absoluteFill,
              styles.layer,
              styles.fill,
              { backgroundColor, borderColor: colors.surfaceBorder },
            ]}
          />
          {children}
        </View>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  // Fades out the content that scrolls past the bar.
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  container: {
    ...contentColumn,
    position: 'absolute',
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.floatingBar,
    padding: spacing.sm,
    borderRadius: radii.sheet,
  },
  layer: { overflow: 'hidden', borderRadius: radii.sheet },
  fill: { borderWidth: 1 },
})
