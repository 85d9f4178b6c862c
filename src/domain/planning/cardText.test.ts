import { buildBrand, buildCard } from '@test/factories'

import { getCardText } from './cardText'

const brands = [buildBrand()]

describe('getCardText', () => {
  it('does not repeat a hook that serves as the title', () => {
    const card = buildCard({ title: '', hook: 'Rinse cool.' })

    expect(getCardText(card, brands)).toEqual({
      title: 'Rinse cool.',
      hook: '',
      brandName: 'Studio Luna',
    })
  })

  it('joins the lines of a hook', () => {
    const card = buildCard({ hook: ' Rinse cool.\n\nAlways. ' })

    expect(getCardText(card, brands).hook).toBe('Rinse cool. Always.')
  })

  it('truncates a long title without splitting a surrogate pair', () => {
    const card = buildCard({ title: `a${'💇'.repeat(200)}` })

    expect(getCardText(card, brands).title).toBe(`a${'💇'.repeat(149)}…`)
  })
})
