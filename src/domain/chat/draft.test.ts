import { applyPrefill, clampCardCount, EMPTY_DRAFT, isValidPromptText } from './draft'

const TEMPLATE_PREFILL = { text: 'Show a before and after.', templateId: 'before-after' }

describe('applyPrefill', () => {
  it('replaces the previous prefill and its template', () => {
    const draft = applyPrefill(EMPTY_DRAFT, TEMPLATE_PREFILL)

    expect(applyPrefill(draft, { text: 'Show the salon', templateId: null })).toMatchObject({
      text: 'Show the salon',
      templateId: null,
    })
  })

  it('keeps typed text after the prefill', () => {
    const draft = applyPrefill({ ...EMPTY_DRAFT, text: 'About red hair' }, TEMPLATE_PREFILL)

    expect(draft.text).toBe('Show a before and after.\nAbout red hair')
  })

  it('leaves only the typed text when the prefill is empty', () => {
    const draft = applyPrefill({ ...EMPTY_DRAFT, text: 'About red hair' }, TEMPLATE_PREFILL)

    expect(applyPrefill(draft, { text: '', templateId: null }).text).toBe('About red hair')
  })
})

describe('isValidPromptText', () => {
  it('rejects whitespace', () => {
    expect(isValidPromptText(' \n')).toBe(false)
  })

  it('accepts 4,000 code points', () => {
    expect(isValidPromptText('🎬'.repeat(4000))).toBe(true)
  })

  it('rejects 4,001 code points', () => {
    expect(isValidPromptText('a'.repeat(4001))).toBe(false)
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
