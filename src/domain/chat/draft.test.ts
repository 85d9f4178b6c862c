import { BRAND_ID } from '@test/factories'

import {
  applyPrefill,
  clampCardCount,
  clearSentFields,
  EMPTY_DRAFT,
  hasSendableText,
} from './draft'

const DRAFT = { ...EMPTY_DRAFT, id: BRAND_ID }
const TEMPLATE_PREFILL = { text: 'Show a before and after.', templateId: 'before-after' }

describe('applyPrefill', () => {
  it('replaces the previous prefill and its template', () => {
    const draft = applyPrefill(DRAFT, TEMPLATE_PREFILL)

    expect(applyPrefill(draft, { text: 'Show the salon', templateId: null })).toMatchObject({
      text: 'Show the salon',
      templateId: null,
    })
  })

  it('keeps typed text after the prefill', () => {
    const draft = applyPrefill({ ...DRAFT, text: 'About red hair' }, TEMPLATE_PREFILL)

    expect(draft.text).toBe('Show a before and after.\nAbout red hair')
  })

  it('keeps every word of a text that replaced the prefill', () => {
    const text = 'Film a cut and colour for Maria.'
    const draft = { ...applyPrefill(DRAFT, TEMPLATE_PREFILL), text }

    expect(applyPrefill(draft, { text: '' }).text).toBe(text)
  })

  it('leaves only the typed text when the prefill is empty', () => {
    const draft = applyPrefill({ ...DRAFT, text: 'About red hair' }, TEMPLATE_PREFILL)

    expect(applyPrefill(draft, { text: '', templateId: null }).text).toBe('About red hair')
  })
})

describe('clearSentFields', () => {
  it('keeps targetDurationSec but not cardCount', () => {
    const draft = clearSentFields({
      ...DRAFT,
      text: 'Red hair',
      cardCount: 3,
      targetDurationSec: 60,
    })

    expect(draft).toEqual({ ...DRAFT, targetDurationSec: 60 })
  })
})

describe('hasSendableText', () => {
  it('accepts a request for ideas without a theme', () => {
    expect(hasSendableText({ text: '', task: { type: 'ideas' } })).toBe(true)
  })

  it('rejects whitespace', () => {
    expect(hasSendableText({ text: ' \n' })).toBe(false)
  })

  it('accepts 4,000 code points', () => {
    expect(hasSendableText({ text: '🎬'.repeat(4000) })).toBe(true)
  })

  it('rejects 4,001 code points', () => {
    expect(hasSendableText({ text: 'a'.repeat(4001) })).toBe(false)
  })
})

describe('clampCardCount', () => {
  it.each([
    [50, 3],
    [2, 2],
    [0, 1],
  ])('with %i remaining, reduces 3 cards to %i', (remainingCount, expectedCount) => {
    expect(clampCardCount(3, remainingCount)).toBe(expectedCount)
  })
})
