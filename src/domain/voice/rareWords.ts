import { removeDirections } from '@/domain/script/directions'

/** A capitalised word inside a sentence, or a word of at least eight letters. */
const RARE_WORD_PATTERN = /(?<=\p{L},? )\p{Lu}\p{L}+|[\p{Lu}\p{Ll}]{8,}/gu

/** Returns the names and long words of `script`, each once, as hints for a recogniser. */
export function listRareWords(script: string): string[] {
  return [...new Set(removeDirections(script).match(RARE_WORD_PATTERN))]
}
