import type { ReactElement } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { Icon, Text } from '@/components/ui'
import { spacing, type ColorValue } from '@/theme'

import type { Benefit } from './benefits'

interface BenefitListProps {
  benefits: Benefit[]
  color?: ColorValue
  /** Uses smaller text and spacing. */
  compact?: boolean
  style?: StyleProp<ViewStyle>
}

export function BenefitList({
  benefits,
  color = 'onFill',
  compact = false,
  style,
}: BenefitListProps): ReactElement {
  return (
    <View style={[compact ? styles.compactList : styles.list, style]}>
      {benefits.map(({ icon, title }) => (
        <View key={title} style={[styles.row, compact && styles.compactRow]}>
          <Icon name={icon} size={compact ? 16 : 20} color={color} />
          <Text variant={compact ? 'subhead' : 'body'} color={color} style={styles.title}>
            {title}
          </Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  compactList: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  compactRow: { gap: spacing.sm },
  title: { flexShrink: 1 },
})
