import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network'
import { createStore } from 'zustand/vanilla'

import type { NetworkService } from '@/services/network'

export function createDeviceNetworkService(reportError: (error: unknown) => void): NetworkService {
  const onlineStore = createStore<boolean>(() => true)

  function applyNetworkState({ isConnected }: NetworkState): void {
    // `isConnected` is undefined while the state is unknown, which must not disable the chat.
    onlineStore.setState(isConnected !== false)
  }

  getNetworkStateAsync().then(applyNetworkState, reportError)
  addNetworkStateListener(applyNetworkState)

  return { isOnline: onlineStore.getState, subscribe: onlineStore.subscribe }
}
