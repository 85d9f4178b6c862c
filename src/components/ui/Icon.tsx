import Feather from '@expo/vector-icons/Feather'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { resolveColor, sizes, useTheme, type ColorValue } from '@/theme'

// The Feather font has no filled glyphs. These paths use its 24 × 24 grid.
const FILLED_ICON_PATHS = {
  'star-filled': 'M12 2.6l2.9 5.9 6.5 1-4.7 4.5 1.1 6.5-5.8-3-5.8 3 1.1-6.5-4.7-4.5 6.5-1z',
  'play-filled': 'M7 4.5l12.5 7.5L7 19.5z',
  'pause-filled': 'M6.5 5h2.5v14H6.5zM15 5h2.5v14H15z',
} as const

type FilledIconName = keyof typeof FILLED_ICON_PATHS

export type IconName = keyof typeof Feather.glyphMap | FilledIconName

interface IconProps {
  name: IconName
  size?: number
  /** A token name such as `'textSecondary'`, or a hex colour. */
  color?: ColorValue
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, size = sizes.icon, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme()
  const fill = resolveColor(colors, color)

  if (!isFilledIconName(name)) {
    return <Feather aria-hidden name={name} size={size} color={fill} />
  }
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={FILLED_ICON_PATHS[name]}
          fill={fill}
          stroke={fill}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  )
}

function isFilledIconName(name: IconName): name is FilledIconName {
  return name in FILLED_ICON_PATHS
}
