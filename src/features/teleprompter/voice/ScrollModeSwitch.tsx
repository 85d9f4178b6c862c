import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text, Touchable, triggerHaptic } from '@/components/ui'
import { SCROLL_MODES, type ScrollMode } from '@/domain/preferences'
import { MAX_COMPACT_FONT_SCALE, radii, shootingColors, sizes, spacing, useTheme } from '@/theme'

const LABELS: Record<ScrollMode, string> = { fixed: 'Fixed speed', voice: 'Follow my voice' }

interface ScrollModeSwitchProps {
  value: ScrollMode
  onChange: (scrollMode: ScrollMode) => void
}

export function ScrollModeSwitch({ value, onChange }: ScrollModeSwitchProps): ReactElement {
  const { colors } = useTheme()

  function selectMode(scrollMode: ScrollMode): void {
    triggerHaptic('selection')
    onChange(scrollMode)
  }

  return (
    <View role="radiogroup" aria-label="Scrolling" style={styles.track}>
      {SCROLL_MODES.map((scrollMode) => (
        <Touchable
          key={scrollMode}
          role="radio"
          aria-label={LABELS[scrollMode]}
          aria-checked={scrollMode === value}
          onPress={() => selectMode(scrollMode)}
          style={styles.option}
        >
          <View
            style={[styles.fill, scrollMode === value && { backgroundColor: colors.accentFill }]}
          >
            <Text
              variant="subheadStrong"
              color={scrollMode === value ? 'onFill' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {LABELS[scrollMode]}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radii.capsule,
    backgroundColor: shootingColors.control,
  },
  option: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: 3 },
  fill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.capsule,
  },
})
