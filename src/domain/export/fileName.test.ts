import fc from 'fast-check'

import { createFileName } from './fileName'

describe('createFileName', () => {
  it.each(['Why your colour fades', 'Today’s blow-dry', 'Perché sì', 'لون الشعر', '染发'])(
    'keeps the title %j',
    (title) => {
      expect(createFileName(title, 'pdf')).toBe(`${title}.pdf`)
    },
  )

  it.each([
    ['Before/after: 50% off?', 'Before after 50 off.txt'],
    ['../../notes', 'notes.txt'],
    ['Two\nlines ✨', 'Two lines.txt'],
    ['photo\u202Egnp', 'photo gnp.txt'],
  ])('removes the unsafe characters of %j', (title, expectedName) => {
    expect(createFileName(title, 'txt')).toBe(expectedName)
  })

  it.each(['', '...', '💇‍♀️', 'CON'])('uses the default name for %j', (title) => {
    expect(createFileName(title, 'pdf')).toBe('Video card.pdf')
  })

  it('stays within 255 bytes for a long title of four-byte characters', () => {
    expect(Buffer.byteLength(createFileName('𠮷'.repeat(500), 'pdf'))).toBeLessThanOrEqual(255)
  })

  it('returns a name without reserved characters for any title', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (title) => {
        expect(createFileName(title, 'pdf')).toMatch(/^[^\p{C}/\\:*?"<>|%#.]+\.pdf$/u)
      }),
    )
  })
})
