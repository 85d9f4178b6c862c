import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon, Text } from '@/components/ui'
import { spacing } from '@/theme'

import type { Benefit } from './benefits'

interface BenefitListProps {
  benefits: Benefit[]
  /** Uses smaller text and spacing, for use below a featured benefit. */
  compact?: boolean
}

/** Rows of white text, for use on a gradient. */
export function BenefitList({ benefits, compact = false }: BenefitListProps): ReactElement {
  return (
    <View style={compact ? styles.compactList : styles.list}>
      {benefits.map(({ icon, title }) => (
        <View key={title} style={styles.row}>
          <Icon name={icon} size={compact ? 18 : 20} color="onFill" />
          <Text variant={compact ? 'subhead' : 'body'} color="onFill" style={styles.title}>
            {title}
          </Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  compactList: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flexShrink: 1 },
})
