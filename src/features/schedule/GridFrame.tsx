import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

import { IconButton, Surface, Text } from '@/components/ui'
import { MAX_COMPACT_FONT_SCALE, spacing } from '@/theme'

import { useWeekSurfaceStyle } from './useWeekSurfaceStyle'

const SWIPE_DISTANCE = 50

interface GridFrameProps {
  title: string
  period: 'month' | 'week'
  /** A control between the title and the arrows. */
  headerAction?: ReactNode
  /** Called by the arrows and by a horizontal swipe. */
  onChangePeriod: (offset: -1 | 1) => void
  children: ReactNode
}

/** The card around a grid of days, with its title and paging. */
export function GridFrame({
  title,
  period,
  headerAction,
  onChangePeriod,
  children,
}: GridFrameProps): ReactElement {
  const weekSurfaceStyle = useWeekSurfaceStyle()
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-20, 20])
    .failOffsetY([-12, 12])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) > SWIPE_DISTANCE) onChangePeriod(translationX < 0 ? 1 : -1)
    })

  return (
    <Surface padding={0} style={weekSurfaceStyle}>
      <View style={styles.header}>
        <Text
          role="heading"
          variant="headline"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {headerAction}
        <IconButton
          icon="chevron-left"
          label={`Previous ${period}`}
          variant="plain"
          color="accent"
          repeatable
          onPress={() => onChangePeriod(-1)}
        />
        <IconButton
          icon="chevron-right"
          label={`Next ${period}`}
          variant="plain"
          color="accent"
          repeatable
          onPress={() => onChangePeriod(1)}
        />
      </View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View role="radiogroup" aria-label="Day" collapsable={false} style={styles.days}>
          {children}
        </View>
      </GestureDetector>
    </Surface>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  days: { paddingBottom: spacing.sm },
})
