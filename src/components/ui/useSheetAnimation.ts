import { useEffect } from 'react'
import type { ViewStyle } from 'react-native'
import { Gesture, type PanGesture } from 'react-native-gesture-handler'
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller'
import {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  type AnimatedStyle,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { spacing, springs } from '@/theme'

import { useBottomOffset } from './insets'

const CLOSE_DISTANCE = 90
const VELOCITY_PROJECTION_SEC = 0.1
const UNMOUNT_TIMEOUT_MS = 400

interface SheetAnimation {
  panelStyle: AnimatedStyle<ViewStyle>
  /** Each `GestureDetector` needs its own gesture. */
  createDragGesture: () => PanGesture
}

/** Springs a sheet's panel up on mount, moves it with a drag and keeps it above the keyboard. */
export function useSheetAnimation(onClose: () => void): SheetAnimation {
  const bottomOffset = useBottomOffset()
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation()
  const hiddenPercentage = useSharedValue(100)
  const dragOffset = useSharedValue(0)

  useEffect(() => {
    hiddenPercentage.set(withSpring(0, springs.sheet))
  }, [hiddenPercentage])

  function createDragGesture(): PanGesture {
    return Gesture.Pan()
      .activeOffsetY(10)
      .failOffsetX([-12, 12])
      .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
      .onEnd(({ translationY, velocityY }, isCompleted) => {
        const projectedDistance = translationY + velocityY * VELOCITY_PROJECTION_SEC
        const shouldClose = isCompleted && projectedDistance > CLOSE_DISTANCE
        if (shouldClose) scheduleOnRN(onClose)
        // `onClose` may keep the sheet open, so the panel returns unless it unmounts first.
        const delayMs = shouldClose ? UNMOUNT_TIMEOUT_MS : 0
        dragOffset.set(withDelay(delayMs, withSpring(0, springs.sheet)))
      })
  }

  const panelStyle = useAnimatedStyle<ViewStyle>(() => ({
    // `keyboardOffset` is negative while the keyboard is open.
    paddingBottom: Math.max(0, -keyboardOffset.get() - bottomOffset + spacing.sm),
    transform: [{ translateY: `${hiddenPercentage.get()}%` }, { translateY: dragOffset.get() }],
  }))

  return { panelStyle, createDragGesture }
}
