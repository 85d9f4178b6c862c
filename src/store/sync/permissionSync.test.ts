import { usePermissionStore } from '@/store/state/permissionStore'
import { createFakeServices } from '@test/fakes/services'

import { startPermissionSync } from './permissionSync'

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
