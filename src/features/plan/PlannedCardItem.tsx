import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { CompactCardContent, formatInlineDay } from '@/components/cards'
import { Divider, ReorderHandle } from '@/components/ui'
import { getCardTitle, type VideoCard } from '@/domain/cards/card'
import type { ClipCounts } from '@/domain/clips/filmingProgress'
import { isPendingPost, isPostBeforeShoot } from '@/domain/planning/postingDates'
import { useClipCounts } from '@/hooks/useClipCounts'
import { radii, spacing, useTheme } from '@/theme'

interface PlannedCardItemProps {
  card: VideoCard
  index: number
  now: Date
  /** Omitted when the plan has one card. */
  onMove?: (cardId: string, toIndex: number) => void
}

export function PlannedCardItem({ card, index, now, onMove }: PlannedCardItemProps): ReactElement {
  const { colors } = useTheme()
  const clipCounts = useClipCounts()

  return (
    <View style={[styles.item, { backgroundColor: colors.surface }]}>
      {index > 0 && <Divider />}
      <View style={styles.row}>
        <CompactCardContent card={card} detail={formatPlannedDate(card, clipCounts, now)} />
        {onMove && (
          <ReorderHandle
            label={`Reorder ${getCardTitle(card)}`}
            onMove={(offset) => onMove(card.id, index + offset)}
          />
        )}
      </View>
    </View>
  )
}

function formatPlannedDate(card: VideoCard, clipCounts: ClipCounts, now: Date): string {
  if (isPendingPost(card)) {
    const label = `Post ${formatInlineDay(new Date(card.postAt), now)}`
    return isPostBeforeShoot(card, clipCounts) ? `${label}, before its shoot` : label
  }
  return card.scheduledAt === null
    ? 'No date'
    : `Shoot ${formatInlineDay(new Date(card.scheduledAt), now)}`
}

const styles = StyleSheet.create({
  item: { borderRadius: radii.card },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg },
})
