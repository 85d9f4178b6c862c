import { useMutation } from '@tanstack/react-query'

import { triggerHaptic } from '@/components/ui'
import { isProActive, type PaidPlan } from '@/domain/billing/entitlement'
import type { BillingService } from '@/services/billing'
import { useServices } from '@/services/ServicesContext'
import { setEntitlement } from '@/store/state/entitlementStore'

import { APP_STORE } from './appStore'

interface PurchaseNotice {
  tone: 'info' | 'danger'
  message: string
}

const NOTICES = {
  cancelled: { tone: 'info', message: 'Purchase cancelled. You haven’t been charged.' },
  nothingToRestore: {
    tone: 'info',
    message: `No active subscription found in ${APP_STORE.name}.`,
  },
  purchaseFailed: { tone: 'danger', message: 'The purchase didn’t go through. Try again.' },
  restoreFailed: {
    tone: 'danger',
    message: 'Couldn’t restore your purchases. Check your connection and try again.',
  },
} as const satisfies Record<string, PurchaseNotice>

type Outcome = 'unlocked' | keyof typeof NOTICES

type BillingRequest = { type: 'purchase'; plan: PaidPlan } | { type: 'restore' }

export interface Purchase {
  purchasePlan: (plan: PaidPlan) => void
  restorePurchases: () => void
  pendingRequest: BillingRequest['type'] | null
  hasUnlockedPro: boolean
  /** Why the last request did not unlock Pro. */
  notice: PurchaseNotice | null
}

export function usePurchase(): Purchase {
  const { billing, reportError } = useServices()
  const { mutate, data, variables, isPending, isError } = useMutation({
    mutationFn: (request: BillingRequest) =>
      request.type === 'purchase' ? purchasePlan(billing, request.plan) : restorePurchases(billing),
    onSuccess: (result) => {
      if (result === 'unlocked') triggerHaptic('success')
    },
    onError: (error) => reportError(error),
  })
  const errorOutcome = variables?.type === 'restore' ? 'restoreFailed' : 'purchaseFailed'
  const outcome = isError ? errorOutcome : data

  return {
    purchasePlan: (plan) => mutate({ type: 'purchase', plan }),
    restorePurchases: () => mutate({ type: 'restore' }),
    pendingRequest: isPending ? variables.type : null,
    hasUnlockedPro: outcome === 'unlocked',
    notice: outcome === undefined || outcome === 'unlocked' ? null : NOTICES[outcome],
  }
}

async function purchasePlan(billing: BillingService, plan: PaidPlan): Promise<Outcome> {
  const result = await billing.purchase(plan)
  if (result.status === 'cancelled') return 'cancelled'
  setEntitlement(result.entitlement)
  return 'unlocked'
}

async function restorePurchases(billing: BillingService): Promise<Outcome> {
  const entitlement = await billing.restore()
  setEntitlement(entitlement)
  return isProActive(entitlement, new Date()) ? 'unlocked' : 'nothingToRestore'
}
