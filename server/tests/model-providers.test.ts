import { describe, expect } from 'vitest'
import { buildCompletion } from '../dev/fake-model-server.js'
import { buildCard, buildModelOutput } from './helpers/factories.js'
import { it as baseIt } from './helpers/fixtures.js'
import { sendValidOutput } from './helpers/model-server.js'

// Each predicate accepts the requests that the provider's documentation allows.
const PROVIDERS = [
  {
    name: 'GPT-5.x, which rejects max_tokens',
    extraBody: { max_tokens: null, max_completion_tokens: 6000 },
    acceptsRequest: ({ body }) => !('max_tokens' in body) && body.max_completion_tokens === 6000,
  },
  {
    name: 'Claude, which requires strict mode and rejects array bounds',
    acceptsRequest: ({ body: { response_format: format } }) =>
      format.json_schema.strict && !/m(in|ax)Items/.test(JSON.stringify(format)),
  },
  {
    name: 'DeepSeek, which requires json_object and the word JSON in the prompt',
    extraBody: { response_format: { type: 'json_object' } },
    acceptsRequest: ({ body }) =>
      JSON.stringify(body.response_format) === '{"type":"json_object"}' &&
      /json/i.test(body.messages[0].content),
  },
  {
    name: 'Azure, which has a query in its base URL',
    urlSuffix: '?api-version=preview',
    acceptsRequest: ({ url }) => url === '/v1/chat/completions?api-version=preview',
  },
  {
    name: 'llama.cpp, which cannot apply string constraints',
    acceptsRequest: ({ body }) => !/maxLength|pattern/.test(JSON.stringify(body.response_format)),
  },
]

describe.for(PROVIDERS)('$name', ({ extraBody, urlSuffix = '', acceptsRequest }) => {
  const it = baseIt.extend('providerApi', async ({ startApp, session, modelServer }) => {
    modelServer.handleRequests((response) =>
      acceptsRequest(response.req) ? sendValidOutput(response) : response.sendStatus(400),
    )
    const modelConfig = {
      MODEL_BASE_URL: modelServer.baseUrl + urlSuffix,
      MODEL_EXTRA_BODY: extraBody,
    }
    const api = await startApp({ modelConfig })
    return api.withToken(session.sessionToken)
  })

  it('writes cards', async ({ providerApi }) => {
    const { body } = await providerApi.generateCards({ cardCount: 3 })

    expect(body.cards).toHaveLength(3)
  })

  it('writes ideas', async ({ providerApi }) => {
    const { body } = await providerApi.generateCards({ ideaCount: 12 })

    expect(body.ideas).toHaveLength(12)
  })
})

describe('a completion gives a card', () => {
  baseIt.for([
    ['finish_reason eos', buildCompletion(buildModelOutput(), 'eos')],
    [
      'a leading <think> block',
      buildCompletion(`<think>\nUse {"card": null}?\n</think>\n\n${buildModelOutput()}`),
    ],
    [
      'a <think> block and a code fence',
      buildCompletion(`<think></think>\n\`\`\`json\n${buildModelOutput()}\n\`\`\``),
    ],
  ])('with %s', async ([, completion], { signedInApi, modelServer }) => {
    modelServer.handleNextRequest((response) => response.json(completion))

    const { body } = await signedInApi.generateCards()

    expect(body.cards).toEqual([buildCard()])
  })
})
