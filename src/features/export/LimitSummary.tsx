import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Banner, Icon, Text } from '@/components/ui'
import { formatUsages, getLimitWarning, type LimitUsage } from '@/domain/export/caption'
import { spacing } from '@/theme'

interface LimitSummaryProps {
  usages: LimitUsage[]
  platformName: string
}

export function LimitSummary({ usages, platformName }: LimitSummaryProps): ReactElement {
  const warning = getLimitWarning(usages, platformName)

  return (
    <View style={styles.summary}>
      <View style={styles.counts}>
        {warning === null && <Icon name="check-circle" size={14} color="success" />}
        <Text
          variant="footnote"
          color={warning === null ? 'success' : 'warning'}
          style={styles.countText}
        >
          {formatUsages(usages)}
        </Text>
      </View>
      {warning !== null && <Banner tone="warning" message={warning} />}
    </View>
  )
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  counts: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  countText: { flex: 1 },
})
