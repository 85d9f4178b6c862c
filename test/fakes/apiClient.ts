import { createApiClient } from '@/services/api/apiClient'
import { createHttpClient } from '@/services/api/httpClient'
import type { TokenStorage } from '@/services/tokenStorage'

import { createFakeApiServer } from './apiServer'

/** The app's real API client, connected to a fake `server`. Each route is also a `jest.fn`. */
export function createFakeApiClient(tokenStorage: TokenStorage) {
  const server = createFakeApiServer()
  const httpClient = createHttpClient('https://api.example.com', tokenStorage)
  httpClient.defaults.adapter = (config) =>
    new Promise((resolve, reject) => {
      config.signal?.addEventListener?.('abort', () => reject(new Error('Request aborted')))
      server.handleRequest(config).then(({ status, body, headers = {} }) => {
        resolve({ status, statusText: '', data: body, headers, config })
      }, reject)
    })
  const client = createApiClient(httpClient)

  return {
    server,
    requestCode: jest.fn(client.requestCode),
    verifyCode: jest.fn(client.verifyCode),
    signOut: jest.fn(client.signOut),
    deleteAccount: jest.fn(client.deleteAccount),
    getQuota: jest.fn(client.getQuota),
    generateCards: jest.fn(client.generateCards),
    reportReply: jest.fn(client.reportReply),
    subscribeToUnauthorized: client.subscribeToUnauthorized,
  }
}
