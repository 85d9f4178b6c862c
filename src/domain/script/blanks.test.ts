import { findBlank, splitMarks } from './blanks'

describe('findBlank', () => {
  it('returns the first blank', () => {
    expect(findBlank('Mugs by {maker}, {price}.')).toBe('{maker}')
  })

  it.each(['[AD] New mugs', 'Sad :-{\nHappy :-}', '{}'])('returns null for %j', (text) => {
    expect(findBlank(text)).toBeNull()
  })
})

describe('splitMarks', () => {
  it('separates blanks and directions from speech', () => {
    expect(splitMarks('{Number} hours ago.[Show {it}]')).toEqual([
      { text: '{Number}', kind: 'blank' },
      { text: ' hours ago.', kind: 'speech' },
      { text: '[Show {it}]', kind: 'direction' },
    ])
  })
})
