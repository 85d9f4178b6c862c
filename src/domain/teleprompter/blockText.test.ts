import { getTextOffset, getTextPosition, joinBlocks } from './blockText'
import { splitScriptBlocks } from './scriptBlocks'

const blocks = splitScriptBlocks('Rinse cool. [Smile] Book now.')
const text = joinBlocks(blocks)

describe.each([
  [0, 0],
  [0.5, text.indexOf('cool')],
  [2, text.indexOf('Book')],
  [3, text.length],
])('position %d and text offset %d', (position, textOffset) => {
  it('converts the position to the offset', () => {
    expect(getTextOffset(position, blocks)).toBe(textOffset)
  })

  it('converts the offset to the position', () => {
    expect(getTextPosition(textOffset, blocks)).toBe(position)
  })
})
