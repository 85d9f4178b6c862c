// Latin, Greek and Cyrillic accents, and the optional vowel marks of Hebrew and Arabic. The marks
// of other scripts, such as Thai and Devanagari, are part of the spelling.
const ACCENT_PATTERN = /[\u0300-\u036F\u05B0-\u05BC\u05C1\u05C2\u064B-\u0652]/g

/** Characters that Unicode does not decompose, and the quotes that phone keyboards substitute. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
}
const REPLACED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g')

/** Removes case and accents. Apply it to both the query and the text that is searched. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(REPLACED_CHARACTER_PATTERN, (character) => REPLACEMENTS[character] ?? character)
}
