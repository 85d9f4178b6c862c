import { useNavigation } from '@react-navigation/native'

import { hasAccess, type AccessRequest, type PaywallReason } from '@/domain/billing/access'
import { useEntitlementStore } from '@/store/state/entitlementStore'
import { setPendingAction } from '@/store/state/pendingActionStore'

import { useNow } from './useNow'

interface Access {
  isAllowed: (request: AccessRequest) => boolean
  /** Runs `action` now if it is allowed, and otherwise after a purchase in the Paywall. */
  runWithAccess: (request: AccessRequest, action: () => void) => void
  openPaywall: (reason: PaywallReason, actionAfterPurchase?: () => void) => void
}

export function useAccess(): Access {
  const navigation = useNavigation()
  const entitlement = useEntitlementStore((state) => state.entitlement)
  const now = useNow()

  function isAllowed(request: AccessRequest): boolean {
    return hasAccess(request, entitlement, now)
  }

  function openPaywall(reason: PaywallReason, actionAfterPurchase?: () => void): void {
    setPendingAction(actionAfterPurchase ?? null)
    navigation.navigate('Paywall', { reason })
  }

  function runWithAccess(request: AccessRequest, action: () => void): void {
    if (isAllowed(request)) action()
    else openPaywall(request.feature, action)
  }

  return { isAllowed, runWithAccess, openPaywall }
}
