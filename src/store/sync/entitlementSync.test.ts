import { FREE_ENTITLEMENT } from '@/domain/billing/entitlement'
import { setEntitlement, useEntitlementStore } from '@/store/state/entitlementStore'
import { buildProEntitlement } from '@test/factories'
import { createFakeServices } from '@test/fakes/services'

import { startEntitlementSync } from './entitlementSync'

const entitlement = buildProEntitlement()

async function readSettledEntitlement() {
  await jest.advanceTimersByTimeAsync(0)
  return useEntitlementStore.getState().entitlement
}

describe('startEntitlementSync', () => {
  it('reads the entitlement at startup', async () => {
    const services = createFakeServices()
    services.billing.store.setState({ entitlement })

    startEntitlementSync(services)

    expect(await readSettledEntitlement()).toEqual(entitlement)
  })

  it('reads the entitlement again on foreground', async () => {
    const services = createFakeServices()
    services.billing.store.setState({ entitlement })
    startEntitlementSync(services)
    await readSettledEntitlement()

    services.billing.store.setState({ entitlement: FREE_ENTITLEMENT })
    services.lifecycle.simulateForeground()

    expect(await readSettledEntitlement()).toEqual(FREE_ENTITLEMENT)
  })

  it('keeps the cached entitlement when the store is unreachable', async () => {
    const services = createFakeServices()
    services.billing.store.setState({ storeStatus: 'unreachable' })
    setEntitlement(entitlement)

    startEntitlementSync(services)

    expect(await readSettledEntitlement()).toEqual(entitlement)
  })

  it('ignores a response that was requested before a purchase', async () => {
    startEntitlementSync(createFakeServices())

    setEntitlement(entitlement)

    expect(await readSettledEntitlement()).toEqual(entitlement)
  })
})
