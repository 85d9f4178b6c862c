import type { BrandProfile } from '@/domain/brands/brand'
import { isUnshot, type VideoCard } from '@/domain/cards/card'
import {
  formatFilmingProgress,
  isPartlyFilmed,
  type ClipCounts,
} from '@/domain/clips/filmingProgress'
import { toDayKey, type DateFormatter } from '@/domain/dates'
import { getCalendarDayUrl, getCardUrl, getPostUrl } from '@/domain/deepLinks'
import { formatCount } from '@/domain/text'

import { getCardText } from './cardText'
import {
  getPostTrigger,
  getShootTrigger,
  type PendingNotification,
  type Reminder,
} from './reminders'
import { groupShoots, needsFilming, type Shoot } from './shoots'

/** iOS keeps at most 64 pending notifications. */
export const MAX_SCHEDULED_REMINDERS = 60

interface ReminderSource {
  cards: readonly VideoCard[]
  brands: readonly BrandProfile[]
  clipCounts: ClipCounts
}

type Trigger = PendingNotification & ({ shoot: Shoot } | { post: VideoCard })

type ReminderContent = Omit<Reminder, keyof PendingNotification>

/** Returns the notifications that should be scheduled at `now`, earliest first. */
export function getExpectedReminders(
  source: ReminderSource,
  now: Date,
  formatDateTime: DateFormatter['formatDateTime'],
): Reminder[] {
  return listTriggers(source)
    .filter(({ triggerAt }) => triggerAt > now)
    .sort((a, b) => a.triggerAt.getTime() - b.triggerAt.getTime())
    .slice(0, MAX_SCHEDULED_REMINDERS)
    .map((trigger) => {
      const { notificationId, triggerAt } = trigger
      if ('post' in trigger) {
        return { notificationId, triggerAt, ...getPostContent(trigger.post, source) }
      }
      const timeLabel = formatDateTime(new Date(trigger.shoot.scheduledAt), triggerAt)
      return { notificationId, triggerAt, ...getShootContent(trigger.shoot, timeLabel, source) }
    })
}

/** Returns those whose time has passed and still matches a card. Android delays inexact alarms. */
export function getLateNotifications(
  pendingNotifications: readonly PendingNotification[],
  source: ReminderSource,
  now: Date,
): PendingNotification[] {
  const triggerTimesMs = new Map(
    listTriggers(source).map(({ notificationId, triggerAt }) => [
      notificationId,
      triggerAt.getTime(),
    ]),
  )
  return pendingNotifications.filter(
    ({ notificationId, triggerAt }) =>
      triggerAt <= now && triggerTimesMs.get(notificationId) === triggerAt.getTime(),
  )
}

function listTriggers({ cards, clipCounts }: ReminderSource): Trigger[] {
  const triggersById = new Map<string, Trigger>()

  for (const shoot of groupShoots(cards.filter((card) => needsFilming(card, clipCounts)))) {
    for (const card of shoot.cards) {
      const trigger = getShootTrigger(card, clipCounts)
      if (trigger) triggersById.set(trigger.notificationId, { ...trigger, shoot })
    }
  }
  for (const card of cards) {
    const trigger = getPostTrigger(card)
    if (trigger) triggersById.set(trigger.notificationId, { ...trigger, post: card })
  }
  return [...triggersById.values()]
}

function getShootContent(
  { cards, scheduledAt }: Shoot,
  timeLabel: string,
  { brands }: ReminderSource,
): ReminderContent {
  const { title, brandName } = getCardText(cards[0], brands)
  const body = `${timeLabel} · ${brandName}`

  if (cards.length === 1) return { title: `Shoot “${title}”`, body, url: getCardUrl(cards[0].id) }
  return {
    title: `Shoot ${formatCount(cards.length, 'video')}`,
    body,
    url: getCalendarDayUrl(toDayKey(new Date(scheduledAt))),
  }
}

function getPostContent(card: VideoCard, { brands, clipCounts }: ReminderSource): ReminderContent {
  const { title, brandName } = getCardText(card, brands)
  return {
    title: `Post “${title}”`,
    body: `${formatReadiness(card, clipCounts)} · ${brandName}`,
    url: getPostUrl(card.id),
  }
}

function formatReadiness(card: VideoCard, clipCounts: ClipCounts): string {
  if (isUnshot(card)) return 'Not shot yet'
  return isPartlyFilmed(card, clipCounts) ? formatFilmingProgress(card) : 'Ready to post'
}
