import type { Step, VideoCard } from '@/domain/cards/card'
import { isBlankStep } from '@/domain/cards/steps'

export interface Checklist {
  /** The card's steps, without those left blank in the editor. */
  steps: Step[]
  doneCount: number
  /** The first step that is not done. */
  currentStep: Step | undefined
  /** The second step that is not done. */
  nextStep: Step | undefined
  /** False for an empty checklist. */
  isComplete: boolean
}

export function getChecklist(card: Pick<VideoCard, 'steps'>): Checklist {
  const steps = card.steps.filter((step) => !isBlankStep(step))
  const [currentStep, nextStep] = steps.filter((step) => !step.done)
  return {
    steps,
    doneCount: steps.filter((step) => step.done).length,
    currentStep,
    nextStep,
    isComplete: steps.length > 0 && currentStep === undefined,
  }
}
