// Latin, Greek and Cyrillic accents, the optional vowel marks of Hebrew and Arabic, and the Arabic
// hamza and tatweel. The marks of other scripts, such as Thai and Devanagari, are part of the spelling.
const ACCENT_PATTERN = /[\u0300-\u036F\u05B0-\u05BC\u05C1\u05C2\u064B-\u0655\u0670\u0640]/g
const INVISIBLE_CHARACTER_PATTERN = /\p{Cf}/gu
const DASH_PATTERN = /[\p{Pd}−]/gu

/** Letters that Unicode does not decompose or that keyboards substitute, and typographic quotes. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  ة: 'ه',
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
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(DASH_PATTERN, '-')
    .replace(REPLACED_CHARACTER_PATTERN, (character) => REPLACEMENTS[character] ?? character)
}
