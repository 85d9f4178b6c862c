import { showToast } from '@/components/ui'
import type { FakeNotificationService } from '@dev/fakes/notifications'

const POLL_INTERVAL_MS = 1000
const TOAST_DURATION_MS = 15_000

/** Shows each due reminder as a toast, in place of the phone's notification. */
export function startReminderToasts(notifications: FakeNotificationService): void {
  setInterval(() => {
    if (!notifications.areForegroundAlertsEnabled) return
    for (const { title, body, url } of notifications.deliverDueReminders()) {
      showToast({
        message: `${title}\n${body}`,
        durationMs: TOAST_DURATION_MS,
        action: { label: 'Open', onPress: () => notifications.openUrl(url) },
      })
    }
  }, POLL_INTERVAL_MS)
}
