import { randomUUID } from 'expo-crypto'
import { create } from 'zustand'

import type { VideoCard } from '@/domain/cards/card'
import { createCard, type NewCard } from '@/domain/cards/createCard'
import type { Clip } from '@/domain/clips/clip'

import { useClipStore } from './clipStore'
import { putRecords, removeRecords, type RecordMap } from './records'

export interface DeletedCards {
  cards: VideoCard[]
  clips: Clip[]
}

export const useCardStore = create<RecordMap<VideoCard>>(() => new Map())

export function getCards(): RecordMap<VideoCard> {
  return useCardStore.getState()
}

export function addCard(newCard: NewCard): VideoCard {
  const card = createCard(newCard, new Date(), randomUUID)
  putRecords(useCardStore, [card])
  return card
}

/** Applies a domain function to a card and sets its `updatedAt`. A deleted card is ignored. */
export function updateCard(
  cardId: string,
  applyChange: (card: VideoCard, now: Date) => VideoCard,
): void {
  const card = getCards().get(cardId)
  if (card === undefined) return

  const now = new Date()
  const changedCard = applyChange(card, now)
  if (changedCard === card) return
  putRecords(useCardStore, [{ ...changedCard, updatedAt: now.toISOString() }])
}

/** Deletes the matching cards with their clips, and returns what `restoreCards` needs to undo it. */
export function deleteCards(predicate: (card: VideoCard) => boolean): DeletedCards {
  const cards = removeRecords(useCardStore, predicate)
  const cardIds = new Set(cards.map((card) => card.id))
  const clips = removeRecords(useClipStore, (clip) => cardIds.has(clip.cardId))
  return { cards, clips }
}

export function restoreCards({ cards, clips }: DeletedCards): void {
  putRecords(useCardStore, cards)
  putRecords(useClipStore, clips)
}
