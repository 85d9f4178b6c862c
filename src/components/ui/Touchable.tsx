import type { ReactElement, ReactNode } from 'react'
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'

import { DISABLED_OPACITY, springs } from '@/theme'

import { useDoubleTapGuard } from './useDoubleTapGuard'

const AnimatedPressable = Animated.createAnimatedComponent(Pressable)
const PRESSED_OPACITY_DECREASE = 0.15

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  /** The scale while pressed. Use 0.98 for a full-width card or row. */
  pressedScale?: number
  /** Counts both taps of a double tap, as a stepper must. Checkboxes and switches always do. */
  repeatable?: boolean
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

/**
 * The base of every control: role `button` by default, scales when pressed, dims when disabled, and
 * ignores the second tap of a double tap.
 */
export function Touchable({
  pressedScale = 0.96,
  role = 'button',
  repeatable = false,
  disabled,
  onPress,
  style,
  ...props
}: TouchableProps): ReactElement {
  const guard = useDoubleTapGuard(onPress, repeatable || role === 'checkbox' || role === 'switch')
  const pressProgress = useSharedValue(0)
  const opacity = disabled && !props['aria-busy'] ? DISABLED_OPACITY : 1
  const pressStyle = useAnimatedStyle(() => ({
    opacity: opacity - pressProgress.get() * PRESSED_OPACITY_DECREASE,
    transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
  }))

  function handlePressIn(event: GestureResponderEvent): void {
    guard.onPressIn(event)
    pressProgress.set(withSpring(1, springs.press))
  }

  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPressIn={handlePressIn}
      onPress={guard.onPress}
      onPressOut={() => pressProgress.set(withSpring(0, springs.press))}
      style={[style, pressStyle]}
      {...props}
    />
  )
}
