import { minutesInDay, minutesInHour } from 'date-fns/constants'
import { subDays } from 'date-fns/subDays'
import { subMinutes } from 'date-fns/subMinutes'

import type { VideoCard } from '@/domain/cards/card'
import type { ClipCounts } from '@/domain/clips/filmingProgress'
import { formatCount } from '@/domain/text'

import { isPendingPost } from './postingDates'
import { getShootId, hasShootDate, needsFilming } from './shoots'

/** Minutes before the shoot. `null` means no reminder. */
export type ReminderOffset = VideoCard['reminderOffsetMin']

export const REMINDER_OFFSETS_MIN = [null, 0, minutesInHour, minutesInDay] as const

/** A notification that the system has scheduled and not yet delivered. */
export interface PendingNotification {
  notificationId: string
  triggerAt: Date
}

export interface Reminder extends PendingNotification {
  title: string
  body: string
  /** The deep link that a tap opens. */
  url: string
}

export function formatReminderOffset(offsetMin: ReminderOffset): string {
  if (offsetMin === null) return 'None'
  if (offsetMin === 0) return 'At time'
  if (offsetMin % minutesInDay === 0) {
    return `${formatCount(offsetMin / minutesInDay, 'day')} before`
  }
  if (offsetMin % minutesInHour === 0) return `${offsetMin / minutesInHour} h before`
  return `${offsetMin} min before`
}

/** Returns the one offset of the dated `cards`, `undefined` for several, or else the default. */
export function getCommonOffset(
  cards: readonly VideoCard[],
  defaultOffsetMin: ReminderOffset,
): ReminderOffset | undefined {
  const [offsetMin = defaultOffsetMin, ...otherOffsetsMin] = new Set(
    cards.filter((card) => card.scheduledAt !== null).map((card) => card.reminderOffsetMin),
  )
  return otherOffsetsMin.length === 0 ? offsetMin : undefined
}

/** Whole days are calendar days, so "1 day before" keeps the time of day across a clock change. */
function getTriggerTime(scheduledAt: Date | string, offsetMin: number): Date {
  const dayCount = Math.floor(offsetMin / minutesInDay)
  return subMinutes(subDays(scheduledAt, dayCount), offsetMin % minutesInDay)
}

export function isOffsetAvailable(
  offsetMin: ReminderOffset,
  scheduledAt: Date,
  now: Date,
): boolean {
  return offsetMin === null || getTriggerTime(scheduledAt, offsetMin) > now
}

/** Returns `offsetMin`, or the longest available offset when that reminder would be in the past. */
export function resolveReminderOffset(
  offsetMin: ReminderOffset,
  scheduledAt: Date,
  now: Date,
): ReminderOffset {
  if (isOffsetAvailable(offsetMin, scheduledAt, now)) return offsetMin
  return (
    REMINDER_OFFSETS_MIN.findLast((offset) => isOffsetAvailable(offset, scheduledAt, now)) ?? null
  )
}

/**
 * Returns the card's chosen offset, shortened if it had passed when the date was saved. Resolving
 * it against the current time would follow each delivered reminder with a shorter one.
 */
export function getEffectiveOffset({
  scheduledAt,
  reminderOffsetMin,
  reminderSetAt,
}: VideoCard): ReminderOffset {
  if (scheduledAt === null || reminderSetAt === null) return reminderOffsetMin
  return resolveReminderOffset(reminderOffsetMin, new Date(scheduledAt), new Date(reminderSetAt))
}

/** The cards of a shoot that have the same reminder time share one notification. */
export function getShootTrigger(
  card: VideoCard,
  clipCounts: ClipCounts,
): PendingNotification | null {
  if (!hasShootDate(card) || !needsFilming(card, clipCounts)) return null
  const offsetMin = getEffectiveOffset(card)
  if (offsetMin === null) return null

  return {
    notificationId: `shoot-${getShootId(card)}-${offsetMin}`,
    triggerAt: getTriggerTime(card.scheduledAt, offsetMin),
  }
}

export function getPostTrigger(card: VideoCard): PendingNotification | null {
  if (!isPendingPost(card)) return null
  return { notificationId: `post-${card.id}`, triggerAt: new Date(card.postAt) }
}

export function hasFutureReminder(card: VideoCard, clipCounts: ClipCounts, now: Date): boolean {
  return [getShootTrigger(card, clipCounts), getPostTrigger(card)].some(
    (trigger) => trigger !== null && trigger.triggerAt > now,
  )
}
