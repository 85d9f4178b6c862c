import { createFakeServices } from '@test/fakes/services'

import { requestPermission, usePermissionStore } from './permissionStore'

describe('requestPermission', () => {
  it.each([
    ['willGrant', 'granted'],
    ['willDeny', 'blocked'],
  ] as const)('stores the result of a %s prompt as %s', async (camera, expectedStatus) => {
    const services = createFakeServices()
    services.permissions.store.setState({ camera })

    await requestPermission(services, 'camera')

    expect(usePermissionStore.getState().camera).toBe(expectedStatus)
  })
})
