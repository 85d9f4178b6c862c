import { minutesInDay, minutesInHour } from 'date-fns/constants'
import { subDays } from 'date-fns/subDays'
import { subMinutes } from 'date-fns/subMinutes'

import type { BrandProfile } from '@/domain/brands/brand'
import { isUnshot, type VideoCard } from '@/domain/cards/card'
import type { DateFormatter } from '@/domain/dates'
import { getCardUrl } from '@/domain/deepLinks'
import { formatCount } from '@/domain/text'

import { getUpcomingCards } from './agenda'
import { getCardText } from './cardText'

/** Minutes before the shoot. `null` means no reminder. */
export type ReminderOffset = VideoCard['reminderOffsetMin']

export const REMINDER_OFFSETS_MIN = [null, 0, minutesInHour, minutesInDay] as const

/** iOS keeps at most 64 pending notifications. */
export const MAX_SCHEDULED_REMINDERS = 60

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

export function getNotificationId(cardId: string): string {
  return `reminder-${cardId}`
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

/** Returns when the card's reminder triggers, or `null` when the card needs none. */
function getCardTriggerTime(card: VideoCard): Date | null {
  if (!isUnshot(card) || card.scheduledAt === null || card.reminderOffsetMin === null) return null
  return getTriggerTime(card.scheduledAt, card.reminderOffsetMin)
}

export function hasFutureReminder(card: VideoCard, now: Date): boolean {
  const triggerAt = getCardTriggerTime(card)
  return triggerAt !== null && triggerAt > now
}

/** Whether `triggerAt` has passed and still matches its card. Android delays inexact alarms. */
export function isDeliveryLate(
  { notificationId, triggerAt }: PendingNotification,
  cards: readonly VideoCard[],
  now: Date,
): boolean {
  if (triggerAt > now) return false
  const card = cards.find(({ id }) => getNotificationId(id) === notificationId)
  return card !== undefined && getCardTriggerTime(card)?.getTime() === triggerAt.getTime()
}

/** Returns the notifications that should be scheduled at `now`, earliest first. */
export function getExpectedReminders(
  { cards, brands }: { cards: readonly VideoCard[]; brands: readonly BrandProfile[] },
  now: Date,
  formatDateTime: DateFormatter['formatDateTime'],
): Reminder[] {
  return getUpcomingCards(cards, now)
    .flatMap((card) => {
      const triggerAt = getCardTriggerTime(card)
      return triggerAt !== null && triggerAt > now ? [{ card, triggerAt }] : []
    })
    .sort((a, b) => a.triggerAt.getTime() - b.triggerAt.getTime())
    .slice(0, MAX_SCHEDULED_REMINDERS)
    .map(({ card, triggerAt }) => {
      const { title, brandName } = getCardText(card, brands)
      const shootTime = formatDateTime(new Date(card.scheduledAt), triggerAt)
      return {
        notificationId: getNotificationId(card.id),
        title: `Shoot “${title}”`,
        body: `${shootTime} · ${brandName}`,
        triggerAt,
        url: getCardUrl(card.id),
      }
    })
}
