import { randomUUID } from 'node:crypto'
import { describe, expect } from 'vitest'
import { buildCompletion } from '../dev/fake-model-server.js'
import { expectError, getUsedCount } from './helpers/api-client.js'
import {
  buildBrand,
  buildCard,
  buildIdeaCard,
  buildIdeas,
  buildModelOutput,
  buildUserMessage,
  QUESTION_OUTPUT,
} from './helpers/factories.js'
import { it } from './helpers/fixtures.js'
import { parseRequestTag } from './helpers/prompt.js'

describe('a request with attachedCard', () => {
  it('sends the current text of an edited card to the model', async ({
    signedInApi,
    modelServer,
  }) => {
    await signedInApi.generateCards({
      messages: [
        { role: 'assistant', text: 'Here you are.', cards: [buildCard()] },
        buildUserMessage('Make it shorter'),
      ],
      attachedCard: buildCard({ script: 'An edited script' }),
    })

    expect(parseRequestTag(modelServer.requests[0], 'attached_card').script).toBe(
      'An edited script',
    )
  })

  it('does not send notes to the model', async ({ signedInApi, modelServer }) => {
    await signedInApi.generateCards({ attachedCard: buildCard({ notes: 'A private note' }) })

    expect(JSON.stringify(modelServer.requests[0].body)).not.toContain('A private note')
  })

  it('costs one card, whatever cardCount is', async ({ signedInApi }) => {
    const { body } = await signedInApi.generateCards({ attachedCard: buildCard(), cardCount: 3 })

    expect(body).toMatchObject({ cards: { length: 1 }, quota: { used: 1 } })
  })

  it('accepts an idea that has only a title', async ({ signedInApi }) => {
    const { body } = await signedInApi.generateCards({ attachedCard: buildIdeaCard() })

    expect(body.cards).toHaveLength(1)
  })
})

describe.for([
  ['attachedCard', { attachedCard: buildCard() }],
  [
    'a card in messages',
    {
      messages: [
        { role: 'assistant', text: 'Here you are.', cards: [buildCard()] },
        buildUserMessage('Make it shorter'),
      ],
    },
  ],
])('a revision of %s', ([, request]) => {
  it('returns 502 and charges nothing when it is unchanged', async ({
    signedInApi,
    modelServer,
  }) => {
    modelServer.setOutput(buildModelOutput({ card: buildCard() }))

    expectError(await signedInApi.generateCards(request), 502, 'invalid_model_output')
    expect(await getUsedCount(signedInApi)).toBe(0)
  })

  it('is delivered when only its punctuation differs', async ({ signedInApi, modelServer }) => {
    const card = buildCard({ caption: 'Less movement, less frizz!' })
    modelServer.setOutput(buildModelOutput({ card }))

    expect((await signedInApi.generateCards(request)).body.cards).toEqual([card])
  })
})

describe('a request with topics', () => {
  const topics = buildIdeas(3)

  /** Sends a card with the title of its topic, or invalid output for `failingTitle`. */
  function createTopicHandler(failingTitle) {
    return (response) => {
      const { title } = parseRequestTag(response.req, 'topic')
      const output = buildModelOutput({ card: buildCard({ title, hook: title, script: title }) })
      response.json(buildCompletion(title === failingTitle ? 'Not JSON' : output))
    }
  }

  it('makes one model call per topic', async ({ signedInApi, modelServer }) => {
    await signedInApi.generateCards({ topics })

    const titles = modelServer.requests.map((request) => parseRequestTag(request, 'topic').title)
    expect(titles.sort()).toEqual(['Idea 1', 'Idea 2', 'Idea 3'])
  })

  it('names the topic of each card when one call fails', async ({ signedInApi, modelServer }) => {
    modelServer.handleRequests(createTopicHandler('Idea 2'))

    const { body } = await signedInApi.generateCards({ topics })

    expect(body.cards).toMatchObject([
      { title: 'Idea 1', topicIndex: 0 },
      { title: 'Idea 3', topicIndex: 2 },
    ])
  })

  it('writes the first topics when the quota does not cover all', async ({ signedInApi }) => {
    await signedInApi.generateCards()

    const { body } = await signedInApi.generateCards({ topics })

    expect(body.cards).toMatchObject([{ topicIndex: 0 }, { topicIndex: 1 }])
  })

  it('is redelivered without a second charge', async ({ signedInApi }) => {
    const request = { topics, requestId: randomUUID(), plan: 'monthly' }
    await signedInApi.generateCards(request)

    const { body } = await signedInApi.generateCards(request)

    expect(body).toMatchObject({ cards: { length: 3 }, quota: { used: 3 } })
  })

  it('returns 502 when the model asks a question', async ({ signedInApi, modelServer }) => {
    modelServer.setOutput(QUESTION_OUTPUT)

    expectError(await signedInApi.generateCards({ topics }), 502, 'invalid_model_output')
  })
})

describe('a request with ideaCount', () => {
  it('returns ideas and charges nothing', async ({ signedInApi }) => {
    const { body } = await signedInApi.generateCards({ ideaCount: 12 })

    expect(body).toMatchObject({ ideas: buildIdeas(12), cards: [], quota: { used: 0 } })
  })

  it('drops ideas beyond ideaCount', async ({ signedInApi }) => {
    const { body } = await signedInApi.generateCards({ ideaCount: 5 })

    expect(body.ideas).toEqual(buildIdeas(5))
  })

  it('returns 402 when used equals limit', async ({ signedInApi }) => {
    await signedInApi.generateCards({ cardCount: 3 })

    expectError(await signedInApi.generateCards({ ideaCount: 12 }), 402, 'quota_exhausted')
  })
})

describe.for([
  ['a card', {}],
  ['ideas', { ideaCount: 12 }],
])('the model call for %s', ([, fields]) => {
  it('contains the titles of earlier messages', async ({ signedInApi, modelServer }) => {
    const messages = [
      { role: 'assistant', text: 'Some ideas.', titles: ['Winter static'] },
      buildUserMessage(),
    ]

    await signedInApi.generateCards({ ...fields, messages })

    expect(parseRequestTag(modelServer.requests[0], 'conversation')).toEqual(messages)
  })

  it('contains businessDetails', async ({ signedInApi, modelServer }) => {
    const brand = buildBrand({ businessDetails: 'A cut costs £40.' })

    await signedInApi.generateCards({ ...fields, brand })

    expect(parseRequestTag(modelServer.requests[0], 'brand')).toEqual(brand)
  })
})
