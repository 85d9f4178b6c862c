import { describe, expect } from 'vitest'
import { expectError } from './helpers/api-client.js'
import { buildBrand, buildCard, buildIdeas, buildUserMessage, EMAIL } from './helpers/factories.js'
import { it } from './helpers/fixtures.js'

function expectInvalidField(response, field) {
  expectError(response, 400, 'invalid_request')
  expect(response.body.error.message).toContain(`${field}:`)
}

describe('a request body', () => {
  it.for([
    ['is malformed JSON', '{"email": ', {}],
    ['is an array', '[]', {}],
    ['is null', 'null', {}],
    ['has another content type', 'email=a', { 'Content-Type': 'text/plain' }],
    ['has an unsupported charset', '{}', { 'Content-Type': 'application/json; charset=latin1' }],
    ['is not the gzip that it declares', '{}', { 'Content-Encoding': 'gzip' }],
  ])('returns 400 when it %s', async ([, body, headers], { api }) => {
    const response = await api
      .sendRequest('post', '/auth/request-code')
      .type('json')
      .set(headers)
      .send(body)

    expectInvalidField(response, 'body')
  })

  it('returns 413 when it exceeds 512 kB', async ({ api }) => {
    expectError(await api.requestCode('x'.repeat(512 * 1024)), 413, 'payload_too_large')
  })
})

describe('sign-in', () => {
  it.for([
    ['is missing', undefined],
    ['has no domain', 'creator'],
    ['lists two addresses', `${EMAIL},${EMAIL}`],
    ['contains a header line', `${EMAIL}\r\nBcc: ${EMAIL}`],
    ['contains NUL', `\0${EMAIL}`],
    ['is too long', 'x'.repeat(250) + EMAIL],
  ])('rejects an email that %s', async ([, email], { api }) => {
    expectInvalidField(await api.requestCode(email), 'email')
  })

  it.for(['12345', '1234567', 'abcdef', 123456])('rejects the code %j', async (code, { api }) => {
    expectInvalidField(await api.verifyCode(EMAIL, code), 'code')
  })
})

describe('POST /generate', () => {
  it.for([
    ['name', 'is blank', '  '],
    ['name', 'has 81 characters', 'x'.repeat(81)],
    ['name', 'contains NUL', 'a\0b'],
    ['name', 'contains a lone surrogate', 'a\ud83d'],
    ['description', 'has 501 characters', 'x'.repeat(501)],
    ['audience', 'has 301 characters', 'x'.repeat(301)],
    ['tone', 'has 61 characters', 'x'.repeat(61)],
    ['outputLanguage', 'has 61 characters', 'x'.repeat(61)],
    ['businessDetails', 'has 1,501 characters', 'x'.repeat(1501)],
    ['sector', 'is unknown', 'florist'],
  ])('rejects a brand.%s that %s', async ([field, , value], { signedInApi }) => {
    const response = await signedInApi.generateCards({ brand: buildBrand({ [field]: value }) })

    expectInvalidField(response, `brand.${field}`)
  })

  it.for([
    ['messages', 'is empty', []],
    ['messages', 'has 21 items', Array(21).fill(buildUserMessage())],
    ['messages', 'has 150,000 invalid items', Array(150_000).fill({})],
    ['messages', 'ends with an assistant message', [{ role: 'assistant', text: 'Hello' }]],
    ['templateId', 'has 81 characters', 'x'.repeat(81)],
    ['requestId', 'is not a UUID', 'request-1'],
    ['cardCount', 'is 0', 0],
    ['cardCount', 'is 4', 4],
    ['topics', 'is empty', []],
    ['topics', 'has 4 items', buildIdeas(4)],
    ['ideaCount', 'is 13', 13],
    ['targetDurationSec', 'is 91', 91],
    ['plan', 'is unknown', 'lifetime'],
  ])('returns 400 when %s %s', async ([field, , value], { signedInApi }) => {
    expectInvalidField(await signedInApi.generateCards({ [field]: value }), field)
  })

  it('rejects a message of 4,001 characters', async ({ signedInApi }) => {
    const messages = [buildUserMessage('x'.repeat(4001))]

    expectInvalidField(await signedInApi.generateCards({ messages }), 'messages.0.text')
  })

  it('rejects an attached script of 2,001 characters', async ({ signedInApi }) => {
    const attachedCard = buildCard({ script: 'x'.repeat(2001) })

    expectInvalidField(await signedInApi.generateCards({ attachedCard }), 'attachedCard.script')
  })

  it('rejects topics together with ideaCount', async ({ signedInApi }) => {
    const response = await signedInApi.generateCards({ topics: buildIdeas(1), ideaCount: 12 })

    expectInvalidField(response, 'body')
  })

  it('accepts the longest history in four-byte characters', async ({ signedInApi }) => {
    const messages = Array(20).fill(buildUserMessage('😀'.repeat(4000)))

    expect((await signedInApi.generateCards({ messages })).status).toBe(200)
  })

  it('accepts an empty audience', async ({ signedInApi }) => {
    const brand = buildBrand({ audience: '' })

    expect((await signedInApi.generateCards({ brand })).status).toBe(200)
  })

  it('accepts null as templateId', async ({ signedInApi }) => {
    expect((await signedInApi.generateCards({ templateId: null })).status).toBe(200)
  })
})

describe('GET /quota', () => {
  it.for([
    ['plan', ['monthly', 'annual']],
    ['purchasedAt', '2027-02-30T00:00:00Z'],
    ['timeZone', 'Europe/Atlantis'],
    ['timeZone', 'UTC\0'],
  ])('rejects %s=%j', async ([field, value], { signedInApi }) => {
    expectInvalidField(await signedInApi.getQuota({ [field]: value }), field)
  })

  it.for([
    ['timeZone', 'UTC'],
    ['timeZone', 'Asia/Calcutta'],
    ['timeZone', 'europe/rome'],
    ['purchasedAt', '2027-01-05T10:00:00+01:00'],
    ['purchasedAt', '0000-01-01T00:00:00Z'],
    ['purchasedAt', '9999-12-31T23:59:59-12:00'],
  ])('accepts %s=%s', async ([field, value], { signedInApi }) => {
    expect((await signedInApi.getQuota({ plan: 'monthly', [field]: value })).status).toBe(200)
  })
})

describe('POST /reports', () => {
  it('rejects a reply of 4,001 characters', async ({ signedInApi }) => {
    expectInvalidField(await signedInApi.reportReply({ reply: 'x'.repeat(4001) }), 'reply')
  })

  it('rejects 150,000 invalid cards', async ({ signedInApi }) => {
    const cards = Array(150_000).fill({})

    expectInvalidField(await signedInApi.reportReply({ reply: 'Text', cards }), 'cards')
  })
})
