import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Badge, Button, Text } from '@/components/ui'
import { getCardTitle, isUnshot, type VideoCard } from '@/domain/cards/card'
import { spacing } from '@/theme'

import type { ShootBatch } from './useShootBatch'

interface BatchBarProps {
  batch: ShootBatch
  card: VideoCard
  disabled?: boolean
}

/** The position in a Shoot all run, with Skip until the card is shot and Next video afterwards. */
export function BatchBar({ batch, card, disabled }: BatchBarProps): ReactElement {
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
        disabled={disabled}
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
    paddingHorizontal: spacing.xl,
  },
  title: { flex: 1 },
})
