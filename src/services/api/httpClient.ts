import { create as createAxios, type AxiosInstance, type AxiosResponse } from 'axios'

import type { TokenStorage } from '@/services/tokenStorage'

const BEARER_PREFIX = 'Bearer '

/** Creates the app's only HTTP client, which sends the session token as a Bearer header. */
export function createHttpClient(baseUrl: string, tokenStorage: TokenStorage): AxiosInstance {
  const httpClient = createAxios({ baseURL: baseUrl })

  httpClient.interceptors.request.use(async (config) => {
    const token = await tokenStorage.getToken()
    // A request that sets its own token keeps it.
    if (token !== null) config.headers.set(buildAuthorizationHeader(token), false)
    return config
  })

  return httpClient
}

export function buildAuthorizationHeader(token: string): { Authorization: string } {
  return { Authorization: BEARER_PREFIX + token }
}

export function getRequestToken({ config }: AxiosResponse): string | null {
  const header = config.headers.Authorization
  return typeof header === 'string' ? header.slice(BEARER_PREFIX.length) : null
}
