import { isProActive } from '@/domain/billing/entitlement'
import { formatSubscriptionStatus } from '@/domain/billing/subscriptionStatus'
import { useNow } from '@/hooks/useNow'
import { formatLongDate } from '@/services/locale'
import { useEntitlementStore } from '@/store/state/entitlementStore'

interface Subscription {
  isActive: boolean
  statusText: string
}

/** Describes the subscription. To decide whether a feature is locked, use `useAccess`. */
export function useSubscription(): Subscription {
  const entitlement = useEntitlementStore((state) => state.entitlement)
  const now = useNow()

  return {
    isActive: isProActive(entitlement, now),
    statusText: formatSubscriptionStatus(entitlement, now, formatLongDate),
  }
}
