import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Badge, Button, Text } from '@/components/ui'
import { getCardTitle, isUnshot, type VideoCard } from '@/domain/cards/card'
import type { ShootBatch } from '@/features/shoot'
import { spacing } from '@/theme'

interface BatchBarProps {
  batch: ShootBatch
  card: VideoCard
}

/** The position in a Shoot all run, with Skip until the card is shot and Next video afterwards. */
export function BatchBar({ batch, card }: BatchBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <Badge label={batch.positionLabel} />
      <Text variant="subheadMedium" numberOfLines={1} style={styles.title}>
        {getCardTitle(card)}
      </Text>
      <Button
        label={isUnshot(card) ? 'Skip' : batch.nextLabel}
        variant="plain"
        size="small"
        onPress={batch.openNext}
      />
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
  title: { flex: 1 },
})
