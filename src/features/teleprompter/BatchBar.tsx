import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/ui'
import { getCardTitle, type VideoCard } from '@/domain/cards/card'
import { BatchButtons, type ShootBatch } from '@/features/shoot'
import { spacing } from '@/theme'

interface BatchBarProps {
  batch: ShootBatch
  card: VideoCard
}

/** The card's title and position in a Shoot all run. */
export function BatchBar({ batch, card }: BatchBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.titles}>
        <Text variant="subheadMedium" numberOfLines={1}>
          {getCardTitle(card)}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {batch.positionLabel}
        </Text>
      </View>
      <BatchButtons batch={batch} card={card} />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  titles: { flex: 1, paddingVertical: 6, paddingLeft: spacing.xs },
})
