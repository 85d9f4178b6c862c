import { useNavigation } from '@react-navigation/native'
import { useEffect, useState } from 'react'

import { triggerHaptic } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import { findCards } from '@/domain/cards/findCards'

interface Selection {
  /** `null` while the user is not selecting. */
  selectedIds: ReadonlySet<string> | null
  /** In the order of selection, without the cards that the filters hide. */
  selectedCards: VideoCard[]
  /** Starts or replaces the selection. */
  selectCards: (cards: readonly VideoCard[]) => void
  toggleCard: (cardId: string) => void
  endSelection: () => void
}

export function useSelection(visibleCards: readonly VideoCard[]): Selection {
  const navigation = useNavigation()
  const [selectedIds, setSelectedIds] = useState<Selection['selectedIds']>(null)

  // A notification or the widget can open another screen during a selection.
  useEffect(() => navigation.addListener('blur', () => setSelectedIds(null)), [navigation])

  function toggleCard(cardId: string): void {
    triggerHaptic('selection')
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds)
      if (!nextIds.delete(cardId)) nextIds.add(cardId)
      return nextIds
    })
  }

  return {
    selectedIds,
    selectedCards: selectedIds === null ? [] : findCards(selectedIds, visibleCards),
    selectCards: (cards) => setSelectedIds(new Set(cards.map((card) => card.id))),
    toggleCard,
    endSelection: () => setSelectedIds(null),
  }
}
