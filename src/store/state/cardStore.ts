import { randomUUID } from 'expo-crypto'
import { create } from 'zustand'

import type { VideoCard } from '@/domain/cards/card'
import { createCard, createDuplicate, type NewCard } from '@/domain/cards/createCard'
import { isCardEmpty } from '@/domain/cards/editing'
import type { Clip } from '@/domain/clips/clip'

import { useClipStore } from './clipStore'
import { listRecords, putRecords, removeRecords, type RecordMap } from './records'

export interface DeletedCards {
  cards: VideoCard[]
  clips: Clip[]
}

type StatusIndependentFields = Pick<
  VideoCard,
  'brandId' | 'title' | 'hook' | 'caption' | 'hashtags'
>

export const useCardStore = create<RecordMap<VideoCard>>(() => new Map())

export function getCards(): RecordMap<VideoCard> {
  return useCardStore.getState()
}

export function addCard(newCard: NewCard): VideoCard {
  const card = createCard(newCard, new Date(), randomUUID)
  putRecords(useCardStore, [card])
  return card
}

export function duplicateCard(card: VideoCard): VideoCard {
  const duplicate = createDuplicate(card, new Date(), randomUUID)
  putRecords(useCardStore, [duplicate])
  return duplicate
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

export function setCardFields(cardId: string, fields: Partial<StatusIndependentFields>): void {
  updateCard(cardId, (card) => ({ ...card, ...fields }))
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

export function discardCardIfEmpty(cardId: string): void {
  deleteCards((card) => card.id === cardId && isDiscardable(card))
}

/** Discards the new cards that were still empty when the process ended. */
export function discardEmptyCards(): void {
  deleteCards(isDiscardable)
}

function isDiscardable(card: VideoCard): boolean {
  if (card.source === 'ai' || !isCardEmpty(card)) return false
  return listRecords(useClipStore).every((clip) => clip.cardId !== card.id)
}
