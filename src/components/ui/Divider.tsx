import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing, useTheme } from '@/theme'

/** The line between two rows, inset by 16 pt on both sides. */
export function Divider(): ReactElement {
  const { colors } = useTheme()

  return <View style={[styles.divider, { backgroundColor: colors.divider }]} />
}

const styles = StyleSheet.create({
  divider: { height: 1, marginHorizontal: spacing.lg },
})
