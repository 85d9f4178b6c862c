import type { ReactElement, ReactNode } from 'react'
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'

import { DISABLED_OPACITY, springs } from '@/theme'

const AnimatedPressable = Animated.createAnimatedComponent(Pressable)
const PRESSED_OPACITY_DECREASE = 0.15

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  /** The scale while pressed. Use 0.98 for a full-width card or row. */
  pressedScale?: number
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

/** The base of every control: role `button` by default, scales when pressed, dims when disabled. */
export function Touchable({
  pressedScale = 0.96,
  role = 'button',
  disabled,
  style,
  ...props
}: TouchableProps): ReactElement {
  const pressProgress = useSharedValue(0)
  const opacity = disabled && !props['aria-busy'] ? DISABLED_OPACITY : 1
  const pressStyle = useAnimatedStyle(() => ({
    opacity: opacity - pressProgress.get() * PRESSED_OPACITY_DECREASE,
    transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
  }))

  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPressIn={() => pressProgress.set(withSpring(1, springs.press))}
      onPressOut={() => pressProgress.set(withSpring(0, springs.press))}
      style={[style, pressStyle]}
      {...props}
    />
  )
}
