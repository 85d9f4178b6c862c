import { useScrollToTop } from '@react-navigation/native'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef, type ReactElement } from 'react'

import { ConfirmSheet, useFloatingBarInset } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import type { CardFilters } from '@/domain/cards/filters'
import { useClipCounts } from '@/hooks/useClipCounts'
import { useDeleteCard } from '@/hooks/useDeleteCard'
import { useNow } from '@/hooks/useNow'
import { useBrandStore } from '@/store/state/brandStore'

import { SwipeableCard } from './SwipeableCard'

interface CardListProps {
  cards: readonly VideoCard[]
  /** The filters that selected `cards`. A change scrolls to the top. */
  filters: CardFilters
}

export function CardList({ cards, filters }: CardListProps): ReactElement {
  const listRef = useRef<FlashListRef<VideoCard>>(null)
  const now = useNow()
  const brands = useBrandStore()
  const clipCounts = useClipCounts()
  const paddingBottom = useFloatingBarInset()
  const { requestDeletion, confirmation } = useDeleteCard()
  const hasMixedBrands = brands.size > 1 && filters.brandId === null

  useScrollToTop(listRef)
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [filters])

  return (
    <>
      <FlashList
        ref={listRef}
        data={cards}
        keyExtractor={(card) => card.id}
        renderItem={({ item: card }) => (
          <SwipeableCard
            card={card}
            now={now}
            clipCount={clipCounts.get(card.id)}
            brandName={hasMixedBrands ? brands.get(card.brandId)?.name : undefined}
            onDelete={requestDeletion}
          />
        )}
        // By default a card that is added or restored at the top would stay above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom }}
      />
      {confirmation && <ConfirmSheet {...confirmation} />}
    </>
  )
}
