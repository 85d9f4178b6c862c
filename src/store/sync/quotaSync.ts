import { getProEndDate } from '@/domain/billing/entitlement'
import { buildQuotaParams } from '@/services/api/requestBuilders'
import { subscribeToForeground } from '@/services/lifecycle'
import type { Services } from '@/services/services'
import { combineUnsubscribes, type Unsubscribe } from '@/services/unsubscribe'
import { getEntitlement, useEntitlementStore } from '@/store/state/entitlementStore'
import { cacheQuota, clearQuota, useQuotaStore } from '@/store/state/quotaStore'
import { getAccount, useSessionStore } from '@/store/state/sessionStore'

type QuotaServices = Pick<Services, 'api' | 'network' | 'lifecycle'>

/** `setTimeout` fires at once for a longer delay. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1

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
  let proEndTimer: ReturnType<typeof setTimeout> | undefined

  function requestRefresh(): void {
    void refreshQuota(services)
    clearTimeout(proEndTimer)
    const delayMs = (getProEndDate(getEntitlement())?.getTime() ?? 0) - Date.now()
    if (delayMs > 0 && delayMs <= MAX_TIMER_DELAY_MS)
      proEndTimer = setTimeout(requestRefresh, delayMs)
  }

  // Format version 1 kept the quota after a sign-out.
  if (getAccount() === null) clearQuota()
  requestRefresh()
  return combineUnsubscribes([
    subscribeToForeground(services.lifecycle, requestRefresh),
    services.network.subscribe(requestRefresh),
    useEntitlementStore.subscribe(requestRefresh),
    useSessionStore.subscribe(({ account }, previousState) => {
      if (account === previousState.account) return
      clearQuota()
      requestRefresh()
    }),
    () => clearTimeout(proEndTimer),
  ])
}
