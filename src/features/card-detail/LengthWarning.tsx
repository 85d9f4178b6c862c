import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { CharacterCounter } from '@/components/ui'
import { spacing } from '@/theme'

export function LengthWarning({ count, limit }: { count: number; limit: number }): ReactElement {
  return (
    <View style={styles.warning}>
      <CharacterCounter count={count} limit={limit} />
    </View>
  )
}

const styles = StyleSheet.create({
  warning: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
})
