import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement } from 'react'
import { Image, StyleSheet } from 'react-native'

import { setOpacity, shootingColors } from '@/theme'

const SCRIM = {
  colors: [setOpacity(shootingColors.background, 0), setOpacity(shootingColors.background, 0.8)],
  locations: [0.55, 1],
} as const

/** A video's frame that fills its parent, darkened at the bottom for a white label. */
export function FrameImage({ uri }: { uri: string }): ReactElement {
  return (
    <>
      <Image testID="frame-image" source={{ uri }} style={StyleSheet.absoluteFill} />
      <LinearGradient {...SCRIM} style={StyleSheet.absoluteFill} />
    </>
  )
}
