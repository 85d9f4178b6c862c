import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { coverGradients, radii, sizes, type CoverName } from '@/theme'

import { Gradient } from './Gradient'
import { Icon, type IconName } from './Icon'

interface IconTileProps {
  icon: IconName
  color?: CoverName
  /** `small` is the flat 30 pt tile of a list row; `large` is a 56 pt tile with the gradient. */
  size?: 'small' | 'large'
}

/** A white icon on a rounded square in a cover colour. */
export function IconTile({ icon, color = 'blue', size = 'small' }: IconTileProps): ReactElement {
  const gradient = coverGradients[color]

  if (size === 'large') {
    return (
      <Gradient colors={gradient} style={[styles.tile, styles.large]}>
        <Icon name={icon} size={26} color="onFill" />
      </Gradient>
    )
  }
  return (
    <View style={[styles.tile, styles.small, { backgroundColor: gradient[0] }]}>
      <Icon name={icon} size={17} color="onFill" />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderCurve: 'continuous' },
  small: { width: sizes.iconTile, height: sizes.iconTile, borderRadius: radii.tile },
  large: { width: 56, height: 56, borderRadius: 18 },
})
