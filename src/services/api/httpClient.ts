import { create as createAxios, type AxiosInstance } from 'axios'

import type { TokenStorage } from '@/services/tokenStorage'

/** Creates the app's only HTTP client, which sends the session token as a Bearer header. */
export function createHttpClient(baseUrl: string, tokenStorage: TokenStorage): AxiosInstance {
  const httpClient = createAxios({ baseURL: baseUrl })

  httpClient.interceptors.request.use(async (config) => {
    const token = await tokenStorage.getToken()
    if (token !== null) config.headers.setAuthorization(`Bearer ${token}`)
    return config
  })

  return httpClient
}
