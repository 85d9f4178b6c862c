import { CommonActions, StackActions, useNavigation } from '@react-navigation/native'
import { useState } from 'react'

import type { VideoCard } from '@/domain/cards/card'
import type { RootScreenProps } from '@/navigation/routes'
import { useCardStore } from '@/store/state/cardStore'

/** The current card's position in a Shoot all run. */
export interface ShootBatch {
  startedAt: string
  /** "Video 2 of 5" */
  positionLabel: string
  /** "Next video", or "Finish" on the last card. */
  nextLabel: string
  nextCard: VideoCard | undefined
  /** Opens the next card, or the summary after the last one. */
  openNext: () => void
  /** Undefined on the first card. */
  openPrevious: (() => void) | undefined
}

/** Returns `null` outside a Shoot all run. Cards deleted since the run began are left out. */
export function useShootBatch({
  name: screenName,
  params: { cardId, batchCardIds, batchStartedAt },
}: RootScreenProps<'Teleprompter' | 'Camera'>['route']): ShootBatch | null {
  const navigation = useNavigation()
  const cards = useCardStore()
  const [mountedAt] = useState(() => new Date().toISOString())
  if (batchCardIds === undefined) return null

  const startedAt = batchStartedAt ?? mountedAt
  const index = batchCardIds.indexOf(cardId)
  const earlierCards = batchCardIds.slice(0, index).flatMap((id) => cards.get(id) ?? [])
  const laterCards = batchCardIds.slice(index + 1).flatMap((id) => cards.get(id) ?? [])
  const previousCard = earlierCards.at(-1)
  const [nextCard] = laterCards
  const nextAction = nextCard
    ? CommonActions.setParams({ cardId: nextCard.id })
    : StackActions.replace('ShootSummary', { batchCardIds, batchStartedAt: startedAt, screenName })

  return {
    startedAt,
    positionLabel: `Video ${earlierCards.length + 1} of ${earlierCards.length + 1 + laterCards.length}`,
    nextLabel: nextCard ? 'Next video' : 'Finish',
    nextCard,
    openNext: () => navigation.dispatch(nextAction),
    openPrevious:
      previousCard &&
      (() => navigation.dispatch(CommonActions.setParams({ cardId: previousCard.id }))),
  }
}
