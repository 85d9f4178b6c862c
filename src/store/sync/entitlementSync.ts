import { subscribeToForeground } from '@/services/lifecycle'
import type { Services } from '@/services/services'
import type { Unsubscribe } from '@/services/unsubscribe'
import { setEntitlement, useEntitlementStore } from '@/store/state/entitlementStore'

/** Requests the current entitlement. A failure is reported and keeps the cached one. */
function refreshEntitlement({
  billing,
  reportError,
}: Pick<Services, 'billing' | 'reportError'>): void {
  const stateAtRequest = useEntitlementStore.getState()
  billing.getEntitlement().then((entitlement) => {
    // Closing the payment sheet starts a refresh, whose response can predate the purchase.
    if (useEntitlementStore.getState() === stateAtRequest) setEntitlement(entitlement)
  }, reportError)
}

/** Refreshes the entitlement now and on each foreground. */
export function startEntitlementSync(
  services: Pick<Services, 'billing' | 'lifecycle' | 'reportError'>,
): Unsubscribe {
  refreshEntitlement(services)
  return subscribeToForeground(services.lifecycle, () => refreshEntitlement(services))
}
