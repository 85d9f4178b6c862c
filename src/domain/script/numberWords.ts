const SMALL_NUMBERS = (
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen ' +
  'fifteen sixteen seventeen eighteen nineteen'
).split(' ')
const TENS = 'zero ten twenty thirty forty fifty sixty seventy eighty ninety'.split(' ')
const SCALES = [
  { value: 1e9, name: 'billion' },
  { value: 1e6, name: 'million' },
  { value: 1e3, name: 'thousand' },
  { value: 100, name: 'hundred' },
]
/** Longer numbers, and those with a leading zero, are codes and are read digit by digit. */
const MAX_QUANTITY_DIGIT_COUNT = 12

/** Returns the English words for a string of ASCII digits. */
export function spellInteger(digits: string): string {
  const isCode = digits.startsWith('0') || digits.length > MAX_QUANTITY_DIGIT_COUNT
  return isCode ? spellDigits(digits) : spellQuantity(Number(digits))
}

/** Returns one word for each digit of `text`, and drops its other characters. */
export function spellDigits(text: string): string {
  return (text.match(/\d/g) ?? []).map((digit) => SMALL_NUMBERS[Number(digit)]).join(' ')
}

/** Returns the value of an English number word below twenty, or null. */
export function parseNumberWord(word: string): number | null {
  const value = SMALL_NUMBERS.indexOf(word)
  return value === -1 ? null : value
}

function spellQuantity(value: number): string {
  const smallNumber = SMALL_NUMBERS[value]
  if (smallNumber !== undefined) return smallNumber

  const scale = SCALES.find((candidate) => value >= candidate.value)
  const leadingWords = scale
    ? `${spellQuantity(Math.floor(value / scale.value))} ${scale.name}`
    : `${TENS[Math.floor(value / 10)]}`
  const remainder = value % (scale?.value ?? 10)
  return remainder === 0 ? leadingWords : `${leadingWords} ${spellQuantity(remainder)}`
}
