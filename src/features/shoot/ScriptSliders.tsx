import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Slider, Text } from '@/components/ui'
import { FONT_SIZE_RANGE, SPEED_RANGE } from '@/domain/preferences'
import { MAX_COMPACT_FONT_SCALE, spacing } from '@/theme'

import type { ScriptTiming } from './useScriptTiming'

export function SpeedSlider({ timing }: { timing: ScriptTiming }): ReactElement {
  return (
    <SliderRow
      title={timing.targetDurationSec === null ? `Speed ${timing.speed}` : 'Fitted'}
      value={`${timing.wordsPerMinute} wpm`}
    >
      <Slider label="Speed" value={timing.speed} {...SPEED_RANGE} onChange={timing.setSpeed} />
    </SliderRow>
  )
}

interface FontSizeSliderProps {
  fontSize: number
  onChange: (fontSize: number) => void
}

export function FontSizeSlider({ fontSize, onChange }: FontSizeSliderProps): ReactElement {
  return (
    <SliderRow title="Text size" value={`${fontSize} pt`}>
      <Slider
        label="Text size"
        value={fontSize}
        {...FONT_SIZE_RANGE}
        step={2}
        onChange={onChange}
      />
    </SliderRow>
  )
}

interface SliderRowProps {
  title: string
  value: string
  children: ReactNode
}

function SliderRow({ title, value, children }: SliderRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text
        variant="subheadStrong"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {title}
      </Text>
      <View style={styles.slider}>{children}</View>
      <Text
        variant="subhead"
        color="textSecondary"
        align="right"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {value}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // A fixed width keeps the track still under the thumb while the labels change.
  label: { minWidth: 68, fontVariant: ['tabular-nums'] },
  slider: { flex: 1 },
})
