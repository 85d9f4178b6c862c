import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Text } from '@/components/ui'
import type { ScriptBlock } from '@/domain/teleprompter/scriptBlocks'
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
  fontSize: number
  onHeightChange: (height: number) => void
}

export function ScriptBlockText({
  block: { text, isDirection, isRightToLeft },
  fontSize,
  onHeightChange,
}: ScriptBlockTextProps): ReactElement {
  const blockFontSize = isDirection ? Math.round(fontSize * DIRECTION_FONT_RATIO) : fontSize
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
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[sizeStyle, isRightToLeft && styles.rightToLeft]}
    >
      {text}
    </Text>
  )
}

const styles = StyleSheet.create({
  // Letter spacing would break the joins between Arabic letters.
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right', letterSpacing: 0 },
})
