import { createFakeTokenStorage } from '@dev/fakes/tokenStorage'
import { buildBrand, buildGeneratedCard, buildMessage, buildQuota } from '@test/factories'
import { createFakeApiClient } from '@test/fakes/apiClient'
import {
  buildErrorResponse,
  buildJsonResponse,
  buildRateLimitResponse,
  SESSION_TOKEN,
} from '@test/fakes/apiServer'

import { buildGenerateRequest } from './requestBuilders'

const GENERATE_REQUEST = buildGenerateRequest(buildMessage(), buildBrand(), [])

function createClient(token = SESSION_TOKEN) {
  const tokenStorage = createFakeTokenStorage()
  tokenStorage.store.setState({ token })
  return createFakeApiClient(tokenStorage)
}

describe('createApiClient', () => {
  it('authenticates with the stored token', async () => {
    await expect(createClient().getQuota({})).resolves.toMatchObject({ limit: 3, used: 0 })
  })

  it('notifies the listener of a 401 response', async () => {
    const api = createClient('revoked-token')
    const listener = jest.fn()
    api.subscribeToUnauthorized(listener)

    await expect(api.getQuota({})).rejects.toMatchObject({ code: 'unauthorized' })

    expect(listener).toHaveBeenCalledTimes(1)
  })

  it('rejects with the error code of the response', async () => {
    const api = createClient()
    api.server.respondOnce('/quota', buildErrorResponse(503, 'database_unavailable'))

    await expect(api.getQuota({})).rejects.toMatchObject({ code: 'database_unavailable' })
  })

  it.each([
    [401, 'unauthorized'],
    [429, 'rate_limited'],
    [502, 'internal_error'],
  ])('maps status %i without an error body to %s', async (status, code) => {
    const api = createClient()
    api.server.respondOnce('/quota', { status, body: '<html></html>' })

    await expect(api.getQuota({})).rejects.toMatchObject({ code })
  })

  it('reads retryAt from the Retry-After header', async () => {
    const api = createClient()
    api.server.respondOnce('/quota', buildRateLimitResponse(90))

    await expect(api.getQuota({})).rejects.toMatchObject({
      retryAt: new Date('2027-01-09T09:01:30Z'),
    })
  })

  it('rejects with network_error when no response arrives', async () => {
    const api = createClient()
    api.server.disconnectOnce('/quota')

    await expect(api.getQuota({})).rejects.toMatchObject({ code: 'network_error' })
  })

  it('rejects with request_timeout after 30 seconds', async () => {
    const api = createClient()
    api.server.deferResponse('/quota')
    const onError = jest.fn()
    api.getQuota({}).catch(onError)

    await jest.advanceTimersByTimeAsync(30_000)

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'request_timeout' }))
  })

  it('accepts a response that arrives within 30 seconds', async () => {
    const api = createClient()
    const sendResponse = api.server.deferResponse('/quota')
    const request = api.getQuota({})

    await jest.advanceTimersByTimeAsync(29_999)
    sendResponse()

    await expect(request).resolves.toMatchObject({ limit: 3 })
  })

  it('rejects an HTML page in response to account deletion', async () => {
    const api = createClient()
    api.server.respondOnce('/account', { status: 200, body: '<html>Wi-Fi login</html>' })

    await expect(api.deleteAccount()).rejects.toMatchObject({ code: 'invalid_response' })
  })
})

describe('generateCards', () => {
  function requestCard(card: object) {
    const api = createClient()
    const body = { reply: 'Done', cards: [card], quota: buildQuota() }
    api.server.respondOnce('/generate', buildJsonResponse(body))
    return api.generateCards(GENERATE_REQUEST)
  }

  it.each([
    ['an empty hook', { hook: '' }],
    ['a hook of 151 characters', { hook: 'a'.repeat(151) }],
    ['no steps', { steps: [] }],
    ['13 steps', { steps: Array(13).fill('Film it') }],
    ['a script of 2,001 characters', { script: 'a'.repeat(2001) }],
    ['a caption of 2,201 characters', { caption: 'a'.repeat(2201) }],
    ['31 hashtags', { hashtags: Array(31).fill('#hair') }],
    ['a hashtag with a space', { hashtags: ['#hair tips'] }],
  ])('rejects a card with %s', async (_description, overrides) => {
    const request = requestCard(buildGeneratedCard(overrides))

    await expect(request).rejects.toMatchObject({ code: 'invalid_response' })
  })

  it('counts lengths in code points, as the server does', async () => {
    const card = buildGeneratedCard({ hook: '🎬'.repeat(150) })

    await expect(requestCard(card)).resolves.toMatchObject({ cards: [card] })
  })
})
