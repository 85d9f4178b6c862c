import type { VideoCard } from './card'

export function toggleStep(card: VideoCard, stepId: string): VideoCard {
  const steps = card.steps.map((step) =>
    step.id === stepId ? { ...step, done: !step.done } : step,
  )
  return { ...card, steps }
}
