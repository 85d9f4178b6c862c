import { getNetworkStateAsync } from 'expo-network'

import { createFakeLifecycleService } from '@dev/fakes/lifecycle'

import { createDeviceNetworkService } from './network'

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}))

async function createService(isConnected: boolean | undefined) {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected })
  const lifecycle = createFakeLifecycleService()
  const network = createDeviceNetworkService(lifecycle, jest.fn())
  await jest.advanceTimersByTimeAsync(0)
  return { lifecycle, network }
}

describe('createDeviceNetworkService', () => {
  it('is offline when isConnected is false', async () => {
    const { network } = await createService(false)

    expect(network.isOnline()).toBe(false)
  })

  it('is online while isConnected is undefined', async () => {
    const { network } = await createService(undefined)

    expect(network.isOnline()).toBe(true)
  })

  it('reads the state again on foreground', async () => {
    const { lifecycle, network } = await createService(false)
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true })

    lifecycle.simulateForeground()
    await jest.advanceTimersByTimeAsync(0)

    expect(network.isOnline()).toBe(true)
  })
})
