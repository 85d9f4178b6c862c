import { useState, type ReactElement } from 'react'
import { useShallow } from 'zustand/react/shallow'

import { getStage } from '@/domain/cards/stage'
import { DateItem, PostingDateSheet, useDateNotes } from '@/features/schedule'
import { useNow } from '@/hooks/useNow'
import { formatDateTime } from '@/services/locale'

import { useCardField, useCardSelector, useSheetCard } from './CardContext'

/** The "Post on" row with its sheet. It shows the publication date of a published card. */
export function PostingDateItem(): ReactElement {
  const now = useNow()
  const isPublished = useCardSelector(getStage) === 'published'
  const timestamp = useCardField(isPublished ? 'publishedAt' : 'postAt')
  const { getPostNote } = useDateNotes(now)
  const note = useCardSelector(useShallow(getPostNote))
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const card = useSheetCard(isSheetOpen)

  return (
    <>
      <DateItem
        title={isPublished ? 'Published on' : 'Post on'}
        value={timestamp === null ? 'Add a date' : formatDateTime(new Date(timestamp), now)}
        note={note}
        onPress={() => setIsSheetOpen(true)}
      />
      {card && <PostingDateSheet card={card} onClose={() => setIsSheetOpen(false)} />}
    </>
  )
}
