import { getLanguageName, searchLanguages } from './languages'

describe('getLanguageName', () => {
  it.each([
    ['it', 'Italian'],
    ['nb', 'Norwegian'],
    ['iw', 'Hebrew'],
  ])('maps %s to %s', (code, expectedName) => {
    expect(getLanguageName(code)).toBe(expectedName)
  })

  it('returns English for a code that is not listed', () => {
    expect(getLanguageName('sc')).toBe('English')
  })
})

describe('searchLanguages', () => {
  it('matches the native name without case, accents or surrounding spaces', () => {
    expect(searchLanguages(' ESPANOL ', 'English')).toMatchObject([{ name: 'Spanish' }])
  })

  it.each(['Italian', 'Sardinian'])('lists the selected language %s first', (name) => {
    expect(searchLanguages('', name)[0]?.name).toBe(name)
  })
})
