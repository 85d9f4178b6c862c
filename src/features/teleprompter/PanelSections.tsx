import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '@/theme'

interface PanelSectionsProps {
  isWide: boolean
  buttons: ReactNode
  children: ReactNode
}

/** Lays out `buttons` below `children`, or beside them on a wide screen. */
export function PanelSections({ isWide, buttons, children }: PanelSectionsProps): ReactElement {
  return (
    <View style={isWide ? styles.row : styles.column}>
      <View style={isWide && styles.wideContent}>{children}</View>
      <View style={isWide && styles.wideButtons}>{buttons}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  column: { paddingTop: 10, paddingHorizontal: 14, paddingBottom: spacing.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  wideContent: { flex: 1 },
  wideButtons: { flex: 1, minWidth: 258 },
})
