import { randomUUID } from 'expo-crypto'

import { showToast } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import { EDITOR_LIMITS } from '@/domain/cards/editing'
import { insertStep, setStepLines } from '@/domain/cards/steps'
import { updateCard } from '@/store/state/cardStore'

/** Inserts a blank step at `index` and returns its id. */
export function addBlankStep(cardId: string, index: number): string {
  const step = { id: randomUUID(), text: '', done: false, order: index }
  updateWithinStepLimit(cardId, (card) => insertStep(card, step))
  return step.id
}

export function changeStepText(cardId: string, stepId: string, text: string): void {
  updateWithinStepLimit(cardId, (card) => setStepLines(card, stepId, text, randomUUID))
}

function updateWithinStepLimit(cardId: string, applyChange: (card: VideoCard) => VideoCard): void {
  updateCard(cardId, (card) => {
    const changedCard = applyChange(card)
    // A restored card may already have more steps than the limit.
    const maxStepCount = Math.max(card.steps.length, EDITOR_LIMITS.stepCount)
    if (changedCard.steps.length <= maxStepCount) return changedCard

    showToast({
      tone: 'danger',
      message: `Nothing was added. A card holds up to ${EDITOR_LIMITS.stepCount} steps.`,
    })
    return card
  })
}
