import { FREE_ENTITLEMENT } from '@/domain/billing/entitlement'
import { NOW } from '@test/clock'
import { buildBrand, buildMessage, buildPreview, buildSecondBrand } from '@test/factories'

import type { ChatMessage } from './message'
import { findPromptBlocker, type PromptBlocker, type SendContext } from './promptBlocker'

const CONTEXT: SendContext = {
  brands: [buildBrand(), buildSecondBrand()],
  entitlement: FREE_ENTITLEMENT,
  remainingCount: 3,
  hasConsent: true,
  isOnline: true,
  isReplyPending: false,
  isSignedIn: true,
}

function findBlocker(prompt: Partial<ChatMessage>, context: Partial<SendContext>) {
  return findPromptBlocker(buildMessage(prompt), { ...CONTEXT, ...context }, NOW)
}

describe('findPromptBlocker', () => {
  it.each<[PromptBlocker | null, Partial<ChatMessage>, Partial<SendContext>]>([
    [null, {}, {}],
    ['replyPending', {}, { isReplyPending: true }],
    ['offline', {}, { isOnline: false }],
    [
      'cardTooLong',
      { task: { type: 'revision', card: buildPreview({ hook: 'a'.repeat(151) }) } },
      {},
    ],
    ['brandLocked', { brandId: buildSecondBrand().id }, {}],
    ['templateLocked', { templateId: 'coach-client-turning-point' }, {}],
    ['quotaExhausted', { task: { type: 'ideas' } }, { remainingCount: 0 }],
    ['consentMissing', {}, { hasConsent: false, isSignedIn: false }],
    ['unauthorized', {}, { isSignedIn: false }],
  ])('returns %s', (expectedBlocker, prompt, context) => {
    expect(findBlocker(prompt, context)).toBe(expectedBlocker)
  })

  it('skips the quota for a prompt that may have been charged', () => {
    expect(findBlocker({ failure: { reason: 'interrupted' } }, { remainingCount: 0 })).toBeNull()
  })

  it('checks the quota for an interrupted request for ideas, which is never charged', () => {
    const prompt = { task: { type: 'ideas' }, failure: { reason: 'interrupted' } } as const

    expect(findBlocker(prompt, { remainingCount: 0 })).toBe('quotaExhausted')
  })
})
