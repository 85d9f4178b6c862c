import { randomUUID } from 'node:crypto'
import { describe, expect } from 'vitest'
import { buildCompletion } from '../dev/fake-model-server.js'
import { createSession } from '../src/auth/sessions.js'
import { expectError, getUsedCount, sendConcurrently } from './helpers/api-client.js'
import {
  buildBrand,
  buildCard,
  buildIdeas,
  buildModelOutput,
  buildUserMessage,
  OTHER_EMAIL,
  QUESTION_OUTPUT,
} from './helpers/factories.js'
import { it } from './helpers/fixtures.js'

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

    expect(body).toMatchObject({ cards: { length: 3 }, quota: { used: 3 } })
  })

  it('receives no more cards than were charged', async ({ signedInApi, modelServer }) => {
    modelServer.setNextOutput('Not JSON')
    await signedInApi.generateCards({ requestId, cardCount: 3 })

    const { body } = await signedInApi.generateCards({ requestId, cardCount: 3 })

    expect(body.cards).toHaveLength(2)
  })

  it('lowers the charge to the number of cards delivered', async ({ signedInApi, modelServer }) => {
    await signedInApi.generateCards({ requestId, cardCount: 3 })
    modelServer.setOutput(buildModelOutput())

    const { body } = await signedInApi.generateCards({ requestId, cardCount: 3 })

    expect(body).toMatchObject({ cards: { length: 1 }, quota: { used: 1 } })
    expect(await getUsedCount(signedInApi)).toBe(1)
  })

  it('requires a card in the JSON schema', async ({ signedInApi, modelServer }) => {
    await signedInApi.generateCards({ requestId })

    await signedInApi.generateCards({ requestId })

    const { schema } = modelServer.requests[1].body.response_format.json_schema
    expect(schema.properties.card.type).toBe('object')
  })

  it('returns 502 when the model asks a question', async ({ signedInApi, modelServer }) => {
    await signedInApi.generateCards({ requestId })
    modelServer.setNextOutput(QUESTION_OUTPUT)

    expectError(await signedInApi.generateCards({ requestId }), 502, 'invalid_model_output')
  })

  it('returns 502 for a question when another attempt was charged meanwhile', async ({
    signedInApi,
    modelServer,
  }) => {
    modelServer.handleNextRequest(async (response) => {
      await signedInApi.generateCards({ requestId })
      response.json(buildCompletion(QUESTION_OUTPUT))
    })

    expectError(await signedInApi.generateCards({ requestId }), 502, 'invalid_model_output')
  })

  it('does not count an attempt without cards as a delivery', async ({
    signedInApi,
    modelServer,
  }) => {
    await sendConcurrently(2, () => signedInApi.generateCards({ requestId }).expect(200))
    modelServer.setNextOutput(QUESTION_OUTPUT)
    await signedInApi.generateCards({ requestId })

    const { body } = await signedInApi.generateCards({ requestId })

    expect(body).toMatchObject({ cards: { length: 1 }, quota: { used: 1 } })
  })

  it('is free after the brand and the history have changed', async ({ signedInApi }) => {
    await signedInApi.generateCards({ requestId })

    const { body } = await signedInApi.generateCards({
      requestId,
      brand: buildBrand({ tone: 'expert' }),
      messages: [buildUserMessage('An earlier prompt'), buildUserMessage()],
    })

    expect(body.quota.used).toBe(1)
  })

  it.for([
    ['prompt', {}, { messages: [buildUserMessage('Another topic')] }],
    ['cardCount', { cardCount: 3 }, { cardCount: 1 }],
    ['list of topics', { topics: buildIdeas(3) }, { topics: buildIdeas(1) }],
    ['attachedCard', { attachedCard: buildCard() }, { attachedCard: buildCard({ script: '' }) }],
    ['ideaCount', {}, { ideaCount: 12 }],
  ])('returns 409 for a different %s', async ([, firstFields, secondFields], { signedInApi }) => {
    await signedInApi.generateCards({ requestId, ...firstFields })

    const response = await signedInApi.generateCards({ requestId, ...secondFields })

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
