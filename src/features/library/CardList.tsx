import { useScrollToTop } from '@react-navigation/native'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef, type ReactElement } from 'react'

import { ConfirmSheet, useFloatingBarInset, useToastInset } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import type { CardFilters } from '@/domain/cards/filters'
import { useBrandColors } from '@/hooks/useBrands'
import { useDeleteCards } from '@/hooks/useDeleteCards'
import { useNow } from '@/hooks/useNow'
import { useBrandStore } from '@/store/state/brandStore'

import { SwipeableCard } from './SwipeableCard'

interface CardListProps {
  cards: readonly VideoCard[]
  /** The filters that selected `cards`. A change scrolls to the top. */
  filters: CardFilters
  /** `null` while the user is not selecting. */
  selectedIds: ReadonlySet<string> | null
  onToggleCard: (cardId: string) => void
}

export function CardList({
  cards,
  filters,
  selectedIds,
  onToggleCard,
}: CardListProps): ReactElement {
  const listRef = useRef<FlashListRef<VideoCard>>(null)
  const now = useNow()
  const brands = useBrandStore()
  const brandColors = useBrandColors()
  const floatingBarInset = useFloatingBarInset()
  const toastInset = useToastInset()
  const { requestDeletion, confirmation } = useDeleteCards()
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
            brandName={hasMixedBrands ? brands.get(card.brandId)?.name : undefined}
            brandColor={brandColors.get(card.brandId)}
            selected={selectedIds?.has(card.id)}
            onToggleSelection={onToggleCard}
            onDelete={requestDeletion}
          />
        )}
        // By default a card that is added or restored at the top would stay above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: floatingBarInset + toastInset }}
      />
      {confirmation && <ConfirmSheet {...confirmation} />}
    </>
  )
}
