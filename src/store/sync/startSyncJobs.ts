import type { Services } from '@/services/services'
import { combineUnsubscribes, type Unsubscribe } from '@/services/unsubscribe'

import { startAppearanceSync } from './appearanceSync'
import { discardEmptyCards } from '@/store/state/cardStore'
import { startClipFileSync } from './clipFileSync'
import { startEntitlementSync } from '@/store/state/entitlementStore'
import { failInterruptedMessages } from '@/store/state/messageStore'
import { startPermissionSync } from '@/store/state/permissionStore'
import { startQuotaSync } from '@/store/state/quotaStore'
import { startReminderSync } from './reminderSync'
import { startSessionSync } from '@/store/state/sessionStore'
import { startPersistence } from '@/store/storage/persistence'
import { startWidgetSync } from './widgetSync'

/** Connects the loaded stores to the services. Persistence starts first, so it misses no change. */
export function startSyncJobs(services: Services): Unsubscribe {
  const unsubscribes = [
    startPersistence(services),
    startAppearanceSync(services),
    startPermissionSync(services),
    startSessionSync(services),
    startEntitlementSync(services),
    startQuotaSync(services),
    startReminderSync(services),
    startWidgetSync(services),
    startClipFileSync(services),
  ]
  failInterruptedMessages()
  discardEmptyCards()

  return combineUnsubscribes(unsubscribes)
}
