import { addDays } from 'date-fns/addDays'
import { addMonths } from 'date-fns/addMonths'
import { startOfMinute } from 'date-fns/startOfMinute'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { FREE_ENTITLEMENT, type Entitlement, type PaidPlan } from '@/domain/billing/entitlement'
import type { BillingService, Product, PurchaseResult } from '@/services/billing'

const TRIAL_DAYS = 7
const BILLING_PERIOD_MONTHS: Record<PaidPlan, number> = { monthly: 1, annual: 12 }

export interface FakeBillingState {
  /** What the store reports on this phone. */
  entitlement: Entitlement
  /** A subscription that was bought on another phone, which only `restore` finds. */
  restorableEntitlement: Entitlement | null
  isTrialUsed: boolean
  purchaseOutcome: 'purchased' | 'cancelled' | 'failed'
  storeStatus: 'available' | 'noProducts' | 'unreachable' | 'unresponsive'
}

export interface FakeBillingService extends BillingService {
  store: StoreApi<FakeBillingState>
  /** Ends the current subscription now, without renewal. */
  expireSubscription: () => void
}

/** Returns the entitlement of a subscription that starts now. */
export function createSubscription(plan: PaidPlan, inTrial = false): Entitlement {
  const now = new Date()
  const expiresAt = inTrial ? addDays(now, TRIAL_DAYS) : addMonths(now, BILLING_PERIOD_MONTHS[plan])
  return {
    tier: 'pro',
    plan,
    inTrial,
    purchasedAt: now.toISOString(),
    expiresAt: expiresAt.toISOString(),
    willRenew: true,
  }
}

export function createFakeBillingService(): FakeBillingService {
  const store = createStore<FakeBillingState>(() => ({
    entitlement: FREE_ENTITLEMENT,
    restorableEntitlement: null,
    isTrialUsed: false,
    purchaseOutcome: 'purchased',
    storeStatus: 'available',
  }))

  async function requestState(): Promise<FakeBillingState> {
    const state = store.getState()
    if (state.storeStatus === 'unreachable') throw new Error('storeStatus is "unreachable"')
    if (state.storeStatus === 'unresponsive') return new Promise(() => undefined)
    return state
  }

  async function getProducts(): Promise<Product[]> {
    const { storeStatus, isTrialUsed } = await requestState()
    if (storeStatus === 'noProducts') return []
    return [
      {
        plan: 'monthly',
        price: '$7.99',
        priceMicros: 7_990_000,
        currencyCode: 'USD',
        trialDays: isTrialUsed ? 0 : TRIAL_DAYS,
      },
      {
        plan: 'annual',
        price: '$59.99',
        priceMicros: 59_990_000,
        currencyCode: 'USD',
        trialDays: 0,
      },
    ]
  }

  async function purchase(plan: PaidPlan): Promise<PurchaseResult> {
    const { purchaseOutcome, isTrialUsed } = await requestState()
    if (purchaseOutcome === 'failed') throw new Error('purchaseOutcome is "failed"')
    if (purchaseOutcome === 'cancelled') return { status: 'cancelled' }

    const entitlement = createSubscription(plan, plan === 'monthly' && !isTrialUsed)
    store.setState({ entitlement, isTrialUsed: isTrialUsed || entitlement.inTrial })
    return { status: 'purchased', entitlement }
  }

  async function restore(): Promise<Entitlement> {
    const state = await requestState()
    const entitlement = state.restorableEntitlement ?? state.entitlement
    store.setState({ entitlement, restorableEntitlement: null })
    return entitlement
  }

  async function getEntitlement(): Promise<Entitlement> {
    return (await requestState()).entitlement
  }

  function expireSubscription(): void {
    // Screens read the clock once a minute, so a later time would lock them only on the next read.
    const expiresAt = startOfMinute(new Date()).toISOString()
    store.setState(({ entitlement }) => ({
      entitlement: { ...entitlement, expiresAt, willRenew: false },
    }))
  }

  return { store, getProducts, purchase, restore, getEntitlement, expireSubscription }
}
