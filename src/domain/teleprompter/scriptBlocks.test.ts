import fc from 'fast-check'

import { findSentenceStart, MAX_BLOCK_LENGTH, splitScriptBlocks } from './scriptBlocks'

function splitTexts(spokenText: string) {
  return splitScriptBlocks(spokenText).map((block) => block.text)
}

describe('splitScriptBlocks', () => {
  it.each([
    ['English', 'Why? It fades! Rinse cool.', ['Why?', 'It fades!', 'Rinse cool.']],
    ['quoted', 'She said "stop." "Why?" I asked.', ['She said "stop."', '"Why?"', 'I asked.']],
    ['Chinese', '你好。为什么？因为！', ['你好。', '为什么？', '因为！']],
    ['Arabic', 'لماذا؟ لأن الماء ساخن.', ['لماذا؟', 'لأن الماء ساخن.']],
  ])('starts a block at each %s sentence', (_description, text, expectedTexts) => {
    expect(splitTexts(text)).toEqual(expectedTexts)
  })

  it.each(['It costs 3.50 today.', 'Ask Dr. Green.', '1. Rinse cool.', 'Wait... then rinse.'])(
    'keeps "%s" in one block',
    (text) => {
      expect(splitTexts(text)).toEqual([text])
    },
  )

  it('ignores blank lines, CRLF and repeated spaces', () => {
    expect(splitTexts('  First   line\r\n\r\n\r\nsecond line ')).toEqual([
      'First line',
      'second line',
    ])
  })

  it('gives a direction its own block', () => {
    expect(splitScriptBlocks('Look. [Show it. Smile] Nice.')).toMatchObject([
      { text: 'Look.', isDirection: false },
      { text: '[Show it. Smile]', isDirection: true },
      { text: 'Nice.', isDirection: false },
    ])
  })

  it('moves the punctuation after a direction to the words before it', () => {
    expect(splitTexts('Like this [show it]. Easy.')).toEqual(['Like this.', '[show it]', 'Easy.'])
  })

  it.each([
    ['an Arabic sentence that opens with a Latin name', 'Olaplex يحمي شعرك.', [true]],
    ['an English sentence that opens with an Arabic name', 'أحمد cuts hair.', [false]],
    ['a long Latin name in a Hebrew script', 'יש לנו מוצר חדש.\nBond Oil Pro הגיע.', [true, true]],
    ['an English sentence in a Hebrew script', 'יש לנו מוצר חדש.\nBook now.', [true, false]],
  ])('sets the writing direction of %s', (_description, text, expectedFlags) => {
    expect(splitScriptBlocks(text).map((block) => block.isRightToLeft)).toEqual(expectedFlags)
  })

  it('joins spaced punctuation to its word with a no-break space', () => {
    expect(splitTexts('Pourquoi ?')).toEqual(['Pourquoi\u00A0?'])
  })

  it('keeps a full stop with a sentence of exactly MAX_BLOCK_LENGTH', () => {
    expect(splitTexts(`${'水'.repeat(MAX_BLOCK_LENGTH)}。`)).toHaveLength(1)
  })

  it('keeps a blank inside its sentence', () => {
    expect(splitTexts('Look. {Number} hours ago.')).toEqual(['Look.', '{Number} hours ago.'])
  })

  it('splits a long sentence between words', () => {
    const words = splitTexts('shampoo '.repeat(100)).flatMap((text) => text.split(' '))

    expect(new Set(words)).toEqual(new Set(['shampoo']))
  })

  it('splits long text without spaces at MAX_BLOCK_LENGTH', () => {
    const texts = splitTexts('水'.repeat(MAX_BLOCK_LENGTH + 5))

    expect(texts.map((text) => text.length)).toEqual([MAX_BLOCK_LENGTH, 5])
  })

  it('keeps every visible character of any text', () => {
    const tokens = ['a', 'B', ' ', '.', ',', '\n', '[', ']', '"', '。', '😀', 'x'.repeat(90)]
    const sortCharacters = (text: string) => [...text.replace(/\s/g, '')].sort()

    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...tokens), size: 'medium' }), (text) => {
        expect(sortCharacters(splitTexts(text).join(''))).toEqual(sortCharacters(text))
      }),
    )
  })
})

describe('findSentenceStart', () => {
  // The second sentence fills blocks 1 and 2.
  const blocks = splitScriptBlocks(`Hello. Use ${'shampoo '.repeat(30)}today. [Smile] Bye.`)

  it.each([
    [0.7, 0],
    [2.5, 1],
    [3.5, 3],
    [4.1, 4],
    [5, 5],
  ])('returns the start for position %d', (position, expectedIndex) => {
    expect(findSentenceStart(blocks, position)).toBe(expectedIndex)
  })
})
