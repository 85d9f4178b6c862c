import type { ReactElement } from 'react'
import { ActivityIndicator } from 'react-native'

import { resolveColor, useTheme, type ColorValue } from '@/theme'

interface SpinnerProps {
  /** The accessibility label. */
  label?: string
  size?: 'small' | 'large'
  color?: ColorValue
}

/** The platform's activity indicator. */
export function Spinner({
  label = 'Loading',
  size = 'small',
  color = 'accent',
}: SpinnerProps): ReactElement {
  const { colors } = useTheme()

  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={label}
      size={size}
      color={resolveColor(colors, color)}
    />
  )
}
