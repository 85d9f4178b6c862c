import { NOW } from '@test/clock'
import { BRAND_ID, buildMessage, buildReply, buildSecondBrand } from '@test/factories'

import { getConversation, getNextTimestamp, hasTimeGap } from './conversation'

describe('getConversation', () => {
  it('sorts the messages from oldest to newest', () => {
    const prompt = buildMessage()
    const reply = buildReply()
    const messages = new Map([reply, prompt].map((message) => [message.id, message]))

    expect(getConversation(messages, BRAND_ID)).toEqual([prompt, reply])
  })

  it('omits the messages of another brand', () => {
    const message = buildMessage({ brandId: buildSecondBrand().id })

    expect(getConversation(new Map([[message.id, message]]), BRAND_ID)).toEqual([])
  })
})

describe('getNextTimestamp', () => {
  it('returns the current time', () => {
    expect(getNextTimestamp([buildMessage()], NOW)).toBe(NOW.toISOString())
  })

  it('follows the last message when the clock has moved back', () => {
    const conversation = [buildMessage({ createdAt: '2027-01-10T09:00:00.000Z' })]

    expect(getNextTimestamp(conversation, NOW)).toBe('2027-01-10T09:00:00.001Z')
  })
})

describe('hasTimeGap', () => {
  it('is false for a reply that follows its prompt', () => {
    expect(hasTimeGap(buildReply(), buildMessage())).toBe(false)
  })

  it('is true for a message on the next day', () => {
    expect(hasTimeGap(buildMessage({ createdAt: NOW.toISOString() }), buildReply())).toBe(true)
  })
})
