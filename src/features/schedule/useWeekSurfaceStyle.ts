import { StyleSheet, type ViewStyle } from 'react-native'

import { spacing, useIsNarrowWindow } from '@/theme'

/** Extends a `Surface` to the edges of a narrow window, so that seven days are 44 pt wide each. */
export function useWeekSurfaceStyle(): ViewStyle | undefined {
  return useIsNarrowWindow() ? styles.fullWidth : undefined
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -spacing.gutter, borderRadius: 0 },
})
