import { useState, type ReactElement } from 'react'

import { Sheet } from '@/components/ui'
import { clearSchedule, setStatus } from '@/domain/cards/status'
import { postponePosts } from '@/domain/planning/postponePosts'
import { getCommonOffset } from '@/domain/planning/reminders'
import { needsFilming, scheduleShoot } from '@/domain/planning/shoots'
import { suggestShootTime } from '@/domain/planning/shootTime'
import { useBrands } from '@/hooks/useBrands'
import { useClipCounts } from '@/hooks/useClipCounts'
import { useNow } from '@/hooks/useNow'
import { formatDateTime } from '@/services/locale'
import { updateCards, useCardStore } from '@/store/state/cardStore'
import { usePreferencesStore } from '@/store/state/preferencesStore'
import { indexById } from '@/store/state/records'
import { runUndoable } from '@/store/state/undoStore'

import { DateSheetFooter } from './DateSheetFooter'
import { DateTimeFields } from './DateTimeFields'
import { PostponePostsItem } from './PostponePostsItem'
import { ReminderField } from './ReminderField'
import { useOtherCards } from './useOtherCards'
import { useSaveDates } from './useSaveDates'

export interface ScheduleRequest {
  /** The cards join the shoot in this order. */
  cardIds: readonly string[]
  title?: string
  /** The time that the sheet opens with, instead of the first card's or tomorrow. */
  initialTime?: Date
}

interface ScheduleSheetProps extends ScheduleRequest {
  /** Saving sets the status back to scheduled, whatever it is now. */
  isReshoot?: boolean
  onClose: () => void
  /** Called after a date is saved. */
  onScheduled?: (scheduledAt: Date) => void
}

/** Sets or clears the shoot date and the reminder of one or more cards. */
export function ScheduleSheet({
  cardIds,
  title = 'Schedule shoot',
  initialTime,
  isReshoot = false,
  onClose,
  onScheduled,
}: ScheduleSheetProps): ReactElement {
  const now = useNow()
  const saveDates = useSaveDates()
  const cardsById = useCardStore()
  const otherCards = useOtherCards(cardIds)
  const brands = useBrands()
  const clipCounts = useClipCounts()
  const defaultOffsetMin = usePreferencesStore((state) => state.defaultReminderOffsetMin)

  const cards = cardIds.flatMap((cardId) => cardsById.get(cardId) ?? [])
  const hasDates = cards.every((card) => card.scheduledAt !== null)
  const isFilmed = !isReshoot && !cards.some((card) => needsFilming(card, clipCounts))

  const [scheduledAt, setScheduledAt] = useState(() => {
    const savedTime = cards[0]?.scheduledAt ?? null
    if (isFilmed && savedTime !== null) return new Date(savedTime)
    return initialTime ?? suggestShootTime(savedTime, now)
  })
  // Undefined while the cards have different reminders and the user has chosen none for all.
  const [reminderOffsetMin, setReminderOffsetMin] = useState(() =>
    getCommonOffset(cards, defaultOffsetMin),
  )
  const [shouldPostpone, setShouldPostpone] = useState(true)
  const postponedPosts = isFilmed
    ? []
    : postponePosts(cards, scheduledAt, { brands, allCards: otherCards })

  function saveDate(): void {
    const postsById = indexById(shouldPostpone ? postponedPosts : [])
    const scheduledCards = scheduleShoot(
      cards.map((card) => postsById.get(card.id) ?? card),
      { scheduledAt, reminderOffsetMin },
      otherCards,
      now,
    ).map((card) => (isReshoot ? setStatus(card, 'scheduled', now) : card))

    runUndoable(`Shoot set: ${formatDateTime(scheduledAt, now)}`, () => saveDates(scheduledCards))
    onScheduled?.(scheduledAt)
    onClose()
  }

  function clearDate(): void {
    runUndoable('Shoot date cleared', () => updateCards(cardIds, clearSchedule))
    onClose()
  }

  const footer = (
    <>
      <PostponePostsItem
        posts={postponedPosts}
        checked={shouldPostpone}
        now={now}
        onChange={setShouldPostpone}
      />
      <DateSheetFooter onSave={saveDate} onClear={hasDates ? clearDate : undefined} />
    </>
  )

  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <DateTimeFields
        value={scheduledAt}
        otherCards={otherCards}
        now={now}
        onChange={setScheduledAt}
      >
        {!isFilmed && (
          <ReminderField
            value={reminderOffsetMin}
            scheduledAt={scheduledAt}
            now={now}
            onChange={setReminderOffsetMin}
          />
        )}
      </DateTimeFields>
    </Sheet>
  )
}
