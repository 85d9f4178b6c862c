import { getLanguageCodes } from '@/domain/brands/languages'

/** For languages with several locales, the one that is most likely to have a model on the phone. */
const DEFAULT_LOCALES = [
  'cmn-Hans-CN',
  'de-DE',
  'en-US',
  'es-ES',
  'fr-FR',
  'hi-IN',
  'it-IT',
  'nl-NL',
  'pt-BR',
  'zh-CN',
]

/** Returns the best of `locales` for a brand's language and the phone's region, or null. */
export function findRecognitionLocale(
  locales: readonly string[],
  languageName: string,
  regionCode: string | null,
): string | null {
  const languageCodes = getLanguageCodes(languageName)
  const candidates = locales.filter((locale) => languageCodes.includes(getLanguageCode(locale)))
  return (
    candidates.find((locale) => locale.split('-').at(-1) === regionCode) ??
    candidates.find((locale) => DEFAULT_LOCALES.includes(locale)) ??
    candidates[0] ??
    null
  )
}

function getLanguageCode(locale: string): string {
  const [code = ''] = locale.split('-')
  // Android names Mandarin by its ISO 639-3 code.
  return code === 'cmn' ? 'zh' : code
}
