import { readFileSync } from 'node:fs'

import { getCalendars } from 'expo-localization'
import fc from 'fast-check'
import * as z from 'zod'

import { FREE_ENTITLEMENT } from '@/domain/billing/entitlement'
import { NOW } from '@test/clock'
import {
  buildBrand,
  buildGeneratedCard,
  buildIdeas,
  buildMessage,
  buildPreview,
  buildProEntitlement,
  buildReply,
} from '@test/factories'

import { buildGenerateRequest, buildQuotaParams } from './requestBuilders'

const MAX_BODY_BYTES = 512 * 1024
const PROMPT = buildMessage({ text: 'Make it shorter', status: 'sending' })

function loadGenerateRequestSchema() {
  const openApiJson = readFileSync('server/openapi.json', 'utf8')
  const { components } = JSON.parse(openApiJson.replaceAll('#/components/schemas/', '#/$defs/'))
  return z.fromJSONSchema({ $ref: '#/$defs/GenerateRequest', $defs: components.schemas })
}

describe('buildGenerateRequest', () => {
  it('uses the id of the prompt as requestId', () => {
    expect(buildGenerateRequest(PROMPT, buildBrand(), []).requestId).toBe(PROMPT.id)
  })

  it('sends only the descriptive fields of the brand', () => {
    const { brand } = buildGenerateRequest(PROMPT, buildBrand(), [])

    expect(Object.keys(brand)).toEqual([
      'name',
      'description',
      'audience',
      'tone',
      'sector',
      'outputLanguage',
      'businessDetails',
    ])
  })

  it('sends the last 20 messages, ending with the prompt', () => {
    const texts = Array.from({ length: 30 }, (_, index) => `Message ${index}`)
    const conversation = [...texts.map((text) => buildMessage({ text })), PROMPT]

    const { messages } = buildGenerateRequest(PROMPT, buildBrand(), conversation)

    expect(messages.map(({ text }) => text)).toEqual([...texts.slice(11), PROMPT.text])
  })

  it('omits failed messages', () => {
    const conversation = [buildMessage({ status: 'failed' }), PROMPT]

    expect(buildGenerateRequest(PROMPT, buildBrand(), conversation).messages).toHaveLength(1)
  })

  it('attaches only the latest cards, without their ids', () => {
    const { messages } = buildGenerateRequest(PROMPT, buildBrand(), [buildReply(), buildReply()])

    expect(messages.map(({ cards }) => cards)).toEqual([
      undefined,
      [buildGeneratedCard()],
      undefined,
    ])
  })

  it('names every earlier card and idea by title', () => {
    const ideaReply = buildReply({ cards: [], ideas: buildIdeas(2) })

    const { messages } = buildGenerateRequest(PROMPT, buildBrand(), [
      buildReply(),
      ideaReply,
      buildReply(),
    ])

    expect(messages.flatMap(({ titles = [] }) => titles)).toEqual([
      'Three fringe mistakes',
      'Idea 1',
      'Idea 2',
    ])
  })

  it('matches the OpenAPI schema for any stored brand and history', () => {
    const requestSchema = loadGenerateRequestSchema()
    const text = fc
      .tuple(fc.string({ unit: 'binary', maxLength: 3 }), fc.constantFrom(0, 1, 1, 100, 5000))
      .map(([unit, count]) => unit.repeat(count))
    const brand = fc
      .record({
        name: text,
        description: text,
        audience: text,
        tone: text,
        outputLanguage: text,
        businessDetails: text,
      })
      .map(buildBrand)
    const preview = fc
      .record(
        { title: text, hook: text, script: text, steps: fc.array(text), hashtags: fc.array(text) },
        { requiredKeys: [] },
      )
      .map(buildPreview)
    const reply = fc.record({ text, cards: fc.array(preview, { maxLength: 5 }) }).map(buildReply)
    const task = fc.option(
      preview.map((card) => ({ type: 'revision' as const, card })),
      { nil: undefined },
    )
    const prompt = fc.record({ text, templateId: fc.option(text), task }).map(buildMessage)

    fc.assert(
      fc.property(prompt, brand, fc.array(reply), (...input) => {
        const body = JSON.parse(JSON.stringify(buildGenerateRequest(...input)))

        expect(requestSchema.safeParse(body).error).toBeUndefined()
      }),
    )
  })

  it('removes NUL characters and lone surrogates', () => {
    const prompt = buildMessage({ text: 'Red\0 hair\ud83c\n🎬' })

    expect(buildGenerateRequest(prompt, buildBrand(), []).messages[0]?.text).toBe('Red hair\n🎬')
  })

  it('stays within the body limit with the largest history', () => {
    const preview = buildPreview({
      steps: Array(12).fill('🎬'.repeat(500)),
      script: '🎬'.repeat(2000),
      caption: '🎬'.repeat(2200),
      hashtags: Array(30).fill(`#${'🎬'.repeat(99)}`),
    })
    const reply = buildReply({ text: '🎬'.repeat(5000), cards: Array(3).fill(preview) })

    const request = buildGenerateRequest(reply, buildBrand(), Array(30).fill(reply))

    expect(Buffer.byteLength(JSON.stringify(request))).toBeLessThan(MAX_BODY_BYTES)
  })
})

describe('buildQuotaParams', () => {
  it('sends the plan, purchase date and time zone of a subscriber', () => {
    expect(buildQuotaParams(buildProEntitlement(), NOW)).toEqual({
      plan: 'monthly',
      purchasedAt: '2026-12-16T09:00:00.000Z',
      timeZone: 'Europe/Rome',
    })
  })

  it('sends no plan or purchase date after expiry', () => {
    const entitlement = buildProEntitlement({ expiresAt: '2026-12-31T09:00:00.000Z' })

    expect(buildQuotaParams(entitlement, NOW)).toEqual({ plan: 'none', timeZone: 'Europe/Rome' })
  })

  it('omits a time zone that is not an IANA name', () => {
    const [calendar] = getCalendars()
    jest.mocked(getCalendars).mockReturnValueOnce([{ ...calendar, timeZone: 'GMT+05:30' }])

    expect(buildQuotaParams(FREE_ENTITLEMENT, NOW).timeZone).toBeUndefined()
  })
})
