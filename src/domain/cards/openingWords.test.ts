import { getOpeningWords } from './openingWords'

describe('getOpeningWords', () => {
  it('ends after a whole word', () => {
    const card = { hook: 'Your shower is stealing your colour.', title: 'Fading', script: '' }

    expect(getOpeningWords(card)).toBe('Your shower is')
  })

  it('uses the script when the hook and the title are blank', () => {
    expect(getOpeningWords({ hook: '', title: '', script: '[Smile] Rinse.' })).toBe('Rinse.')
  })

  it('uses the title when the hook is blank', () => {
    expect(getOpeningWords({ hook: ' ', title: 'Fringe check', script: '' })).toBe('Fringe check')
  })

  it('truncates text that has no spaces', () => {
    expect(getOpeningWords({ hook: '髪'.repeat(40), title: '', script: '' })).toBe('髪'.repeat(22))
  })
})
