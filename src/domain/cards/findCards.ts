import type { VideoCard } from './card'

/** Returns the cards in the order of `cardIds`. An id that is not in `cards` is ignored. */
export function findCards(cardIds: Iterable<string>, cards: readonly VideoCard[]): VideoCard[] {
  const cardsById = new Map(cards.map((card) => [card.id, card]))
  return [...cardIds].flatMap((cardId) => cardsById.get(cardId) ?? [])
}
