import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { CardHeader, formatCardSummary } from '@/components/cards'
import { Badge, type IconName } from '@/components/ui'
import { getCardTitle, type VideoCard } from '@/domain/cards/card'

import { CoverActions, type CoverActionsProps } from './CoverActions'

interface CardCoverProps extends CoverActionsProps {
  card: VideoCard
  badgeIcon: IconName
  badgeLabel: string
}

/** A card's cover with two actions. A tap elsewhere opens the card. */
export function CardCover({
  card,
  badgeIcon,
  badgeLabel,
  ...actions
}: CardCoverProps): ReactElement {
  const navigation = useNavigation()
  const title = getCardTitle(card)
  const hook = card.hook.trim()

  return (
    <CardHeader
      cardId={card.id}
      badge={<Badge tone="translucent" icon={badgeIcon} label={badgeLabel} />}
      hook={hook || title}
      hookLineCount={3}
      summary={formatCardSummary(hook ? card : { ...card, title: '' })}
      pressLabel={`${badgeLabel}, ${title}`}
      onPress={() => navigation.navigate('CardDetail', { cardId: card.id })}
    >
      <CoverActions {...actions} />
    </CardHeader>
  )
}
