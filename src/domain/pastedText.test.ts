import { cleanPastedText, splitListItems } from './pastedText'

describe('cleanPastedText', () => {
  it.each(['\r\n', '\r', '\v', '\f', '\u2028'])('converts the line break %j', (lineBreak) => {
    expect(cleanPastedText(`Rinse${lineBreak}Dry`)).toBe('Rinse\nDry')
  })

  it('converts a Symbol font bullet', () => {
    expect(cleanPastedText('\uF0B7\tRinse')).toBe('•\tRinse')
  })

  it('removes control characters and attachment placeholders', () => {
    expect(cleanPastedText('\uFEFFRin\u0007se\uFFFC')).toBe('Rinse')
  })

  it('keeps the joiners of emoji and Persian words', () => {
    const text = '💇🏽‍♀️ می\u200Cخواهم'

    expect(cleanPastedText(text)).toBe(text)
  })
})

describe('splitListItems', () => {
  it.each(['- ', '•\t', '1. ', '12) ', '☐ ', '- [x] ', '1、'])(
    'removes the marker %j',
    (marker) => {
      expect(splitListItems(`${marker}Rinse\n\n${marker}Dry`)).toEqual(['Rinse', 'Dry'])
    },
  )

  it.each(['1.5 litres of water', '-5 degrees outside', '3 towels'])('keeps %j whole', (line) => {
    expect(splitListItems(line)).toEqual([line])
  })
})
