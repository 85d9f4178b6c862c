import { create } from 'zustand'

import { getActivePlan } from '@/domain/billing/entitlement'
import { mergeQuota, summarizeQuota, type QuotaState, type QuotaSummary } from '@/domain/chat/quota'

import { getEntitlement } from './entitlementStore'
import { getAccount } from './sessionStore'

interface QuotaCache {
  quota: QuotaState | null
  hasSyncError: boolean
}

const EMPTY_CACHE: QuotaCache = { quota: null, hasSyncError: false }

export const useQuotaStore = create<QuotaCache>(() => EMPTY_CACHE)

export function getQuotaSummary(): QuotaSummary {
  return summarizeQuota(useQuotaStore.getState().quota, getEntitlement(), new Date())
}

/** Stores `quota`, unless the account or the plan changed during the request. */
export function cacheQuota(quota: QuotaState): void {
  const activePlan = getActivePlan(getEntitlement(), new Date())
  if (quota.userId !== getAccount()?.userId || quota.plan !== activePlan) return
  useQuotaStore.setState((cache) => ({
    quota: mergeQuota(cache.quota, quota),
    hasSyncError: false,
  }))
}

export function clearQuota(): void {
  useQuotaStore.setState(EMPTY_CACHE)
}
