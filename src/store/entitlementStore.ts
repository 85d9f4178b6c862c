import { create } from 'zustand'

import { FREE_ENTITLEMENT, type Entitlement } from '@/domain/billing/entitlement'

interface EntitlementState {
  entitlement: Entitlement
}

export const useEntitlementStore = create<EntitlementState>(() => ({
  entitlement: FREE_ENTITLEMENT,
}))
