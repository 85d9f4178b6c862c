import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { radii, type HexColor } from '@/theme'

/** Goes before a brand's name. `color` comes from `useBrandColors`. */
export function BrandDot({ color }: { color: HexColor | undefined }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: color }]} />
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: radii.capsule },
})
