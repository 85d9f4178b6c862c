import type { Services } from '@/services/services'
import { combineSubscriptions, type Unsubscribe } from '@/services/subscription'

import { startAppearanceSync } from './appearanceSync'
import { discardEmptyCards } from './cardStore'
import { startClipFileSync } from './clipFileSync'
import { startEntitlementSync } from './entitlementStore'
import { failInterruptedMessages } from './messageStore'
import { startPermissionSync } from './permissionStore'
import { startQuotaSync } from './quotaStore'
import { startReminderSync } from './reminderSync'
import { startSessionSync } from './sessionStore'
import { startPersistence } from './storage/persistence'
import { startWidgetSync } from './widgetSync'

/** Connects the loaded stores to the services. Persistence starts first, so it misses no change. */
export function startSubscriptions(services: Services): Unsubscribe {
  const subscriptions = [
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

  return combineSubscriptions(subscriptions)
}
