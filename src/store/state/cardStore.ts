import { subMilliseconds } from 'date-fns/subMilliseconds'
import { randomUUID } from 'expo-crypto'
import { create } from 'zustand'

import type { VideoCard } from '@/domain/cards/card'
import { createCard, createDuplicate, type NewCard } from '@/domain/cards/createCard'
import { isCardEmpty } from '@/domain/cards/editing'
import { hasSameText } from '@/domain/cards/textFields'

import { useClipStore } from './clipStore'
import { listRecords, putRecords, removeRecords, type RecordMap } from './records'

type CardChange = (card: VideoCard, now: Date) => VideoCard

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

/** Adds the cards in one store update. `createdAt` descends, so the Library keeps their order. */
export function addCards(newCards: readonly NewCard[]): void {
  const now = new Date()
  const cards = newCards.map((newCard, index) =>
    createCard(newCard, subMilliseconds(now, index), randomUUID),
  )
  putRecords(useCardStore, cards)
}

export function duplicateCard(card: VideoCard): VideoCard {
  const duplicate = createDuplicate(card, new Date(), randomUUID)
  putRecords(useCardStore, [duplicate])
  return duplicate
}

/**
 * Applies a domain function to each card and sets its `updatedAt`, in one store update. Deleted
 * cards are ignored.
 */
export function updateCards(cardIds: Iterable<string>, applyChange: CardChange): void {
  const now = new Date()
  const updatedAt = now.toISOString()
  const changedCards = [...cardIds].flatMap((cardId) => {
    const card = getCards().get(cardId)
    if (card === undefined) return []
    const changedCard = applyChange(card, now)
    if (changedCard === card) return []
    const textEditedAt = hasSameText(changedCard, card) ? card.textEditedAt : updatedAt
    return [{ ...changedCard, textEditedAt, updatedAt }]
  })
  putRecords(useCardStore, changedCards)
}

export function updateCard(cardId: string, applyChange: CardChange): void {
  updateCards([cardId], applyChange)
}

export function setCardFields(cardId: string, fields: Partial<StatusIndependentFields>): void {
  updateCard(cardId, (card) => ({ ...card, ...fields }))
}

/** Deletes the matching cards with their clips. */
export function deleteCards(predicate: (card: VideoCard) => boolean): void {
  const cardIds = new Set(removeRecords(useCardStore, predicate).map((card) => card.id))
  removeRecords(useClipStore, (clip) => cardIds.has(clip.cardId))
}

export function discardCardIfEmpty(cardId: string): void {
  deleteCards((card) => card.id === cardId && isDiscardable(card))
}

/** Discards the new cards that were still unchanged when the process ended. */
export function discardEmptyCards(): void {
  deleteCards(isDiscardable)
}

/** Whether the card was created empty and without a date, and has not been changed or filmed. */
function isDiscardable(card: VideoCard): boolean {
  const isChanged = card.updatedAt !== card.createdAt
  if (isChanged || card.scheduledAt !== null || !isCardEmpty(card)) return false
  return listRecords(useClipStore).every((clip) => clip.cardId !== card.id)
}
