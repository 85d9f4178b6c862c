import { once } from 'node:events'
import { describe, expect, vi } from 'vitest'
import { expectError, getUsedCount } from './helpers/api-client.js'
import { buildCard, buildGenerateRequest, buildModelOutput } from './helpers/factories.js'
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

  it('has no string constraint in its JSON schema', async ({ signedInApi, modelServer }) => {
    await signedInApi.generateCards()

    expect(JSON.stringify(modelServer.requests[0].body.response_format)).not.toMatch(
      /maxLength|pattern/,
    )
  })

  it('carries MODEL_API_KEY as a bearer token', async ({ startApp, session, modelServer }) => {
    const api = await startApp({ modelConfig: { MODEL_API_KEY: 'configured-key' } })

    await api.withToken(session.sessionToken).generateCards()

    expect(modelServer.requests[0].headers.authorization).toBe('Bearer configured-key')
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
    ['a card outside the limits', buildModelOutput({ cards: [buildCard({ steps: [] })] }), 'stop'],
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

describe('an upstream failure returns 503 and charges nothing', () => {
  it.for([401, 429, 500])('for status %i', async (status, { signedInApi, modelServer }) => {
    modelServer.handleNextRequest((response) => response.sendStatus(status))

    expectError(await signedInApi.generateCards(), 503, 'model_unavailable')
    expect(await getUsedCount(signedInApi)).toBe(0)
  })

  it('for a dropped connection', async ({ signedInApi, modelServer }) => {
    modelServer.handleNextRequest((response) => response.destroy())

    expectError(await signedInApi.generateCards(), 503, 'model_unavailable')
    expect(await getUsedCount(signedInApi)).toBe(0)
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

describe('a client disconnect', () => {
  it('aborts the model call and charges nothing', async ({ signedInApi, session, modelServer }) => {
    const controller = new AbortController()
    const modelResponses = modelServer.waitForRequests(1)
    const response = fetch(`${signedInApi.url}/generate`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${session.sessionToken}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify(buildGenerateRequest()),
      signal: controller.signal,
    })
    const [modelResponse] = await modelResponses
    const modelConnectionClosed = once(modelResponse, 'close')

    controller.abort()

    await expect(response).rejects.toThrow('aborted')
    await modelConnectionClosed
    expect(await getUsedCount(signedInApi)).toBe(0)
  })
})
