import type { ReactElement } from 'react'
import type { ViewProps } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

interface FadingViewProps extends ViewProps {
  isHidden: boolean
}

/** Fades out while `isHidden`, and then lets touches through to the script beneath it. */
export function FadingView({ isHidden, style, ...props }: FadingViewProps): ReactElement {
  const opacityStyle = useAnimatedStyle(() => ({ opacity: withTiming(isHidden ? 0 : 1) }))

  return (
    <Animated.View
      style={[style, { pointerEvents: isHidden ? 'none' : 'auto' }, opacityStyle]}
      {...props}
    />
  )
}
