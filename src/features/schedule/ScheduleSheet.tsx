import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button, ChipGroup, ListGroup, Sheet } from '@/components/ui'
import { isUnshot, type VideoCard } from '@/domain/cards/card'
import { clearSchedule, setStatus } from '@/domain/cards/status'
import { parseDayKey, toDayKey } from '@/domain/dates'
import { groupCardsByDay } from '@/domain/planning/agenda'
import { resolveReminderOffset } from '@/domain/planning/reminders'
import { getQuickDays, moveToDay, suggestShootTime } from '@/domain/planning/shootTime'
import { useAllCards } from '@/hooks/useCards'
import { useNow } from '@/hooks/useNow'
import { updateCard } from '@/store/state/cardStore'
import { usePreferencesStore } from '@/store/state/preferencesStore'
import { spacing } from '@/theme'

import { MonthGrid } from './MonthGrid'
import { ReminderField } from './ReminderField'
import { TimeField } from './TimeField'
import { useScheduleCard } from './useScheduleCard'

interface ScheduleSheetProps {
  card: VideoCard
  /** Saving sets the status back to scheduled, whatever it is now. */
  isReshoot?: boolean
  /** The day that is selected when the sheet opens, instead of the card's own or tomorrow. */
  initialDay?: Date
  onClose: () => void
  /** Called after a date is saved. */
  onScheduled?: (scheduledAt: Date) => void
}

/** Sets or clears a card's date and reminder. */
export function ScheduleSheet({
  card,
  isReshoot = false,
  initialDay,
  onClose,
  onScheduled,
}: ScheduleSheetProps): ReactElement {
  const now = useNow()
  const saveSchedule = useScheduleCard()
  const otherCards = useOtherCards(card.id)
  const defaultOffsetMin = usePreferencesStore((state) => state.defaultReminderOffsetMin)
  const hasDate = card.scheduledAt !== null
  const canHaveReminder = isReshoot || isUnshot(card)

  const [scheduledAt, setScheduledAt] = useState(() => {
    const suggestedTime =
      canHaveReminder || card.scheduledAt === null
        ? suggestShootTime(card, now)
        : new Date(card.scheduledAt)
    return initialDay ? moveToDay(suggestedTime, initialDay, now) : suggestedTime
  })
  const [month, setMonth] = useState(scheduledAt)
  // The preference is kept while it is unavailable, so choosing a later day restores it.
  const [preferredOffsetMin, setPreferredOffsetMin] = useState(
    hasDate ? card.reminderOffsetMin : defaultOffsetMin,
  )

  function selectDay(day: Date): void {
    setScheduledAt(moveToDay(scheduledAt, day, now))
    setMonth(day)
  }

  function saveDate(): void {
    const offsetMin = resolveReminderOffset(preferredOffsetMin, scheduledAt, now)
    saveSchedule(card, scheduledAt, canHaveReminder ? offsetMin : null)
    if (isReshoot) updateCard(card.id, (savedCard) => setStatus(savedCard, 'scheduled', now))
    onScheduled?.(scheduledAt)
    onClose()
  }

  function clearDate(): void {
    updateCard(card.id, clearSchedule)
    onClose()
  }

  return (
    <Sheet
      title="Schedule shoot"
      onClose={onClose}
      footer={
        <View style={styles.buttons}>
          {hasDate && (
            <Button
              label="Clear date"
              variant="secondary"
              onPress={clearDate}
              style={styles.button}
            />
          )}
          <Button label="Save" onPress={saveDate} style={styles.button} />
        </View>
      }
    >
      <ListGroup>
        <TimeField
          value={scheduledAt}
          otherCards={otherCards}
          now={now}
          onChange={setScheduledAt}
        />
        {canHaveReminder && (
          <ReminderField
            value={preferredOffsetMin}
            scheduledAt={scheduledAt}
            now={now}
            onChange={setPreferredOffsetMin}
          />
        )}
      </ListGroup>
      <ChipGroup
        label="Quick choices"
        layout="scroll"
        options={getQuickDays(now).map(({ label, day }) => ({ label, value: toDayKey(day) }))}
        value={toDayKey(scheduledAt)}
        onChange={(dayKey) => selectDay(parseDayKey(dayKey))}
      />
      <MonthGrid
        fixedHeight
        month={month}
        selectedDay={scheduledAt}
        now={now}
        cardsByDay={groupCardsByDay(otherCards, month)}
        onSelectDay={selectDay}
        onChangeMonth={setMonth}
      />
    </Sheet>
  )
}

/** A separate hook, so that the React Compiler memoises the result independently of the form. */
function useOtherCards(cardId: string): VideoCard[] {
  const cards = useAllCards()
  return cards.filter((card) => card.id !== cardId)
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
})
