import { countClipsByCard } from '@/domain/clips/filmingProgress'
import { getExpectedReminders, getLateNotifications } from '@/domain/planning/expectedReminders'
import type { PendingNotification, Reminder } from '@/domain/planning/reminders'
import { formatDateTime } from '@/services/locale'
import type { NotificationService } from '@/services/notifications'
import type { Services } from '@/services/services'
import type { Unsubscribe } from '@/services/unsubscribe'
import { useBrandStore } from '@/store/state/brandStore'
import { useCardStore } from '@/store/state/cardStore'
import { useClipStore } from '@/store/state/clipStore'
import { usePermissionStore } from '@/store/state/permissionStore'
import { listRecords } from '@/store/state/records'
import { useReminderStore } from '@/store/state/reminderStore'

import { startDebouncedSync } from './debouncedSync'
import { subscribeToPlanningChanges } from './planningChanges'

/**
 * Keeps the scheduled notifications equal to the reminders of the cards. Each foreground schedules
 * all of them again: Android still lists the alarms that a force stop removed, and keeps an alarm
 * inexact after the user has allowed exact ones.
 */
export function startReminderSync(
  services: Pick<Services, 'notifications' | 'lifecycle' | 'reportError'>,
): Unsubscribe {
  const { notifications } = services
  let pendingNotifications: PendingNotification[] | undefined

  return startDebouncedSync(services, {
    subscribeFunctions: [
      subscribeToPlanningChanges,
      useBrandStore.subscribe,
      useClipStore.subscribe,
      usePermissionStore.subscribe,
    ],
    applyChanges: async () => {
      if (usePermissionStore.getState().notifications === undefined) return
      pendingNotifications ??= await notifications.getPending()
      pendingNotifications = await reconcileReminders(notifications, pendingNotifications)
    },
    clearCache: () => {
      pendingNotifications = undefined
    },
  })
}

/** Applies the difference from `pendingNotifications`, and returns what is pending afterwards. */
async function reconcileReminders(
  notifications: NotificationService,
  pendingNotifications: PendingNotification[],
): Promise<PendingNotification[]> {
  const now = new Date()
  const isGranted = usePermissionStore.getState().notifications === 'granted'
  const source = {
    cards: isGranted ? listRecords(useCardStore) : [],
    brands: listRecords(useBrandStore),
    clipCounts: countClipsByCard(listRecords(useClipStore)),
  }
  const expectedReminders = getExpectedReminders(source, now, formatDateTime)
  const lateNotifications = getLateNotifications(pendingNotifications, source, now)

  const keptNotifications = [...expectedReminders, ...lateNotifications]
  const keptIds = new Set(keptNotifications.map(({ notificationId }) => notificationId))
  const serializedPending = new Set(pendingNotifications.map((pending) => JSON.stringify(pending)))

  // Cancellations go first, so the pending count never exceeds the system's limit.
  await Promise.all(
    pendingNotifications
      .filter(({ notificationId }) => !keptIds.has(notificationId))
      .map(({ notificationId }) => notifications.cancel(notificationId)),
  )
  await scheduleReminders(
    notifications,
    expectedReminders.filter((reminder) => !serializedPending.has(JSON.stringify(reminder))),
  )
  return keptNotifications
}

/** Attempts every reminder, records those that failed, and rethrows the first error. */
async function scheduleReminders(
  notifications: NotificationService,
  reminders: readonly Reminder[],
): Promise<void> {
  const results = await Promise.allSettled(
    reminders.map((reminder) => notifications.schedule(reminder)),
  )
  const failedNotificationIds = reminders
    .filter((_reminder, index) => results[index]?.status === 'rejected')
    .map(({ notificationId }) => notificationId)
  useReminderStore.setState({ failedNotificationIds })

  const failure = results.find((result) => result.status === 'rejected')
  if (failure) throw failure.reason
}
