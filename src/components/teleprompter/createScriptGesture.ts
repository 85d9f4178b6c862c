import { Gesture, type ComposedGesture } from 'react-native-gesture-handler'
import { cancelAnimation, withDecay } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import {
  convertToOffset,
  convertToPosition,
  getTextHeight,
} from '@/domain/teleprompter/scrollPosition'

import type { ScriptScroll } from './useScriptScroll'

const DRAG_THRESHOLD = 8

/** A tap calls `onTap`. A drag overrides the automatic scroll, and has momentum while paused. */
export function createScriptGesture(
  { position, dragOffset, isDragging, blockHeights, isScrolling, reportSeek }: ScriptScroll,
  onTap: () => void,
): ComposedGesture {
  const textHeight = getTextHeight(blockHeights)

  const reportDragOffset = (): void => {
    'worklet'
    scheduleOnRN(reportSeek, convertToPosition(dragOffset.get(), blockHeights))
  }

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
      reportDragOffset()
      if (isScrolling) return
      dragOffset.set(
        withDecay({ velocity: -velocityY, clamp: [0, textHeight] }, (isFinished) => {
          if (isFinished) reportDragOffset()
        }),
      )
    })
    .onFinalize(() => isDragging.set(false))

  const tap = Gesture.Tap()
    .withTestId('script-tap')
    .runOnJS(true)
    .onStart(() => onTap())

  return Gesture.Race(drag, tap)
}
