import type { Step, VideoCard } from '@/domain/cards/card'

export interface Checklist {
  /** The card's steps, without those left blank in the editor. */
  steps: Step[]
  doneCount: number
  /** The first step that is not done. */
  currentStep: Step | undefined
  /** False for an empty checklist. */
  isComplete: boolean
}

export function getChecklist(card: Pick<VideoCard, 'steps'>): Checklist {
  const steps = card.steps.filter((step) => step.text.trim() !== '')
  const currentStep = steps.find((step) => !step.done)
  return {
    steps,
    doneCount: steps.filter((step) => step.done).length,
    currentStep,
    isComplete: steps.length > 0 && currentStep === undefined,
  }
}
