import { randomUUID } from 'expo-crypto'

import { findExceededEditorLimit } from '@/domain/import/importPastedText'
import { mergePastedCard } from '@/domain/import/pasteIntoCard'
import type { PasteTarget } from '@/navigation/routes'
import { addCards, getCards, updateCard } from '@/store/state/cardStore'

import type { PastedCardPreview } from './usePastedText'

export function addPastedCards(cards: PastedCardPreview[], brandId: string): void {
  addCards(cards.map((card) => ({ ...card, brandId, source: 'manual' })))
}

export function mergeIntoCard(
  { cardId, pastedText }: PasteTarget,
  { content }: PastedCardPreview,
): void {
  updateCard(cardId, (card) => mergePastedCard(card, pastedText, content, randomUUID))
}

/** Describes the editor limit that the card would exceed after `mergeIntoCard`, or returns null. */
export function findExceededLimitAfterMerge(
  { cardId, pastedText }: PasteTarget,
  { content }: PastedCardPreview,
): string | null {
  const card = getCards().get(cardId)
  if (card === undefined) return null
  const mergedCard = mergePastedCard(card, pastedText, content, randomUUID)
  return findExceededEditorLimit({
    ...mergedCard,
    steps: mergedCard.steps.map((step) => step.text),
  })
}
