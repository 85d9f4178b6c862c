import { buildProEntitlement } from '@test/factories'

import { setEntitlement, useEntitlementStore } from './entitlementStore'

const entitlement = buildProEntitlement()

describe('setEntitlement', () => {
  it('does not notify subscribers of an equal value', () => {
    const listener = jest.fn()
    setEntitlement(entitlement)
    useEntitlementStore.subscribe(listener)

    setEntitlement({ ...entitlement })

    expect(listener).not.toHaveBeenCalled()
  })
})
