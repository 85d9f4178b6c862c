import { create } from 'zustand'

import { getActivePlan } from '@/domain/billing/entitlement'
import { summarizeQuota, type QuotaState, type QuotaSummary } from '@/domain/chat/quota'
import { buildQuotaParams } from '@/services/api/requestBuilders'
import { subscribeToForeground } from '@/services/lifecycle'
import type { Services } from '@/services/services'
import { combineUnsubscribes, type Unsubscribe } from '@/services/unsubscribe'

import { getEntitlement, useEntitlementStore } from './entitlementStore'
import { getAccount, useSessionStore } from './sessionStore'

type QuotaServices = Pick<Services, 'api' | 'network' | 'lifecycle'>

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
  useQuotaStore.setState({ quota, hasSyncError: false })
}

/** Never rejects: after a failure the meter shows the cached quota with its "as of" time. */
export async function refreshQuota({ api, network }: QuotaServices): Promise<void> {
  const account = getAccount()
  if (account === null || !network.isOnline()) return

  const previousQuota = useQuotaStore.getState().quota
  const params = buildQuotaParams(getEntitlement(), new Date())
  try {
    const quota = await api.getQuota(params)
    // A generation that ended during this request has stored a newer quota.
    if (useQuotaStore.getState().quota !== previousQuota) return
    cacheQuota({ ...quota, userId: account.userId, plan: params.plan })
  } catch {
    useQuotaStore.setState({ hasSyncError: true })
  }
}

/** Refreshes the quota at startup, on foreground and reconnection, and for a new account or plan. */
export function startQuotaSync(services: QuotaServices): Unsubscribe {
  function requestRefresh(): void {
    void refreshQuota(services)
  }

  requestRefresh()
  return combineUnsubscribes([
    subscribeToForeground(services.lifecycle, requestRefresh),
    services.network.subscribe(requestRefresh),
    useSessionStore.subscribe(({ account, signOutReason }) => {
      // A sign-out does not reset the usage on the server, so it keeps the cache.
      const cachedUserId = useQuotaStore.getState().quota?.userId
      const isOtherUser = account !== null && account.userId !== cachedUserId
      if (isOtherUser || signOutReason === 'accountDeleted') useQuotaStore.setState(EMPTY_CACHE)
      requestRefresh()
    }),
    useEntitlementStore.subscribe(({ entitlement }) => {
      const cachedPlan = useQuotaStore.getState().quota?.plan
      if (getActivePlan(entitlement, new Date()) !== cachedPlan) requestRefresh()
    }),
  ])
}
