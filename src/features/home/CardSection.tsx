import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { CardListItem } from '@/components/cards'
import type { VideoCard } from '@/domain/cards/card'

import { HomeSection } from './HomeSection'

const MAX_ROW_COUNT = 3

interface CardSectionProps {
  title: string
  cards: readonly VideoCard[]
  now: Date
  onSeeAll: () => void
}

export function CardSection({
  title,
  cards,
  now,
  onSeeAll,
}: CardSectionProps): ReactElement | null {
  const navigation = useNavigation()

  if (cards.length === 0) return null
  return (
    <HomeSection title={title} onSeeAll={onSeeAll}>
      {cards.slice(0, MAX_ROW_COUNT).map((card) => (
        <CardListItem
          key={card.id}
          card={card}
          now={now}
          onPress={() => navigation.navigate('CardDetail', { cardId: card.id })}
        />
      ))}
    </HomeSection>
  )
}
