import type { ReactElement } from 'react'
import { Text as NativeText, StyleSheet } from 'react-native'

import { Text } from '@/components/ui'
import { splitBlockSpans } from '@/domain/teleprompter/blockSpans'
import type { ScriptBlock } from '@/domain/teleprompter/scriptBlocks'
import { getDirectionMark } from '@/domain/teleprompter/writingDirection'
import { shootingColors } from '@/theme'

const LINE_HEIGHT_RATIO = 1.25
const BLOCK_GAP_RATIO = 0.3
const LETTER_SPACING_RATIO = -0.02
const DIRECTION_FONT_RATIO = 0.62

export function getLineHeight(fontSize: number): number {
  return Math.round(fontSize * LINE_HEIGHT_RATIO)
}

interface ScriptBlockTextProps {
  block: ScriptBlock
  index: number
  fontSize: number
  lineWidth: number
  /** The number of code units to dim. */
  spokenLength: number
  onHeightChange: (index: number, height: number) => void
}

export function ScriptBlockText({
  block: { text, isDirection, isRightToLeft },
  index,
  fontSize,
  lineWidth,
  spokenLength,
  onHeightChange,
}: ScriptBlockTextProps): ReactElement {
  const blockFontSize = isDirection ? Math.round(fontSize * DIRECTION_FONT_RATIO) : fontSize
  const spans = splitBlockSpans(text, spokenLength, lineWidth / blockFontSize)
  const sizeStyle = {
    fontSize: blockFontSize,
    lineHeight: getLineHeight(blockFontSize),
    letterSpacing: blockFontSize * LETTER_SPACING_RATIO,
    paddingBottom: Math.round(fontSize * BLOCK_GAP_RATIO),
  }

  return (
    <Text
      variant="headline"
      color={isDirection ? shootingColors.direction : shootingColors.text}
      // The script has its own size control.
      allowFontScaling={false}
      onLayout={({ nativeEvent }) => onHeightChange(index, nativeEvent.layout.height)}
      style={[sizeStyle, isRightToLeft && styles.rightToLeft]}
    >
      {getDirectionMark(text, isRightToLeft)}
      {spans.map((span, spanIndex) => (
        <NativeText
          key={spanIndex}
          allowFontScaling={false}
          style={[
            { fontSize: Math.floor(blockFontSize * span.fontScale) },
            span.isBlank && styles.blank,
            span.isSpoken && styles.spoken,
          ]}
        >
          {span.text}
        </NativeText>
      ))}
    </Text>
  )
}

const styles = StyleSheet.create({
  // Letter spacing would break the joins between Arabic letters.
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right', letterSpacing: 0 },
  blank: { color: shootingColors.blank },
  spoken: { color: shootingColors.spoken },
})
