import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Surface, Text } from '@/components/ui'
import type { Totals } from '@/domain/stats/cardStats'
import { formatNumber } from '@/domain/text'
import { MAX_COMPACT_FONT_SCALE, spacing } from '@/theme'

export function TotalsRow({ totals }: { totals: Totals }): ReactElement {
  return (
    <View style={styles.row}>
      <TotalTile label="Published" count={totals.publishedCount} />
      <TotalTile label="Shot" count={totals.shotCount} />
      <TotalTile label="Cards" count={totals.cardCount} />
    </View>
  )
}

function TotalTile({ label, count }: { label: string; count: number }): ReactElement {
  const value = formatNumber(count)

  return (
    <Surface
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      padding={14}
      style={styles.tile}
    >
      <Text variant={count < 1000 ? 'title' : 'heading'} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text
        variant="footnote"
        color="textSecondary"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Surface>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, justifyContent: 'flex-end' },
})
