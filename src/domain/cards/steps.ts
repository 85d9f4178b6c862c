import { splitListItems } from '@/domain/pastedText'

import type { Step, VideoCard } from './card'

export function toggleStep(card: VideoCard, stepId: string): VideoCard {
  const steps = card.steps.map((step) =>
    step.id === stepId ? { ...step, done: !step.done } : step,
  )
  return { ...card, steps }
}

export function setStepText(card: VideoCard, stepId: string, text: string): VideoCard {
  const steps = card.steps.map((step) => (step.id === stepId ? { ...step, text } : step))
  return { ...card, steps }
}

/** Sets the text of a step to the first line of `text`, and inserts a step for each further line. */
export function setStepLines(
  card: VideoCard,
  stepId: string,
  text: string,
  createId: () => string,
): VideoCard {
  if (!text.includes('\n')) return setStepText(card, stepId, text)

  const [firstLine = '', ...otherLines] = splitListItems(text)
  const newSteps = otherLines.map((line) => ({ id: createId(), text: line, done: false }))
  const steps = card.steps.flatMap((step) =>
    step.id === stepId ? [{ ...step, text: firstLine }, ...newSteps] : step,
  )
  return replaceSteps(card, steps)
}

/** Inserts `step` at the index `step.order`, or last when the list is shorter. */
export function insertStep(card: VideoCard, step: Step): VideoCard {
  const { steps } = card
  return replaceSteps(card, [...steps.slice(0, step.order), step, ...steps.slice(step.order)])
}

export function removeStep(card: VideoCard, stepId: string): VideoCard {
  const steps = card.steps.filter((step) => step.id !== stepId)
  return replaceSteps(card, steps)
}

/** Moves a step to `toIndex`. An index outside the list has no effect. */
export function moveStep(card: VideoCard, stepId: string, toIndex: number): VideoCard {
  const step = card.steps.find(({ id }) => id === stepId)
  if (step === undefined || toIndex < 0 || toIndex >= card.steps.length) return card
  return insertStep(removeStep(card, stepId), { ...step, order: toIndex })
}

export function isBlankStep(step: Step): boolean {
  return step.text.trim() === ''
}

export function removeBlankSteps(card: VideoCard): VideoCard {
  const steps = card.steps.filter((step) => !isBlankStep(step))
  return steps.length === card.steps.length ? card : replaceSteps(card, steps)
}

function replaceSteps(card: VideoCard, steps: readonly Omit<Step, 'order'>[]): VideoCard {
  return { ...card, steps: steps.map((step, order) => ({ ...step, order })) }
}
