import { useState, type ReactElement, type ReactNode } from 'react'

import { ChipGroup, ListGroup } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import { parseDayKey, toDayKey } from '@/domain/dates'
import { getQuickDays, getRecentDays, moveToDay, moveToPastDay } from '@/domain/planning/shootTime'

import { MonthGrid } from './MonthGrid'
import { TimeField } from './TimeField'

export interface DateTimeFieldsProps {
  value: Date
  /** Whether `value` records a past event, and not a plan. */
  isPast?: boolean
  /** Their shoots and posts are marked in the grid. */
  otherCards: readonly VideoCard[]
  now: Date
  onChange: (value: Date) => void
  /** Further rows below the time. */
  children?: ReactNode
}

/** A time row, quick choices and a month grid. */
export function DateTimeFields({
  value,
  isPast = false,
  otherCards,
  now,
  onChange,
  children,
}: DateTimeFieldsProps): ReactElement {
  const [month, setMonth] = useState(value)
  // Selecting today can replace the time of `value`. Another day restores this one.
  const [chosenTime, setChosenTime] = useState(value)
  const quickDays = isPast ? getRecentDays(now) : getQuickDays(now)

  function selectTime(time: Date): void {
    setChosenTime(time)
    onChange(time)
  }

  function selectDay(day: Date): void {
    setMonth(day)
    onChange(isPast ? moveToPastDay(chosenTime, day, now) : moveToDay(chosenTime, day, now))
  }

  return (
    <>
      <ListGroup>
        <TimeField value={value} otherCards={otherCards} now={now} onChange={selectTime} />
        {children}
      </ListGroup>
      <ChipGroup
        label="Quick choices"
        layout="scroll"
        options={quickDays.map(({ label, day }) => ({ label, value: toDayKey(day) }))}
        value={toDayKey(value)}
        onChange={(dayKey) => selectDay(parseDayKey(dayKey))}
      />
      <MonthGrid
        fixedHeight
        month={month}
        selectedDay={value}
        now={now}
        cards={otherCards}
        onSelectDay={selectDay}
        onChangeMonth={setMonth}
      />
    </>
  )
}
