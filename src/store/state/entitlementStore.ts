import { create } from 'zustand'
import { shallow } from 'zustand/vanilla/shallow'

import { FREE_ENTITLEMENT, type Entitlement } from '@/domain/billing/entitlement'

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
