import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated'

import { radii, spacing, springs, useTheme } from '@/theme'

const DOT_SIZE = 8
const CURRENT_DOT_WIDTH = 22

interface PageIndicatorProps {
  pageCount: number
  pageIndex: number
}

/** A row of dots in which the current page's dot is wider. */
export function PageIndicator({ pageCount, pageIndex }: PageIndicatorProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`Page ${pageIndex + 1} of ${pageCount}`}
      style={styles.row}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <Dot key={index} isCurrent={index === pageIndex} />
      ))}
    </View>
  )
}

function Dot({ isCurrent }: { isCurrent: boolean }): ReactElement {
  const { colors } = useTheme()
  const backgroundColor = isCurrent ? colors.accent : colors.inputBorder
  const widthStyle = useAnimatedStyle(() => ({
    width: withSpring(isCurrent ? CURRENT_DOT_WIDTH : DOT_SIZE, springs.indicator),
  }))

  return <Animated.View style={[styles.dot, { backgroundColor }, widthStyle]} />
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignSelf: 'center', gap: spacing.sm, padding: spacing.xl },
  dot: { height: DOT_SIZE, borderRadius: radii.capsule },
})
