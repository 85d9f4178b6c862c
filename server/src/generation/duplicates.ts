import { isDeepStrictEqual } from 'node:util'
import { cardTextSchema, type AttachedCard, type GeneratedCard } from './card-schemas.js'

const TEXT_FIELDS = cardTextSchema.keyof().options

function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{Punctuation}]/gu, '')
}

/** Ignores letter case, spacing and punctuation. */
export function isSameText(first: string, second: string): boolean {
  return normalizeText(first) === normalizeText(second)
}

export function isDuplicateCard(first: GeneratedCard, second: GeneratedCard): boolean {
  const hasSameScript = first.script !== '' && isSameText(first.script, second.script)
  return hasSameScript || isSameText(first.hook, second.hook)
}

/** Compares exactly, because a revision may correct only letter case or punctuation. */
export function isUnchangedCard(original: AttachedCard, revision: GeneratedCard): boolean {
  return TEXT_FIELDS.every((field) => isDeepStrictEqual(original[field], revision[field]))
}

/** Keeps the first of each group of duplicates. */
export function removeDuplicates<Item>(
  items: Item[],
  isDuplicate: (first: Item, second: Item) => boolean,
): Item[] {
  return items.filter(
    (item, index) => !items.slice(0, index).some((earlierItem) => isDuplicate(earlierItem, item)),
  )
}
