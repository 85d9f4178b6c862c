import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Badge, Text } from '@/components/ui'
import { spacing, type TextVariant } from '@/theme'

interface NumberedStepsProps {
  steps: readonly string[]
  variant?: TextVariant
}

/** One read-only row per step. The parent sets the gap between the rows. */
export function NumberedSteps({ steps, variant }: NumberedStepsProps): ReactElement[] {
  return steps.map((step, index) => (
    <View key={index} style={styles.row}>
      <Badge label={String(index + 1)} style={styles.number} />
      <Text variant={variant} style={styles.text}>
        {step}
      </Text>
    </View>
  ))
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  number: { justifyContent: 'center', minWidth: 22, paddingHorizontal: spacing.xs },
  text: { flex: 1 },
})
