import * as SecureStore from 'expo-secure-store'

import type { TokenStorage } from '@/services/tokenStorage'

const TOKEN_KEY = 'hookline.session-token'

// Keeps the token out of backups and transfers to another phone.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY }

export function createDeviceTokenStorage(): TokenStorage {
  return {
    getToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
    setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
    deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
  }
}
