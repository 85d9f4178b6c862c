import type { PlanPrice } from '@/domain/billing/annualSaving'
import type { Entitlement, PaidPlan } from '@/domain/billing/entitlement'

export interface Product extends PlanPrice {
  /** The price for one billing period, as the store formats it. */
  price: string
  /** The length of the free trial, or 0 when this store account is not eligible for one. */
  trialDays: number
}

export type PurchaseResult =
  { status: 'purchased'; entitlement: Entitlement } | { status: 'cancelled' }

export interface BillingService {
  getProducts: () => Promise<Product[]>
  purchase: (plan: PaidPlan) => Promise<PurchaseResult>
  restore: () => Promise<Entitlement>
  getEntitlement: () => Promise<Entitlement>
}
