import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { CompactCardContent, formatCardSummary, StatusBadge } from '@/components/cards'
import { Touchable } from '@/components/ui'
import { CARD_STATUS_LABELS, getCardTitle, type VideoCard } from '@/domain/cards/card'
import {
  formatFilmingProgress,
  isPartlyFilmed,
  type ClipCounts,
} from '@/domain/clips/filmingProgress'
import { needsFilming } from '@/domain/planning/shoots'
import { spacing } from '@/theme'

interface ShootCardItemProps {
  card: VideoCard
  clipCounts: ClipCounts
}

export function ShootCardItem({ card, clipCounts }: ShootCardItemProps): ReactElement {
  const navigation = useNavigation()
  const detail = isPartlyFilmed(card, clipCounts)
    ? formatFilmingProgress(card)
    : formatCardSummary({ ...card, title: '' })

  return (
    <Touchable
      aria-label={[getCardTitle(card), CARD_STATUS_LABELS[card.status], detail]
        .filter(Boolean)
        .join(', ')}
      pressedScale={0.98}
      onPress={() => navigation.navigate('CardDetail', { cardId: card.id })}
      style={styles.row}
    >
      <CompactCardContent card={card} detail={detail} />
      {!needsFilming(card, clipCounts) && <StatusBadge status={card.status} />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
})
