import { once } from 'node:events'
import { describe, expect, vi } from 'vitest'
import { expectError, getUsedCount } from './helpers/api-client.js'
import { buildCard, buildModelOutput } from './helpers/factories.js'
import { it } from './helpers/fixtures.js'

describe('the completion request', () => {
  it('has only the parameters that all compatible servers support', async ({
    signedInApi,
    modelServer,
  }) => {
    await signedInApi.generateCards()

    expect(modelServer.requests[0].body).toEqual({
      model: 'test-model',
      messages: [
        { role: 'system', content: expect.stringContaining('# Card fields') },
        { role: 'user', content: expect.stringContaining('A video about frizz') },
      ],
      response_format: expect.objectContaining({ type: 'json_schema' }),
      max_tokens: 1800,
    })
  })

  it('carries MODEL_API_KEY as a bearer token', async ({ startApp, session, modelServer }) => {
    const api = await startApp({ modelConfig: { MODEL_API_KEY: 'configured-key' } })

    await api.withToken(session.sessionToken).generateCards()

    expect(modelServer.requests[0].headers.authorization).toBe('Bearer configured-key')
  })

  it('carries the credentials of MODEL_BASE_URL as Basic authentication', async ({
    startApp,
    session,
    modelServer,
  }) => {
    const baseUrl = modelServer.baseUrl.replace('//', '//user:p%40ssword@')
    const api = await startApp({ modelConfig: { MODEL_BASE_URL: baseUrl } })

    await api.withToken(session.sessionToken).generateCards()

    expect(modelServer.requests[0].headers.authorization).toBe(`Basic ${btoa('user:p@ssword')}`)
  })

  it('has no Authorization header without MODEL_API_KEY', async ({ signedInApi, modelServer }) => {
    await signedInApi.generateCards()

    expect(modelServer.requests[0].headers).not.toHaveProperty('authorization')
  })

  it('ignores a trailing slash in MODEL_BASE_URL', async ({ startApp, session, modelServer }) => {
    const api = await startApp({ modelConfig: { MODEL_BASE_URL: `${modelServer.baseUrl}/` } })

    await api.withToken(session.sessionToken).generateCards()

    expect(modelServer.requests[0].url).toBe('/v1/chat/completions')
  })
})

describe('invalid output returns 502 and charges nothing', () => {
  it.for([
    ['malformed JSON', '{"reply": "Here', 'stop'],
    ['a card outside the limits', buildModelOutput({ card: buildCard({ steps: [] }) }), 'stop'],
    ['empty content', '', 'stop'],
    ['finish_reason length', buildModelOutput(), 'length'],
    ['finish_reason content_filter', buildModelOutput(), 'content_filter'],
  ])('for %s', async ([, content, finishReason], { signedInApi, modelServer }) => {
    modelServer.setNextOutput(content, finishReason)

    expectError(await signedInApi.generateCards(), 502, 'invalid_model_output')
    expect(await getUsedCount(signedInApi)).toBe(0)
  })

  it.for([
    [
      'a refusal',
      {
        choices: [
          { finish_reason: 'stop', message: { content: buildModelOutput(), refusal: 'No.' } },
        ],
      },
    ],
    ['no choices', { choices: [] }],
    ['an HTML page', '<html>Gateway</html>'],
  ])('for %s', async ([, body], { signedInApi, modelServer }) => {
    modelServer.handleNextRequest((response) => response.send(body))

    expectError(await signedInApi.generateCards(), 502, 'invalid_model_output')
    expect(await getUsedCount(signedInApi)).toBe(0)
  })
})

describe.for([
  ['status 429', (response) => response.sendStatus(429)],
  ['status 503', (response) => response.sendStatus(503)],
  ['an error inside a 200', (response) => response.json({ error: { code: 502 } })],
  ['a connection reset', (response) => response.socket.resetAndDestroy()],
  [
    'a body that breaks off',
    (response) => response.write('{"choices": [', () => response.destroy()),
  ],
])('a transient failure with %s', ([, sendFailure]) => {
  it('is retried', async ({ signedInApi, modelServer }) => {
    modelServer.handleNextRequest(sendFailure)

    const { body } = await signedInApi.generateCards()

    expect(body).toMatchObject({ cards: { length: 1 }, quota: { used: 1 } })
  })

  it('returns 503 after the second attempt', async ({ signedInApi, modelServer }) => {
    modelServer.handleRequests(sendFailure)

    expectError(await signedInApi.generateCards(), 503, 'model_unavailable')
    expect(modelServer.requests).toHaveLength(2)
  })
})

describe('a permanent failure returns 503 without a retry and charges nothing', () => {
  it.for([307, 400, 401])('for status %i', async (status, { signedInApi, modelServer }) => {
    modelServer.handleNextRequest((response) =>
      response.location(response.req.url).sendStatus(status),
    )

    expectError(await signedInApi.generateCards(), 503, 'model_unavailable')
    expect(await getUsedCount(signedInApi)).toBe(0)
  })
})

describe('a response above 1 MB', () => {
  it('is refused before it has ended', async ({ signedInApi, modelServer }) => {
    let connectionClosed
    modelServer.handleNextRequest((response) => {
      connectionClosed = once(response, 'close')
      response.write(' '.repeat(1_000_001))
    })

    expectError(await signedInApi.generateCards(), 502, 'invalid_model_output')
    await connectionClosed
  })
})

describe('after 25 s, a timeout returns 504 and charges nothing', () => {
  const advanceToTimeout = () => vi.advanceTimersByTime(25_000)

  it.for([
    ['no response', advanceToTimeout],
    [
      'a stalled body',
      (response) => response.type('json').write('{"choices": [', advanceToTimeout),
    ],
  ])('for %s', async ([, handleRequest], { signedInApi, modelServer }) => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
    modelServer.handleNextRequest(handleRequest)

    expectError(await signedInApi.generateCards(), 504, 'model_timeout')
    expect(await getUsedCount(signedInApi)).toBe(0)
  })
})
