import { listRareWords } from './rareWords'

describe('listRareWords', () => {
  it('returns each spoken name and long word once', () => {
    expect(listRareWords('Ask Luna for balayage. [Demonstrate] Our balayage lasts.')).toEqual([
      'Luna',
      'balayage',
    ])
  })
})
