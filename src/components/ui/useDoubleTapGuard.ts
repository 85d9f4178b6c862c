import { useRef } from 'react'
import type { GestureResponderEvent, NativeTouchEvent, PressableProps } from 'react-native'

/** The longest time from the first touch of a double tap to the second. */
export const DOUBLE_TAP_INTERVAL_MS = 400
/** Below the 44 pt between the centres of two adjacent controls. */
const DOUBLE_TAP_RADIUS = 28

interface Tap extends Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'> {
  isRepeatable: boolean
}

interface PressHandlers {
  onPressIn: (event: { nativeEvent: Partial<NativeTouchEvent> }) => void
  onPress: (event: GestureResponderEvent) => void
}

// Shared by all controls, because the first tap may move another control under the finger.
let previousTap: Tap | null = null

/**
 * Returns handlers that ignore the second tap of a double tap, whichever control the first one
 * pressed. Both taps count only if both of their controls are repeatable.
 */
export function useDoubleTapGuard(
  onPress: PressableProps['onPress'],
  isRepeatable = false,
): PressHandlers {
  const tapRef = useRef<Tap | null>(null)

  return {
    onPressIn: ({ nativeEvent }) => {
      // A press from a keyboard or TalkBack has no touch. VoiceOver simulates one.
      const touch = nativeEvent.changedTouches?.[0]
      if (touch === undefined) return
      const { pageX, pageY, timestamp } = touch
      tapRef.current = { pageX, pageY, timestamp, isRepeatable }
    },
    onPress: (event) => {
      const tap = tapRef.current
      tapRef.current = null
      if (tap === null || acceptTap(tap)) onPress?.(event)
    },
  }
}

function acceptTap(tap: Tap): boolean {
  if (previousTap !== null && isDoubleTap(previousTap, tap)) return false
  previousTap = tap
  return true
}

/** Uses the touches' own timestamps, so a slow render between them does not separate them. */
function isDoubleTap(first: Tap, second: Tap): boolean {
  // Negative when `second` is a touch that a scroll cancelled, before a press without a touch.
  const intervalMs = second.timestamp - first.timestamp
  return (
    !(first.isRepeatable && second.isRepeatable) &&
    intervalMs >= 0 &&
    intervalMs < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) < DOUBLE_TAP_RADIUS
  )
}
