import fc from 'fast-check'

import { splitDirections } from './directions'

describe('splitDirections', () => {
  it('separates a direction from the speech around it', () => {
    expect(splitDirections('Look. [Show the ends] See?')).toEqual([
      { text: 'Look. ', isDirection: false },
      { text: '[Show the ends]', isDirection: true },
      { text: ' See?', isDirection: false },
    ])
  })

  it('treats an unclosed bracket as speech', () => {
    expect(splitDirections('[Sho Look. [Smile]')).toEqual([
      { text: '[Sho Look. ', isDirection: false },
      { text: '[Smile]', isDirection: true },
    ])
  })

  it.each(['［笑顔］', '[Smile,\nthen wave]'])('recognises %j as a direction', (text) => {
    expect(splitDirections(text)).toEqual([{ text, isDirection: true }])
  })

  it('treats 【emphasis】 as speech', () => {
    expect(splitDirections('只要【九十九元】')).toEqual([
      { text: '只要【九十九元】', isDirection: false },
    ])
  })

  it('returns segments that concatenate to the input', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom('[', ']', 'a', ' ', '\n', '😀') })

    fc.assert(
      fc.property(textArbitrary, (text) => {
        const segmentTexts = splitDirections(text).map((segment) => segment.text)

        expect(segmentTexts.join('')).toBe(text)
      }),
    )
  })
})
