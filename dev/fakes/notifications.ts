import type { Reminder } from '@/domain/planning/reminders'
import type { NotificationService } from '@/services/notifications'

export interface FakeNotificationService extends NotificationService {
  /** The URL of the notification that launched the app. */
  initialUrl: string | null
  areForegroundAlertsEnabled: boolean
  getReminders: () => Reminder[]
  /** Removes the reminders whose time has come and returns them, as the system delivers them. */
  deliverDueReminders: () => Reminder[]
  /** Simulates a tap on a delivered notification. */
  openUrl: (url: string) => void
}

export function createFakeNotificationService(): FakeNotificationService {
  const reminders = new Map<string, Reminder>()
  const listeners = new Set<(url: string) => void>()

  const service: FakeNotificationService = {
    initialUrl: null,
    areForegroundAlertsEnabled: true,
    getReminders: () => [...reminders.values()],
    deliverDueReminders: () => {
      const dueReminders = service.getReminders().filter(({ triggerAt }) => triggerAt <= new Date())
      dueReminders.forEach(({ notificationId }) => reminders.delete(notificationId))
      return dueReminders
    },
    openUrl: (url) => listeners.forEach((listener) => listener(url)),

    getPending: async () =>
      service
        .getReminders()
        .map(({ notificationId, triggerAt }) => ({ notificationId, triggerAt })),
    schedule: async (reminder) => {
      // iOS rejects a date in the past.
      if (reminder.triggerAt <= new Date()) {
        throw new Error(
          `triggerAt must be in the future, received ${reminder.triggerAt.toISOString()}`,
        )
      }
      reminders.set(reminder.notificationId, reminder)
    },
    cancel: async (notificationId) => {
      reminders.delete(notificationId)
    },
    clearAll: async () => reminders.clear(),
    setForegroundAlertsEnabled: (isEnabled) => {
      service.areForegroundAlertsEnabled = isEnabled
    },
    consumeInitialUrl: () => {
      const { initialUrl } = service
      service.initialUrl = null
      return initialUrl
    },
    subscribeToOpenedUrl: (listener) => {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    hasExactAlarmSetting: false,
    openExactAlarmSetting: async () => undefined,
  }
  return service
}
