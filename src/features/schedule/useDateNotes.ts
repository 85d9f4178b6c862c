import { useShallow } from 'zustand/react/shallow'

import type { VideoCard } from '@/domain/cards/card'
import { isOverdue } from '@/domain/planning/agenda'
import { isPendingPost, isPostBeforeShoot, isPostLate } from '@/domain/planning/postingDates'
import {
  formatReminderOffset,
  getEffectiveOffset,
  getPostTrigger,
  getShootTrigger,
  type PendingNotification,
} from '@/domain/planning/reminders'
import { useClipCounts } from '@/hooks/useClipCounts'
import { usePermissionStore } from '@/store/state/permissionStore'
import { useReminderStore } from '@/store/state/reminderStore'

import type { DateNote } from './DateItem'

interface DateNotes {
  getShootNote: (card: VideoCard) => DateNote | undefined
  getPostNote: (card: VideoCard) => DateNote | undefined
}

/** Describes a card's dates: a problem with one, or else the state of its pending reminder. */
export function useDateNotes(now: Date): DateNotes {
  const clipCounts = useClipCounts()
  const isDenied = usePermissionStore(
    ({ notifications }) => notifications !== undefined && notifications !== 'granted',
  )
  const failedIds = useReminderStore(useShallow((state) => state.failedNotificationIds))

  function getReminderNote(
    trigger: PendingNotification | null,
    label: string,
  ): DateNote | undefined {
    if (trigger === null || trigger.triggerAt <= now) return undefined
    if (isDenied || failedIds.includes(trigger.notificationId)) {
      return { label: 'Reminder off', icon: 'bell-off', color: 'warning' }
    }
    return { label, icon: 'bell', color: 'textSecondary' }
  }

  function getShootNote(card: VideoCard): DateNote | undefined {
    if (isOverdue(card, now)) return { label: 'Overdue', icon: 'alert-circle', color: 'danger' }
    const offsetLabel = formatReminderOffset(getEffectiveOffset(card))
    return getReminderNote(getShootTrigger(card, clipCounts), offsetLabel)
  }

  function getPostNote(card: VideoCard): DateNote | undefined {
    if (!isPendingPost(card)) return undefined
    if (isPostLate(card, now)) return { label: 'Late', icon: 'alert-circle', color: 'danger' }
    if (isPostBeforeShoot(card, clipCounts)) {
      return { label: 'Before the shoot', icon: 'alert-triangle', color: 'warning' }
    }
    return getReminderNote(getPostTrigger(card), formatReminderOffset(0))
  }

  return { getShootNote, getPostNote }
}
