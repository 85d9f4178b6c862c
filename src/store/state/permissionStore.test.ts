import { createFakeServices } from '@test/fakes/services'

import { requestPermission, startPermissionSync, usePermissionStore } from './permissionStore'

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

describe('startPermissionSync', () => {
  it('reads every permission at startup without a prompt', async () => {
    startPermissionSync(createFakeServices())
    await jest.advanceTimersByTimeAsync(0)

    expect(usePermissionStore.getState()).toEqual({
      notifications: 'requestable',
      camera: 'requestable',
      microphone: 'requestable',
      photoLibrary: 'requestable',
    })
  })

  it('reads a changed permission on foreground', async () => {
    const services = createFakeServices()
    startPermissionSync(services)
    services.permissions.store.setState({ camera: 'blocked' })

    services.lifecycle.simulateForeground()
    await jest.advanceTimersByTimeAsync(0)

    expect(usePermissionStore.getState().camera).toBe('blocked')
  })
})
