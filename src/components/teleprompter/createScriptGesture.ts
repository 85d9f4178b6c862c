import { Gesture, type ComposedGesture } from 'react-native-gesture-handler'
import { cancelAnimation, withDecay } from 'react-native-reanimated'

import { convertToOffset, getTextHeight } from '@/domain/teleprompter/scrollPosition'

import type { ScriptScroll } from './useScriptScroll'

const DRAG_THRESHOLD = 8

/** A tap calls `onTap`. A drag overrides the automatic scroll, and has momentum while paused. */
export function createScriptGesture(
  { position, dragOffset, isDragging, blockHeights, isScrolling }: ScriptScroll,
  onTap: () => void,
): ComposedGesture {
  const textHeight = getTextHeight(blockHeights)

  const drag = Gesture.Pan()
    .withTestId('script-drag')
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(() => cancelAnimation(dragOffset))
    .onStart(() => {
      isDragging.set(true)
      dragOffset.set(convertToOffset(position.get(), blockHeights))
    })
    .onChange(({ changeY }) => {
      dragOffset.set(Math.min(textHeight, Math.max(0, dragOffset.get() - changeY)))
    })
    .onEnd(({ velocityY }) => {
      if (!isScrolling) dragOffset.set(withDecay({ velocity: -velocityY, clamp: [0, textHeight] }))
    })
    .onFinalize(() => isDragging.set(false))

  const tap = Gesture.Tap()
    .withTestId('script-tap')
    .runOnJS(true)
    .onStart(() => onTap())

  return Gesture.Race(drag, tap)
}
