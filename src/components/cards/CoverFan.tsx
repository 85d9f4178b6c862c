import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Gradient, Icon, type IconName } from '@/components/ui'
import { coverGradients, useTheme } from '@/theme'

interface CoverFanProps {
  /** The icons of the left, middle and right cover. */
  icons?: readonly [IconName, IconName, IconName]
  /** The width of one cover; the fan is about 2.4 times as wide. */
  coverWidth?: number
}

/** Three fanned covers: the illustration of empty states. */
export function CoverFan({
  icons = ['repeat', 'play', 'eye'],
  coverWidth = 78,
}: CoverFanProps): ReactElement {
  const { shadows } = useTheme()
  const [leftIcon, middleIcon, rightIcon] = icons
  const coverStyle = {
    width: coverWidth,
    height: (coverWidth * 16) / 9,
    borderRadius: 6 + coverWidth / 8,
  }
  const iconSize = coverWidth * 0.3

  function renderSideCover(icon: IconName, direction: -1 | 1): ReactElement {
    const transform = [
      { translateX: direction * coverWidth * 0.53 },
      { translateY: coverWidth * 0.14 },
      { rotate: `${direction * 9}deg` },
      { scale: 0.9 },
    ]
    return (
      <Gradient
        colors={direction < 0 ? coverGradients.teal : coverGradients.orange}
        style={[styles.cover, styles.sideCover, coverStyle, { transform }]}
      >
        <View style={{ transform: [{ translateX: direction * coverWidth * 0.2 }] }}>
          <Icon name={icon} size={iconSize} color="onFill" />
        </View>
      </Gradient>
    )
  }

  return (
    <View aria-hidden style={[styles.fan, { paddingBottom: coverWidth * 0.12 }]}>
      {renderSideCover(leftIcon, -1)}
      {renderSideCover(rightIcon, 1)}
      <View style={[coverStyle, { boxShadow: shadows.floating }]}>
        <Gradient colors={coverGradients.rose} style={[styles.cover, coverStyle]}>
          <Icon name={middleIcon} size={iconSize} color="onFill" />
        </Gradient>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  fan: { alignSelf: 'center' },
  cover: { alignItems: 'center', justifyContent: 'center' },
  sideCover: { position: 'absolute' },
})
