import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { spacing } from '@/theme'

export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  chips: { gap: 6, paddingHorizontal: spacing.gutter },
})
