import { randomUUID } from 'node:crypto'
import { describe, expect, vi } from 'vitest'
import { expectError, sendConcurrently } from './helpers/api-client.js'
import { buildIdeas, QUESTION_OUTPUT } from './helpers/factories.js'
import { it } from './helpers/fixtures.js'

const IDEAS = { ideaCount: 12 }

function requestIdeas(client, requestCount, plan = 'none') {
  return sendConcurrently(requestCount, () => client.generateCards({ ...IDEAS, plan }).expect(200))
}

describe('the daily limit on replies without cards', () => {
  it.beforeEach(() => {
    vi.setSystemTime('2027-03-10T00:00:00Z')
  })

  it('allows 20 of 25 concurrent questions on the free plan', async ({
    signedInApi,
    modelServer,
  }) => {
    modelServer.setOutput(QUESTION_OUTPUT)

    const responses = await sendConcurrently(25, () => signedInApi.generateCards())

    expect(responses.filter((response) => response.ok)).toHaveLength(20)
  })

  it('is 200 on a paid plan', async ({ signedInApi }) => {
    for (const hour of ['01', '02', '03', '04']) {
      vi.setSystemTime(`2027-03-10T${hour}:00:00Z`)
      await requestIdeas(signedInApi, 50, 'monthly')
    }

    const response = await signedInApi.generateCards({ ...IDEAS, plan: 'monthly' })

    expectError(response, 429, 'reply_limit_reached')
  })

  it('refuses a prompt without a model call', async ({ signedInApi, modelServer }) => {
    await requestIdeas(signedInApi, 20)

    expectError(await signedInApi.generateCards(), 429, 'reply_limit_reached')
    expect(modelServer.requests).toHaveLength(20)
  })

  it('states the remaining seconds in Retry-After', async ({ signedInApi }) => {
    await requestIdeas(signedInApi, 20)
    vi.setSystemTime('2027-03-10T22:00:00Z')

    const response = await signedInApi.generateCards(IDEAS)

    expect(response.headers['retry-after']).toBe('7200')
  })

  it('resets after 24 hours', async ({ signedInApi }) => {
    await requestIdeas(signedInApi, 20)
    vi.setSystemTime('2027-03-11T00:00:00Z')

    expect((await signedInApi.generateCards(IDEAS)).status).toBe(200)
  })

  it('does not count a failure', async ({ signedInApi, modelServer }) => {
    await requestIdeas(signedInApi, 19)
    modelServer.setNextOutput('Not JSON')
    await signedInApi.generateCards(IDEAS).expect(502)

    expect((await signedInApi.generateCards(IDEAS)).status).toBe(200)
  })

  it('does not count a reply with cards', async ({ signedInApi }) => {
    await requestIdeas(signedInApi, 19)
    await signedInApi.generateCards().expect(200)

    expect((await signedInApi.generateCards(IDEAS)).status).toBe(200)
  })

  it('does not block a redelivery', async ({ signedInApi }) => {
    const requestId = randomUUID()
    await signedInApi.generateCards({ requestId }).expect(200)
    await requestIdeas(signedInApi, 20)

    expect((await signedInApi.generateCards({ requestId })).status).toBe(200)
  })

  it('does not block a request with topics', async ({ signedInApi }) => {
    await requestIdeas(signedInApi, 20)

    expect((await signedInApi.generateCards({ topics: buildIdeas(1) })).status).toBe(200)
  })
})
