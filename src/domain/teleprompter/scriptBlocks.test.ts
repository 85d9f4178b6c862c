import fc from 'fast-check'

import { MAX_BLOCK_LENGTH, splitScriptBlocks } from './scriptBlocks'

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

  it('takes the writing direction of each block from its first letter', () => {
    const blocks = splitScriptBlocks('3 טיפים for you\nHello مرحبا')

    expect(blocks.map((block) => block.isRightToLeft)).toEqual([true, false])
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
