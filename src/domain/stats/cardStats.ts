import { CARD_STAGES, type CardStage, type VideoCard } from '@/domain/cards/card'
import { getStage } from '@/domain/cards/stage'

interface FunnelRow {
  stage: CardStage
  count: number
}

export interface Totals {
  cardCount: number
  shotCount: number
  publishedCount: number
}

/** Counts, for each stage, the cards that are in it or have been through it. */
export function computeFunnel(cards: readonly VideoCard[]): FunnelRow[] {
  return CARD_STAGES.map((stage) => ({ stage, count: countCardsReaching(cards, stage) }))
}

export function computeTotals(cards: readonly VideoCard[]): Totals {
  return {
    cardCount: cards.length,
    shotCount: countCardsReaching(cards, 'shot'),
    publishedCount: countCardsReaching(cards, 'published'),
  }
}

function countCardsReaching(cards: readonly VideoCard[], stage: CardStage): number {
  return cards.filter((card) => hasReachedStage(card, stage)).length
}

function hasReachedStage(card: VideoCard, stage: CardStage): boolean {
  const currentStage = getStage(card)
  if (stage === currentStage) return true
  if (CARD_STAGES.indexOf(stage) > CARD_STAGES.indexOf(currentStage)) return false

  // A card can skip these two stages.
  if (stage === 'scripted') return card.script.trim() !== ''
  if (stage === 'scheduled') return card.scheduledAt !== null
  return true
}
