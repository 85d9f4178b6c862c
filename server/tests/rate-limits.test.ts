import { describe, expect, vi } from 'vitest'
import { createSession } from '../src/auth/sessions.js'
import { expectError, sendConcurrently } from './helpers/api-client.js'
import { EMAIL, OTHER_EMAIL } from './helpers/factories.js'
import { it } from './helpers/fixtures.js'

describe('the hourly limit', () => {
  it.for([
    [5, 'code requests per email', (client) => client.requestCode(EMAIL)],
    [60, 'code requests per IP address', (client, index) => client.requestCode(index + EMAIL)],
    [20, 'verifications per email', (client) => client.verifyCode(EMAIL, '000000')],
    [
      120,
      'verifications per IP address',
      (client, index) => client.verifyCode(index + EMAIL, '000000'),
    ],
    [60, 'generations per user', (client) => client.generateCards()],
    [10, 'reports per user', (client) => client.reportReply()],
  ])('is %i %s', async ([limit, , sendRequest], { signedInApi }) => {
    const responses = await sendConcurrently(limit + 1, (index) => sendRequest(signedInApi, index))

    expect(responses.filter((response) => response.status === 429)).toHaveLength(1)
  })

  it('states the remaining seconds in Retry-After', async ({ api }) => {
    vi.setSystemTime('2027-03-10T12:00:00Z')
    await sendConcurrently(5, () => api.requestCode(EMAIL))
    vi.setSystemTime('2027-03-10T12:45:00Z')

    const response = await api.requestCode(EMAIL)

    expect(response.headers['retry-after']).toBe('900')
  })

  it('resets after an hour', async ({ api }) => {
    vi.setSystemTime('2027-03-10T12:00:00Z')
    await sendConcurrently(6, () => api.requestCode(EMAIL))
    vi.setSystemTime('2027-03-10T13:00:00Z')

    expect((await api.requestCode(EMAIL)).status).toBe(204)
  })

  it('is shared by app instances', async ({ api, startApp }) => {
    const secondApi = await startApp()
    await sendConcurrently(5, () => api.requestCode(EMAIL))

    expectError(await secondApi.requestCode(EMAIL), 429, 'rate_limited')
  })

  it('does not affect another user', async ({ api, signedInApi, pool }) => {
    const { sessionToken } = await createSession(pool, OTHER_EMAIL)
    await sendConcurrently(11, () => signedInApi.reportReply())

    expect((await api.withToken(sessionToken).reportReply()).status).toBe(204)
  })
})

describe('X-Forwarded-For', () => {
  async function countLimitedRequests(client) {
    const responses = await sendConcurrently(61, (index) =>
      client.requestCode(index + EMAIL).set('X-Forwarded-For', `192.0.2.${index}`),
    )
    return responses.filter((response) => response.status === 429).length
  }

  it('is ignored by default', async ({ api }) => {
    expect(await countLimitedRequests(api)).toBe(1)
  })

  it('identifies the client behind a trusted proxy', async ({ startApp }) => {
    const api = await startApp({ trustProxyHops: 1 })

    expect(await countLimitedRequests(api)).toBe(0)
  })
})
