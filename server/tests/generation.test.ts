import { randomUUID } from 'node:crypto'
import { describe, expect } from 'vitest'
import { createSession } from '../src/auth/sessions.js'
import { expectError, getUsedCount, sendConcurrently } from './helpers/api-client.js'
import { buildCards, buildModelOutput, buildUserMessage, OTHER_EMAIL } from './helpers/factories.js'
import { it } from './helpers/fixtures.js'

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

    expect(modelServer.requests[1].body.messages[0].content).toContain('exactly 1 card')
  })

  it('drops cards beyond cardCount', async ({ signedInApi, modelServer }) => {
    modelServer.setNextOutput(buildModelOutput({ cards: buildCards(3) }))

    const { body } = await signedInApi.generateCards({ cardCount: 1 })

    expect(body).toMatchObject({ cards: buildCards(1), quota: { used: 1 } })
  })

  it('charges only for the cards that the model wrote', async ({ signedInApi, modelServer }) => {
    modelServer.setNextOutput(buildModelOutput({ cards: buildCards(1) }))

    await signedInApi.generateCards({ cardCount: 3 })

    expect(await getUsedCount(signedInApi)).toBe(1)
  })

  it('charges nothing for a question without cards', async ({ signedInApi, modelServer }) => {
    modelServer.setNextOutput(buildModelOutput({ reply: 'Which product?', cards: [] }))

    const { body } = await signedInApi.generateCards()

    expect(body).toMatchObject({ reply: 'Which product?', cards: [], quota: { used: 0 } })
  })

  it('returns 402 without a model call when used equals limit', async ({
    signedInApi,
    modelServer,
  }) => {
    await signedInApi.generateCards({ cardCount: 3 })

    expectError(await signedInApi.generateCards(), 402, 'quota_exhausted')
    expect(modelServer.requests).toHaveLength(1)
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

describe('a repeated requestId', () => {
  const requestId = randomUUID()

  it('is charged once', async ({ signedInApi }) => {
    await signedInApi.generateCards({ requestId }).expect(200)
    await signedInApi.generateCards({ requestId }).expect(200)

    expect(await getUsedCount(signedInApi)).toBe(1)
  })

  it('is delivered when the quota is exhausted', async ({ signedInApi }) => {
    await signedInApi.generateCards({ requestId, cardCount: 3 })

    const { body } = await signedInApi.generateCards({ requestId, cardCount: 3 })

    expect(body).toMatchObject({ cards: buildCards(3), quota: { used: 3 } })
  })

  it('receives no more cards than were charged', async ({ signedInApi }) => {
    await signedInApi.generateCards({ requestId, cardCount: 1 })

    const { body } = await signedInApi.generateCards({ requestId, cardCount: 3 })

    expect(body.cards).toHaveLength(1)
  })

  it('returns 409 for a different prompt', async ({ signedInApi }) => {
    await signedInApi.generateCards({ requestId })

    const response = await signedInApi.generateCards({
      requestId,
      messages: [buildUserMessage('Another topic')],
    })

    expectError(response, 409, 'request_id_conflict')
  })

  it('returns 409 after three deliveries', async ({ signedInApi }) => {
    await sendConcurrently(3, () => signedInApi.generateCards({ requestId }).expect(200))

    expectError(await signedInApi.generateCards({ requestId }), 409, 'request_id_conflict')
  })

  it('is charged when the first attempt failed', async ({ signedInApi, modelServer }) => {
    modelServer.setNextOutput('Not JSON')
    await signedInApi.generateCards({ requestId }).expect(502)

    await signedInApi.generateCards({ requestId }).expect(200)

    expect(await getUsedCount(signedInApi)).toBe(1)
  })

  it('is charged to each user separately', async ({ api, signedInApi, pool }) => {
    const { sessionToken } = await createSession(pool, OTHER_EMAIL)
    await api.withToken(sessionToken).generateCards({ requestId })

    await signedInApi.generateCards({ requestId })

    expect(await getUsedCount(signedInApi)).toBe(1)
  })
})
