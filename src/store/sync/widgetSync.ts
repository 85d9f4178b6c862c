import { buildWidgetTimeline, type WidgetTimeline } from '@/domain/planning/widgetContent'
import type { Services } from '@/services/services'
import type { Unsubscribe } from '@/services/unsubscribe'
import { useBrandStore } from '@/store/state/brandStore'
import { useCardStore } from '@/store/state/cardStore'
import { getEntitlement, useEntitlementStore } from '@/store/state/entitlementStore'
import { listRecords } from '@/store/state/records'

import { startDebouncedSync } from './debouncedSync'
import { subscribeToPlanningChanges } from './planningChanges'

/** Keeps the home-screen widgets' timeline equal to what the cards and the entitlement imply. */
export function startWidgetSync(
  services: Pick<Services, 'widget' | 'lifecycle' | 'reportError'>,
): Unsubscribe {
  let appliedCacheKey: string | undefined

  async function updateWidget(): Promise<void> {
    const cards = listRecords(useCardStore)
    const brands = listRecords(useBrandStore)
    const entitlement = getEntitlement()
    const timeline = buildWidgetTimeline({ cards, brands, entitlement }, new Date())

    const cacheKey = getCacheKey(timeline)
    if (cacheKey === appliedCacheKey) return
    await services.widget.setTimeline(timeline)
    appliedCacheKey = cacheKey
  }

  return startDebouncedSync(services, {
    subscribeFunctions: [
      subscribeToPlanningChanges,
      useBrandStore.subscribe,
      useEntitlementStore.subscribe,
    ],
    applyChanges: updateWidget,
    clearCache: () => {
      appliedCacheKey = undefined
    },
  })
}

/** Omits `startsAt` of the first entry, which is always the current time. */
function getCacheKey([currentEntry, ...futureEntries]: WidgetTimeline): string {
  return JSON.stringify([currentEntry?.content, futureEntries])
}
