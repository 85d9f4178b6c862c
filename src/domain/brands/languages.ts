import { normalizeSearchText } from '@/domain/searchText'

interface Language {
  /** The English name, which a brand stores as `outputLanguage`. */
  name: string
  nativeName: string
  /** ISO 639 codes, including the withdrawn ones that Android still reports. */
  codes: string[]
}

export const DEFAULT_LANGUAGE_NAME = 'English'

const LANGUAGES: Language[] = [
  { name: 'Afrikaans', nativeName: 'Afrikaans', codes: ['af'] },
  { name: 'Albanian', nativeName: 'Shqip', codes: ['sq'] },
  { name: 'Arabic', nativeName: 'العربية', codes: ['ar'] },
  { name: 'Basque', nativeName: 'Euskara', codes: ['eu'] },
  { name: 'Bengali', nativeName: 'বাংলা', codes: ['bn'] },
  { name: 'Bulgarian', nativeName: 'Български', codes: ['bg'] },
  { name: 'Catalan', nativeName: 'Català', codes: ['ca'] },
  { name: 'Chinese', nativeName: '中文', codes: ['zh'] },
  { name: 'Croatian', nativeName: 'Hrvatski', codes: ['hr'] },
  { name: 'Czech', nativeName: 'Čeština', codes: ['cs'] },
  { name: 'Danish', nativeName: 'Dansk', codes: ['da'] },
  { name: 'Dutch', nativeName: 'Nederlands', codes: ['nl'] },
  { name: 'English', nativeName: 'English', codes: ['en'] },
  { name: 'Estonian', nativeName: 'Eesti', codes: ['et'] },
  { name: 'Filipino', nativeName: 'Filipino', codes: ['fil', 'tl'] },
  { name: 'Finnish', nativeName: 'Suomi', codes: ['fi'] },
  { name: 'French', nativeName: 'Français', codes: ['fr'] },
  { name: 'German', nativeName: 'Deutsch', codes: ['de'] },
  { name: 'Greek', nativeName: 'Ελληνικά', codes: ['el'] },
  { name: 'Hebrew', nativeName: 'עברית', codes: ['he', 'iw'] },
  { name: 'Hindi', nativeName: 'हिन्दी', codes: ['hi'] },
  { name: 'Hungarian', nativeName: 'Magyar', codes: ['hu'] },
  { name: 'Icelandic', nativeName: 'Íslenska', codes: ['is'] },
  { name: 'Indonesian', nativeName: 'Bahasa Indonesia', codes: ['id', 'in'] },
  { name: 'Italian', nativeName: 'Italiano', codes: ['it'] },
  { name: 'Japanese', nativeName: '日本語', codes: ['ja'] },
  { name: 'Korean', nativeName: '한국어', codes: ['ko'] },
  { name: 'Latvian', nativeName: 'Latviešu', codes: ['lv'] },
  { name: 'Lithuanian', nativeName: 'Lietuvių', codes: ['lt'] },
  { name: 'Malay', nativeName: 'Bahasa Melayu', codes: ['ms'] },
  { name: 'Norwegian', nativeName: 'Norsk', codes: ['nb', 'nn', 'no'] },
  { name: 'Persian', nativeName: 'فارسی', codes: ['fa'] },
  { name: 'Polish', nativeName: 'Polski', codes: ['pl'] },
  { name: 'Portuguese', nativeName: 'Português', codes: ['pt'] },
  { name: 'Romanian', nativeName: 'Română', codes: ['ro'] },
  { name: 'Russian', nativeName: 'Русский', codes: ['ru'] },
  { name: 'Serbian', nativeName: 'Српски', codes: ['sr'] },
  { name: 'Slovak', nativeName: 'Slovenčina', codes: ['sk'] },
  { name: 'Slovenian', nativeName: 'Slovenščina', codes: ['sl'] },
  { name: 'Spanish', nativeName: 'Español', codes: ['es'] },
  { name: 'Swahili', nativeName: 'Kiswahili', codes: ['sw'] },
  { name: 'Swedish', nativeName: 'Svenska', codes: ['sv'] },
  { name: 'Tamil', nativeName: 'தமிழ்', codes: ['ta'] },
  { name: 'Thai', nativeName: 'ไทย', codes: ['th'] },
  { name: 'Turkish', nativeName: 'Türkçe', codes: ['tr'] },
  { name: 'Ukrainian', nativeName: 'Українська', codes: ['uk'] },
  { name: 'Urdu', nativeName: 'اردو', codes: ['ur'] },
  { name: 'Vietnamese', nativeName: 'Tiếng Việt', codes: ['vi'] },
  { name: 'Welsh', nativeName: 'Cymraeg', codes: ['cy'] },
]

/** Returns the English name for an ISO 639 code, or the default when the code is not listed. */
export function getLanguageName(languageCode: string): string {
  return LANGUAGES.find(({ codes }) => codes.includes(languageCode))?.name ?? DEFAULT_LANGUAGE_NAME
}

/** Returns the codes of a listed language, also within a typed name such as "Swiss German". */
export function getLanguageCodes(languageName: string): string[] {
  const text = normalizeSearchText(languageName)
  const words = text.split(/[^a-z]+/)
  const language = LANGUAGES.find(
    ({ name, nativeName }) =>
      words.includes(name.toLowerCase()) || text === normalizeSearchText(nativeName),
  )
  return language?.codes ?? []
}

/**
 * Returns the languages whose English or native name contains `query`, with `selectedName` first.
 * `selectedName` may be a language that the user typed, which is not listed.
 */
export function searchLanguages(query: string, selectedName: string): Language[] {
  const selectedLanguage = LANGUAGES.find(({ name }) => name === selectedName) ?? {
    name: selectedName,
    nativeName: selectedName,
    codes: [],
  }
  const languages = [selectedLanguage, ...LANGUAGES.filter(({ name }) => name !== selectedName)]
  const normalizedQuery = normalizeSearchText(query.trim())

  return languages.filter(({ name, nativeName }) =>
    normalizeSearchText(`${name} ${nativeName}`).includes(normalizedQuery),
  )
}
