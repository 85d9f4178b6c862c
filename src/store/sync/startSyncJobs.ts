import { removeBlankSteps } from '@/domain/cards/steps'
import type { Services } from '@/services/services'
import { combineUnsubscribes, type Unsubscribe } from '@/services/unsubscribe'
import { discardEmptyCards, getCards, updateCards } from '@/store/state/cardStore'
import { failInterruptedMessages } from '@/store/state/messageStore'
import { startPersistence } from '@/store/storage/persistence'

import { startAppearanceSync } from './appearanceSync'
import { startClipFileSync } from './clipFileSync'
import { startClipSaveSync } from './clipSaveSync'
import { startEntitlementSync } from './entitlementSync'
import { startPermissionSync } from './permissionSync'
import { startQuotaSync } from './quotaSync'
import { startReminderSync } from './reminderSync'
import { startSessionSync } from './sessionSync'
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
    // Follows the file sync, so that a video has been moved before its save reads it.
    startClipSaveSync(services),
  ]
  failInterruptedMessages()
  // A step is still blank when the process ended while it was being added.
  updateCards(getCards().keys(), removeBlankSteps)
  discardEmptyCards()

  return combineUnsubscribes(unsubscribes)
}
