import { setEntitlement } from '@/store/state/entitlementStore'
import { cacheQuota, useQuotaStore } from '@/store/state/quotaStore'
import { signOut } from '@/store/use-cases/session'
import { buildProEntitlement, buildQuota } from '@test/factories'
import { createSignedInServices } from '@test/signedInServices'

import { refreshQuota, startQuotaSync } from './quotaSync'

function getCachedQuota() {
  return useQuotaStore.getState().quota
}

describe('refreshQuota', () => {
  it('caches the response', async () => {
    const services = createSignedInServices()
    services.api.server.setQuota(buildQuota({ used: 2 }))

    await refreshQuota(services)

    expect(getCachedQuota()).toEqual(buildQuota({ used: 2 }))
  })

  it('sends no request while offline', async () => {
    const services = createSignedInServices()
    services.network.store.setState({ isOnline: false })

    await refreshQuota(services)

    expect(services.api.getQuota).not.toHaveBeenCalled()
  })

  it('changes only hasSyncError when the request fails', async () => {
    const services = createSignedInServices()
    const quota = buildQuota({ used: 1 })
    cacheQuota(quota)
    services.api.server.disconnectOnce('/quota')

    await refreshQuota(services)

    expect(useQuotaStore.getState()).toEqual({ quota, hasSyncError: true })
  })

  it('keeps a quota that was cached during the request', async () => {
    const refresh = refreshQuota(createSignedInServices())

    cacheQuota(buildQuota({ used: 1 }))
    await refresh

    expect(getCachedQuota()?.used).toBe(1)
  })
})

describe('startQuotaSync', () => {
  async function startSync() {
    const services = createSignedInServices()
    startQuotaSync(services)
    await jest.advanceTimersByTimeAsync(0)
    return services
  }

  it('requests the quota of a new plan', async () => {
    await startSync()

    setEntitlement(buildProEntitlement())
    await jest.advanceTimersByTimeAsync(0)

    expect(getCachedQuota()).toMatchObject(buildQuota({ plan: 'monthly' }))
  })

  it('clears the cache on sign-out', async () => {
    const services = await startSync()

    await signOut(services)

    expect(getCachedQuota()).toBeNull()
  })
})
