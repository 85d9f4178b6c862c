import { create } from 'zustand'
import { shallow } from 'zustand/vanilla/shallow'

import { FREE_ENTITLEMENT, type Entitlement } from '@/domain/billing/entitlement'
import { subscribeToForeground } from '@/services/lifecycle'
import type { Services } from '@/services/services'
import type { Unsubscribe } from '@/services/unsubscribe'

interface EntitlementState {
  entitlement: Entitlement
}

/** The last response of the billing service. It is persisted, so Pro also works offline. */
export const useEntitlementStore = create<EntitlementState>(() => ({
  entitlement: FREE_ENTITLEMENT,
}))

export function getEntitlement(): Entitlement {
  return useEntitlementStore.getState().entitlement
}

/** Caches `entitlement`. An equal value does not notify subscribers. */
export function setEntitlement(entitlement: Entitlement): void {
  if (shallow(entitlement, getEntitlement())) return
  useEntitlementStore.setState({ entitlement })
}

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
