import type { PendingNotification, Reminder } from '@/domain/planning/reminders'

import type { Unsubscribe } from './unsubscribe'

/** Local notifications. Only `startReminderSync` calls `schedule` and `cancel`. */
export interface NotificationService {
  getPending: () => Promise<PendingNotification[]>
  /** Replaces a scheduled notification that has the same `notificationId`. */
  schedule: (reminder: Reminder) => Promise<void>
  cancel: (notificationId: string) => Promise<void>
  /** Cancels every pending notification and removes the delivered ones from the system's list. */
  clearAll: () => Promise<void>
  /** While `false`, a notification that triggers in the foreground has no banner or sound. */
  setForegroundAlertsEnabled: (isEnabled: boolean) => void
  /** Returns the URL of the notification that launched the app, once. */
  consumeInitialUrl: () => string | null
  subscribeToOpenedUrl: (listener: (url: string) => void) => Unsubscribe
  /** Whether the system delays notifications until the user allows exact alarms. */
  hasExactAlarmSetting: boolean
  openExactAlarmSetting: () => Promise<void>
}
