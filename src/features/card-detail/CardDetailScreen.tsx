import { useEffect, useState, type ReactElement } from 'react'

import { Screen, ScreenScrollView, StackHeader } from '@/components/layout'
import { EmptyState } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import { removeBlankSteps } from '@/domain/cards/steps'
import type { RootScreenProps } from '@/navigation/routes'
import { discardCardIfEmpty, getCards, updateCard, useCardStore } from '@/store/state/cardStore'

import { CardContext } from './CardContext'
import { CardEditor } from './CardEditor'

export function CardDetailScreen({
  navigation,
  route,
}: RootScreenProps<'CardDetail'>): ReactElement {
  const { cardId, isNew = false } = route.params
  const [initialCard] = useState(() => getCards().get(cardId))
  // A card that is deleted or discarded on leaving stays visible during the closing transition.
  const [closingCard, setClosingCard] = useState<VideoCard>()
  const snapshot = useCardStore((cards) =>
    cards.has(cardId) ? (initialCard ?? cards.get(cardId)) : closingCard,
  )

  useEffect(() => {
    return navigation.addListener('beforeRemove', () => {
      setClosingCard(getCards().get(cardId))
      updateCard(cardId, removeBlankSteps)
      discardCardIfEmpty(cardId)
    })
  }, [navigation, cardId])

  function openLibrary(): void {
    navigation.navigate('Tabs', { screen: 'Library' }, { pop: true })
  }

  if (snapshot) {
    return (
      <CardContext value={snapshot}>
        <CardEditor isNew={isNew} />
      </CardContext>
    )
  }
  return (
    <Screen>
      <StackHeader />
      <ScreenScrollView>
        <EmptyState
          icon="trash-2"
          iconColor="rose"
          title="This card was deleted"
          message="It’s no longer in your Library."
          primaryAction={{ label: 'Open Library', onPress: openLibrary }}
        />
      </ScreenScrollView>
    </Screen>
  )
}
