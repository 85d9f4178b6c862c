import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network'
import { createStore } from 'zustand/vanilla'

import { subscribeToForeground, type LifecycleService } from '@/services/lifecycle'
import type { NetworkService } from '@/services/network'

export function createDeviceNetworkService(
  lifecycle: LifecycleService,
  reportError: (error: unknown) => void,
): NetworkService {
  const onlineStore = createStore<boolean>(() => true)

  function applyNetworkState({ isConnected }: NetworkState): void {
    // `isConnected` is undefined while the state is unknown, which must not disable the chat.
    onlineStore.setState(isConnected !== false)
  }

  function refreshNetworkState(): void {
    getNetworkStateAsync().then(applyNetworkState, reportError)
  }

  refreshNetworkState()
  addNetworkStateListener(applyNetworkState)
  // Android reports no connection while it blocks a background app's traffic, and expo-network
  // emits no event when the block ends.
  subscribeToForeground(lifecycle, refreshNetworkState)

  return { isOnline: onlineStore.getState, subscribe: onlineStore.subscribe }
}
