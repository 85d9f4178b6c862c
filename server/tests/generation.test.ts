import { describe, expect, vi } from 'vitest'
import { expectError, getUsedCount } from './helpers/api-client.js'
import {
  buildCard,
  buildCards,
  buildModelOutput,
  buildUserMessage,
  QUESTION_OUTPUT,
} from './helpers/factories.js'
import { it } from './helpers/fixtures.js'
import { sendValidOutput } from './helpers/model-server.js'

describe('POST /generate', () => {
  it('returns the reply, one card and the charged quota by default', async ({ signedInApi }) => {
    const { body } = await signedInApi.generateCards()

    expect(body).toMatchObject({
      reply: 'Here is your video.',
      cards: buildCards(1),
      quota: { limit: 3, used: 1 },
    })
  })

  it('charges one unit per card', async ({ signedInApi }) => {
    await signedInApi.generateCards({ cardCount: 2 })

    expect(await getUsedCount(signedInApi)).toBe(2)
  })

  it('asks the model for no more cards than remain', async ({ signedInApi, modelServer }) => {
    await signedInApi.generateCards({ cardCount: 2 })

    await signedInApi.generateCards({ cardCount: 3 }).expect(200)

    expect(modelServer.requests).toHaveLength(3)
  })

  it('delivers a valid card whose reply is empty', async ({ signedInApi, modelServer }) => {
    modelServer.setNextOutput(buildModelOutput({ reply: '' }))

    const { body } = await signedInApi.generateCards()

    expect(body).toMatchObject({ reply: 'Here you go.', cards: [buildCard()] })
  })

  it('returns 502 for output with neither a card nor a question', async ({
    signedInApi,
    modelServer,
  }) => {
    modelServer.setNextOutput(buildModelOutput({ reply: '', card: null }))

    expectError(await signedInApi.generateCards(), 502, 'invalid_model_output')
  })

  it('charges nothing for a question without cards', async ({ signedInApi, modelServer }) => {
    modelServer.setNextOutput(QUESTION_OUTPUT)

    const { body } = await signedInApi.generateCards()

    expect(body).toMatchObject({ reply: 'Which product?', cards: [], quota: { used: 0 } })
  })

  it('returns 402 without a model call when used equals limit', async ({
    signedInApi,
    modelServer,
  }) => {
    await signedInApi.generateCards({ cardCount: 3 })

    expectError(await signedInApi.generateCards(), 402, 'quota_exhausted')
    expect(modelServer.requests).toHaveLength(3)
  })

  it('accepts its own response as history', async ({ signedInApi, modelServer }) => {
    modelServer.setNextOutput(buildModelOutput({ reply: '😀'.repeat(4000) }))
    const { body } = await signedInApi.generateCards()
    const assistantMessage = { role: 'assistant', text: body.reply, cards: body.cards }

    const response = await signedInApi.generateCards({
      messages: [assistantMessage, buildUserMessage('Make it shorter')],
    })

    expect(response.status).toBe(200)
  })
})

describe('a request for several cards', () => {
  it('starts every model call before any has finished', async ({ signedInApi, modelServer }) => {
    modelServer.waitForRequests(3).then((responses) => responses.forEach(sendValidOutput))

    const { body } = await signedInApi.generateCards({ cardCount: 3 })

    expect(body.cards).toHaveLength(3)
  })

  it('gives each model call its own angle', async ({ signedInApi, modelServer }) => {
    await signedInApi.generateCards({ cardCount: 3 })

    const angles = modelServer.requests.map(
      ({ body }) => body.messages[0].content.match(/Your angle: .*/)[0],
    )
    expect(new Set(angles).size).toBe(3)
  })

  it.for([
    ['malformed JSON', 'Not JSON'],
    ['an invalid card', buildModelOutput({ card: buildCard({ steps: [] }) })],
    ['a question', QUESTION_OUTPUT],
  ])(
    'delivers and charges the other cards when one call returns %s',
    async ([, output], { signedInApi, modelServer }) => {
      modelServer.setNextOutput(output)

      const { body } = await signedInApi.generateCards({ cardCount: 3 })

      expect(body).toMatchObject({
        reply: 'Here is your video.',
        cards: { length: 2 },
        quota: { used: 2 },
      })
    },
  )

  it.for([
    ['hook', { hook: buildCard().hook.toUpperCase(), script: 'Another script' }],
    ['script', { hook: 'Another hook' }],
  ])(
    'charges once for two cards with the same %s',
    async ([, fields], { signedInApi, modelServer }) => {
      modelServer.setNextOutput(buildModelOutput())
      modelServer.setNextOutput(buildModelOutput({ card: buildCard(fields) }))

      const { body } = await signedInApi.generateCards({ cardCount: 2 })

      expect(body).toMatchObject({ cards: { length: 1 }, quota: { used: 1 } })
    },
  )

  it('returns the question of one call when the other fails', async ({
    signedInApi,
    modelServer,
  }) => {
    modelServer.setNextOutput('Not JSON')
    modelServer.setNextOutput(QUESTION_OUTPUT)

    const { body } = await signedInApi.generateCards({ cardCount: 2 })

    expect(body).toMatchObject({ reply: 'Which product?', cards: [] })
  })

  it('delivers the cards that are finished at the timeout', async ({ startApp, session }) => {
    const writeCard = vi
      .fn(async (_input, signal) => {
        await vi.advanceTimersByTimeAsync(25_000)
        signal.throwIfAborted()
      })
      .mockResolvedValueOnce(buildModelOutput())
    const api = await startApp({ cardWriter: { writeCard } })
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })

    const { body } = await api.withToken(session.sessionToken).generateCards({ cardCount: 2 })

    expect(body).toMatchObject({ cards: [buildCard()], quota: { used: 1 } })
  })
})
