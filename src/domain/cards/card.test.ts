import { getCardTitle } from './card'

describe('getCardTitle', () => {
  it('prefers the hook to the script', () => {
    expect(getCardTitle({ title: ' ', hook: 'Stop.', script: 'Rinse cool.' })).toBe('Stop.')
  })

  it.each([
    ['[Smile]\nIt costs £4.50! Come in.', 'It costs £4.50!'],
    ['Three things\nWater, heat and sun', 'Three things'],
    ['先擦干。再吹干。', '先擦干。'],
    ['word '.repeat(30), `${'word '.repeat(11)}word…`],
    ['[Smile]', 'Untitled card'],
  ])('names a card that has only the script %j', (script, expected) => {
    expect(getCardTitle({ title: '', hook: '', script })).toBe(expected)
  })
})
