import { getOpeningWords } from './openingWords'

describe('getOpeningWords', () => {
  it('ends after a whole word', () => {
    const card = { hook: 'Your shower is stealing your colour.', title: 'Fading' }

    expect(getOpeningWords(card)).toBe('Your shower is')
  })

  it('uses the title when the hook is blank', () => {
    expect(getOpeningWords({ hook: ' ', title: 'Fringe check' })).toBe('Fringe check')
  })

  it('truncates text that has no spaces', () => {
    expect(getOpeningWords({ hook: '髪'.repeat(40), title: '' })).toBe('髪'.repeat(22))
  })
})
