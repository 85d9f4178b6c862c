import supertest from 'supertest'
import { expect } from 'vitest'
import { buildGenerateRequest } from './factories.js'
import { assertMatchesOpenApi } from './openapi.js'

/** Every response that a test receives through this client is checked against openapi.json. */
export function createApiClient(url, sessionToken) {
  function sendRequest(method, path) {
    const request = supertest(url)[method](path)
    if (sessionToken) {
      request.auth(sessionToken, { type: 'bearer' })
    }
    return request.expect((response) => assertMatchesOpenApi(method, path, response))
  }

  return {
    url,
    sendRequest,
    withToken: (token) => createApiClient(url, token),
    requestCode: (email) => sendRequest('post', '/auth/request-code').send({ email }),
    verifyCode: (email, code) => sendRequest('post', '/auth/verify').send({ email, code }),
    signOut: () => sendRequest('post', '/auth/sign-out'),
    generateCards: (overrides) =>
      sendRequest('post', '/generate').send(buildGenerateRequest(overrides)),
    getQuota: (query = {}) => sendRequest('get', '/quota').query(query),
    deleteAccount: () => sendRequest('delete', '/account'),
    reportReply: (body = { reply: 'An offensive reply' }) =>
      sendRequest('post', '/reports').send(body),
    getHealth: () => sendRequest('get', '/health'),
  }
}

export async function getUsedCount(client, query) {
  const response = await client.getQuota(query).expect(200)
  return response.body.used
}

/** Unlike supertest, `fetch` can disconnect while the request is in flight. */
export function fetchGeneration(client, { sessionToken }, signal) {
  return fetch(`${client.url}/generate`, {
    method: 'POST',
    headers: { authorization: `Bearer ${sessionToken}`, 'content-type': 'application/json' },
    body: JSON.stringify(buildGenerateRequest()),
    signal,
  })
}

export function sendConcurrently(requestCount, sendRequest) {
  return Promise.all(Array.from({ length: requestCount }, (_, index) => sendRequest(index)))
}

export function expectError(response, status, code) {
  expect({ status: response.status, code: response.body.error?.code }).toEqual({ status, code })
}
