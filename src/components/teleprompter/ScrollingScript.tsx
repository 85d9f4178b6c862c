import { LinearGradient } from 'expo-linear-gradient'
import { useState, type ReactElement } from 'react'
import { AccessibilityInfo, StyleSheet, View, type AccessibilityActionEvent } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated'

import { Text } from '@/components/ui'
import { getLengthBefore } from '@/domain/teleprompter/blockText'
import { convertToOffset } from '@/domain/teleprompter/scrollPosition'
import { radii, setOpacity, shootingColors, spacing } from '@/theme'

import { createScriptGesture } from './createScriptGesture'
import { getLineHeight, ScriptBlockText } from './ScriptBlockText'
import type { ScriptScroll } from './useScriptScroll'

const TEXT_INSET = 24
const TRANSPARENT = setOpacity(shootingColors.background, 0)

/** `linesAbove` is the number of lines that fit above the reading line, up to `maxTop` points. */
const VARIANTS = {
  fullScreen: { linesAbove: 2, maxTop: 120, fadeOpacity: 1, bottomFadeHeight: 120 },
  landscape: { linesAbove: 1.2, maxTop: 56, fadeOpacity: 1, bottomFadeHeight: 48 },
  overlay: { linesAbove: 1.4, maxTop: 64, fadeOpacity: 0.85, bottomFadeHeight: 48 },
} as const

const ACCESSIBILITY_ACTIONS = [
  { name: 'activate', label: 'Play or pause' },
  { name: 'nextSentence', label: 'Next sentence' },
  { name: 'previousSentence', label: 'Previous sentence' },
]

interface ScrollingScriptProps {
  scroll: ScriptScroll
  variant: keyof typeof VARIANTS
  fontSize: number
  isMirrored?: boolean
  /** The speech before this position is dimmed. */
  spokenPosition?: number
  onTap: () => void
}

/** The script, its reading line and its gestures. It fills its parent. */
export function ScrollingScript({
  scroll,
  variant,
  fontSize,
  isMirrored = false,
  spokenPosition = 0,
  onTap,
}: ScrollingScriptProps): ReactElement {
  const { blocks, blockHeights, position, setBlockHeight, scrollToBlock } = scroll
  const { linesAbove, maxTop, fadeOpacity, bottomFadeHeight } = VARIANTS[variant]
  const [lineWidth, setLineWidth] = useState(Infinity)
  const lineHeight = getLineHeight(fontSize)
  const readingLineTop = Math.min(maxTop, Math.round(lineHeight * linesAbove))
  const fadeColor = setOpacity(shootingColors.background, fadeOpacity)

  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -convertToOffset(position.get(), blockHeights) }],
  }))

  function moveBySentence(direction: 1 | -1): void {
    const index = clamp(Math.floor(position.get()) + direction, 0, blocks.length)
    scrollToBlock(index)
    AccessibilityInfo.announceForAccessibility(blocks[index]?.text ?? 'End of script')
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'activate') onTap()
    else moveBySentence(nativeEvent.actionName === 'nextSentence' ? 1 : -1)
  }

  return (
    <GestureDetector gesture={createScriptGesture(scroll, onTap)}>
      <View
        accessible
        role="region"
        aria-label="Script"
        accessibilityValue={{ text: blocks.map((block) => block.text).join(' ') }}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={styles.viewport}
      >
        <View testID="script-mirror" style={[styles.viewport, isMirrored && styles.mirrored]}>
          <Animated.View style={[styles.text, { top: readingLineTop }, scrollStyle]}>
            <View
              testID="script-text"
              onLayout={({ nativeEvent }) => setLineWidth(nativeEvent.layout.width)}
            >
              {blocks.map((block, index) => (
                <ScriptBlockText
                  key={index}
                  block={block}
                  index={index}
                  fontSize={fontSize}
                  lineWidth={lineWidth}
                  spokenLength={
                    block.isDirection ? 0 : getLengthBefore(spokenPosition, block, index)
                  }
                  onHeightChange={setBlockHeight}
                />
              ))}
            </View>
            <View style={[styles.end, { minHeight: lineHeight }]}>
              <View style={styles.endRule} />
              <Text variant="overline" color={shootingColors.textSecondary}>
                End
              </Text>
              <View style={styles.endRule} />
            </View>
          </Animated.View>
          <View
            testID="reading-line"
            style={[
              styles.readingLine,
              { top: readingLineTop, height: lineHeight },
              blocks[0]?.isRightToLeft && styles.rightToLeft,
            ]}
          >
            <View style={styles.marker} />
          </View>
        </View>
        <LinearGradient
          colors={[fadeColor, setOpacity(fadeColor, fadeOpacity * 0.6), TRANSPARENT]}
          locations={[0, 0.45, 0.85]}
          style={[styles.fade, { top: 0, height: readingLineTop }]}
        />
        <LinearGradient
          colors={[TRANSPARENT, fadeColor]}
          style={[styles.fade, { bottom: 0, height: bottomFadeHeight }]}
        />
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  mirrored: { transform: [{ scaleX: -1 }] },
  text: { position: 'absolute', left: TEXT_INSET, right: TEXT_INSET },
  end: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  endRule: { flex: 1, height: 1, backgroundColor: shootingColors.control },
  readingLine: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    justifyContent: 'center',
  },
  rightToLeft: { alignItems: 'flex-end' },
  marker: {
    width: 5,
    height: '76%',
    borderRadius: radii.capsule,
    backgroundColor: shootingColors.readingMarker,
  },
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
})
