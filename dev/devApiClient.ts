import Constants from 'expo-constants'
import { createStore } from 'zustand/vanilla'

import { createApiClient, type ApiClient } from '@/services/api/apiClient'
import { createHttpClient } from '@/services/api/httpClient'
import type { TokenStorage } from '@/services/tokenStorage'

/** The values of the `X-Failure-Mode` header, which only the server's dev entries read. */
export type FailureMode =
  | 'malformed_json'
  | 'server_error'
  | 'timeout'
  | 'unauthorized'
  | 'quota_exhausted'
  | 'rate_limited'

export const failureModeStore = createStore<{ failureMode: FailureMode | null }>(() => ({
  failureMode: null,
}))

/** The server runs on the machine that serves the bundle, so a phone on its network reaches it. */
export function getDevApiBaseUrl(): string {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? location.host}`)
  return `http://${hostname}:${Constants.expoConfig?.extra?.serverPort}`
}

/** The real API client, which also sends the developer menu's failure mode. */
export function createDevApiClient(tokenStorage: TokenStorage): ApiClient {
  const httpClient = createHttpClient(getDevApiBaseUrl(), tokenStorage)

  httpClient.interceptors.request.use((request) => {
    const { failureMode } = failureModeStore.getState()
    if (failureMode !== null) request.headers.set('X-Failure-Mode', failureMode)
    return request
  })
  return createApiClient(httpClient)
}
