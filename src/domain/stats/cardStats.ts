import type { CardStatus, VideoCard } from '@/domain/cards/card'

const FUNNEL_STAGES = ['idea', 'scripted', 'scheduled', 'shot', 'published'] as const

type FunnelStage = Exclude<CardStatus, 'archived'>

interface FunnelRow {
  stage: FunnelStage
  count: number
}

export interface Totals {
  cardCount: number
  shotCount: number
  publishedCount: number
}

/** Counts, for each stage, the cards that reached it or a later one. */
export function computeFunnel(cards: readonly VideoCard[]): FunnelRow[] {
  return FUNNEL_STAGES.map((stage) => ({ stage, count: countCardsFromStage(cards, stage) }))
}

export function computeTotals(cards: readonly VideoCard[]): Totals {
  return {
    cardCount: cards.length,
    shotCount: countCardsFromStage(cards, 'shot'),
    publishedCount: countCardsFromStage(cards, 'published'),
  }
}

function countCardsFromStage(cards: readonly VideoCard[], stage: FunnelStage): number {
  const stageIndex = FUNNEL_STAGES.indexOf(stage)
  return cards.filter((card) => FUNNEL_STAGES.indexOf(getStage(card)) >= stageIndex).length
}

/** Archiving replaces the status, so an archived card's stage is derived from its other fields. */
function getStage(card: VideoCard): FunnelStage {
  if (card.status !== 'archived') return card.status
  if (card.publishedAt !== null) return 'published'
  if (card.shotAt !== null) return 'shot'
  if (card.scheduledAt !== null) return 'scheduled'
  return card.script.trim() === '' ? 'idea' : 'scripted'
}
