import { FREE_ENTITLEMENT } from '@/domain/billing/entitlement'
import type { BillingService } from '@/services/billing'

/** A store with no products. Builds use it until App Store and Google Play billing is connected. */
export function createUnavailableBillingService(): BillingService {
  return {
    getProducts: async () => [],
    purchase: async (plan) => {
      throw new Error(`No store product exists for plan "${plan}"`)
    },
    restore: async () => FREE_ENTITLEMENT,
    getEntitlement: async () => FREE_ENTITLEMENT,
  }
}
