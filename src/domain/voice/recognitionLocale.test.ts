import { findRecognitionLocale } from './recognitionLocale'

const LOCALES = ['cmn-Hans-CN', 'cmn-Hant-TW', 'en-AE', 'en-GB', 'en-US', 'nb-NO', 'pt-BR']

describe('findRecognitionLocale', () => {
  it.each([
    ['English', 'GB', 'en-GB'],
    ['English', 'IT', 'en-US'],
    ['Chinese', 'TW', 'cmn-Hant-TW'],
    ['Norwegian', null, 'nb-NO'],
    ['Brazilian portuguese', 'GB', 'pt-BR'],
    ['Welsh', 'GB', null],
    ['Klingon', 'GB', null],
  ])('maps %s in region %s to %s', (languageName, regionCode, expectedLocale) => {
    expect(findRecognitionLocale(LOCALES, languageName, regionCode)).toBe(expectedLocale)
  })
})
