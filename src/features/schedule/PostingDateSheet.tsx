import type { ReactElement } from 'react'

import type { VideoCard } from '@/domain/cards/card'
import { getStage } from '@/domain/cards/stage'
import { suggestPostingTime } from '@/domain/planning/postingDates'
import { useAllCards } from '@/hooks/useCards'
import { useClipCounts } from '@/hooks/useClipCounts'
import { useNow } from '@/hooks/useNow'
import { useBrandStore } from '@/store/state/brandStore'
import { updateCard } from '@/store/state/cardStore'
import { runUndoable } from '@/store/state/undoStore'

import { DateTimeSheet } from './DateTimeSheet'
import { useSaveDates } from './useSaveDates'

interface PostingDateSheetProps {
  card: VideoCard
  onClose: () => void
}

/** Edits a card's posting date, or its publication date once it is published. */
export function PostingDateSheet({ card, onClose }: PostingDateSheetProps): ReactElement {
  const now = useNow()
  const allCards = useAllCards()
  const clipCounts = useClipCounts()
  const saveDates = useSaveDates()
  const postingSchedule = useBrandStore(
    (brands) => brands.get(card.brandId)?.postingSchedule ?? null,
  )

  function saveDate(field: 'postAt' | 'publishedAt', date: Date): void {
    saveDates([{ ...card, [field]: date.toISOString() }])
    onClose()
  }

  function clearPostingDate(): void {
    runUndoable('Posting date cleared', () =>
      updateCard(card.id, (currentCard) => ({ ...currentCard, postAt: null })),
    )
    onClose()
  }

  if (getStage(card) === 'published') {
    return (
      <DateTimeSheet
        isPast
        title="Published on"
        initialValue={new Date(card.publishedAt ?? now)}
        cardIds={[card.id]}
        onSave={(date) => saveDate('publishedAt', date)}
        onClose={onClose}
      />
    )
  }
  return (
    <DateTimeSheet
      title="Post on"
      initialValue={
        new Date(
          card.postAt ?? suggestPostingTime(card, { postingSchedule, allCards, clipCounts }, now),
        )
      }
      cardIds={[card.id]}
      onSave={(date) => saveDate('postAt', date)}
      onClear={card.postAt === null ? undefined : clearPostingDate}
      onClose={onClose}
    />
  )
}
