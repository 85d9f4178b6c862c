import { summarizeQuota, type QuotaSummary } from '@/domain/chat/quota'
import { useNow } from '@/hooks/useNow'
import { useEntitlementStore } from '@/store/state/entitlementStore'
import { useQuotaStore } from '@/store/state/quotaStore'

export function useQuota(): QuotaSummary {
  const cachedQuota = useQuotaStore((state) => state.quota)
  const entitlement = useEntitlementStore((state) => state.entitlement)
  return summarizeQuota(cachedQuota, entitlement, useNow())
}
