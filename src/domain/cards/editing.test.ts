import { buildCard, buildSteps } from '@test/factories'

import { CARD_LIMITS, type VideoCard } from './card'
import { EDITOR_LIMITS, isCardEmpty, isEditAccepted } from './editing'

describe('isEditAccepted', () => {
  it('counts an emoji as one character', () => {
    expect(isEditAccepted('', '😀😀😀', 3)).toBe(true)
  })

  it('rejects text past maxLength', () => {
    expect(isEditAccepted('abc', 'abcd', 3)).toBe(false)
  })

  it('accepts shortening text that is already past maxLength', () => {
    expect(isEditAccepted('abcde', 'abcd', 3)).toBe(true)
  })
})

describe('isCardEmpty', () => {
  const blankCard = buildCard({
    title: ' ',
    hook: '',
    script: '\n',
    caption: '',
    steps: buildSteps(['']),
    hashtags: [],
  })

  it('treats whitespace and blank steps as empty', () => {
    expect(isCardEmpty(blankCard)).toBe(true)
  })

  it.each<[string, Partial<VideoCard>]>([
    ['caption', { caption: 'Book now' }],
    ['step', { steps: buildSteps(['Close-up']) }],
    ['hashtag', { hashtags: ['#hair'] }],
  ])('counts a %s as content', (_field, fields) => {
    expect(isCardEmpty({ ...blankCard, ...fields })).toBe(false)
  })
})

describe('EDITOR_LIMITS', () => {
  it('keep the largest card below the 2 MB that Android reads from one row', () => {
    // JSON escapes a control character to six bytes, more than any other character takes.
    const buildText = (length: number) => '\u0001'.repeat(length)
    const text = buildText(EDITOR_LIMITS.fieldLength)
    const card = buildCard({
      title: text,
      hook: text,
      script: text,
      caption: text,
      steps: buildSteps(Array(EDITOR_LIMITS.stepCount).fill(buildText(EDITOR_LIMITS.stepLength))),
      hashtags: Array(CARD_LIMITS.hashtagCount).fill(buildText(EDITOR_LIMITS.hashtagLength)),
    })

    expect(Buffer.byteLength(JSON.stringify(card))).toBeLessThan(2_000_000)
  })
})
