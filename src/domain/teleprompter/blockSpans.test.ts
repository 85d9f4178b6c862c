import { splitBlockSpans } from './blockSpans'

/** A line of a 390 pt phone at 72 pt. */
const NARROW_LINE_EM = 342 / 72
const WIDE_LINE_EM = 20

describe('splitBlockSpans', () => {
  it('marks the spoken part', () => {
    expect(splitBlockSpans('Rinse cool.', 6, WIDE_LINE_EM)).toMatchObject([
      { text: 'Rinse ', isSpoken: true },
      { text: 'cool.', isSpoken: false },
    ])
  })

  it('marks a blank that is partly spoken', () => {
    expect(splitBlockSpans('On {the day}.', 8, WIDE_LINE_EM)).toMatchObject([
      { text: 'On ', isBlank: false },
      { text: '{the ', isBlank: true, isSpoken: true },
      { text: 'day}', isBlank: true, isSpoken: false },
      { text: '.', isBlank: false },
    ])
  })

  it('shrinks a word that is wider than the line, together with its full stop', () => {
    const spans = splitBlockSpans('Book an appointment.', 0, NARROW_LINE_EM)

    expect(spans.filter((span) => span.fontScale < 1)).toMatchObject([{ text: 'appointment.' }])
  })

  it.each([
    ['ανθρώπου', 4.93],
    ['ВОЗМУЩАЮТ', 6.94],
  ])('shrinks %s on a line just below its width of %d em', (word, widthEm) => {
    expect(splitBlockSpans(word, 0, widthEm - 0.01)[0]?.fontScale).toBeLessThan(1)
  })

  it('does not shrink text without spaces', () => {
    expect(splitBlockSpans('热水会让颜色褪掉。', 0, NARROW_LINE_EM)).toMatchObject([
      { fontScale: 1 },
    ])
  })
})
