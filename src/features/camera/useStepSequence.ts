import { useEffect, useEffectEvent, useState } from 'react'

import type { ScriptScroll } from '@/components/teleprompter'
import type { Step, VideoCard } from '@/domain/cards/card'
import type { Clip } from '@/domain/clips/clip'
import { getCardTakes, getStepTakes } from '@/domain/clips/takes'
import { findNextUntickedStep, getStartBlockIndex } from '@/domain/recording/stepSequence'
import { getChecklist } from '@/domain/teleprompter/checklist'
import { useTakes } from '@/features/clips'
import { useClipStore } from '@/store/state/clipStore'
import { listRecords } from '@/store/state/records'

export interface StepSequence {
  /** The step of the next take. `null` is the whole video. */
  stepId: string | null
  takeNumber: number
  /** Returns the step to film once `stepId` is kept, or `undefined` when the card is finished. */
  findNextStep: (stepId: string | null) => Step | undefined
  /** Makes the step current and moves the script to its start. */
  openStep: (stepId: string | null) => void
  /** Like `openStep`, for the user's own choice, which ends a reshoot of every step. */
  chooseStep: (stepId: string | null) => void
  /** Returns to the step and the sentence at which the clip began. */
  repeatTake: (clip: Clip) => void
  /** Undoes a read-through of the script. Call it when a take is about to start. */
  prepareScript: () => void
}

/** Tracks which step is being filmed, and keeps the script at that step's words. */
export function useStepSequence(card: VideoCard, scroll: ScriptScroll): StepSequence {
  const { steps, currentStep, isComplete } = getChecklist(card)
  const takes = useTakes(card.id)
  const [openedStepId, setOpenedStepId] = useState<string | null>()
  // A card whose steps are all ticked is filmed again from its first step to its last.
  const [isReshoot, setIsReshoot] = useState(isComplete)
  const step = steps.find(({ id }) => id === openedStepId) ?? currentStep ?? steps[0]
  const stepId = openedStepId === null || step === undefined ? null : step.id
  const takeNumber = (getStepTakes(takes, stepId).at(-1)?.takeNumber ?? 0) + 1

  function findNextStep(keptStepId: string | null): Step | undefined {
    if (keptStepId === null) return undefined
    if (isReshoot) return steps[steps.findIndex(({ id }) => id === keptStepId) + 1]
    return findNextUntickedStep(steps, keptStepId)
  }

  function openStep(nextStepId: string | null): void {
    setOpenedStepId(nextStepId)
    scroll.scrollToBlock(readStartBlockIndex(card, nextStepId))
  }

  function chooseStep(chosenStepId: string | null): void {
    setIsReshoot(false)
    openStep(chosenStepId)
  }

  function repeatTake(clip: Clip): void {
    setOpenedStepId(clip.stepId)
    scroll.scrollToBlock(clip.startBlockIndex)
  }

  function prepareScript(): void {
    const isOpeningTake = takeNumber === 1 && (stepId === null || step === steps[0])
    if (isOpeningTake || scroll.isAtEnd) openStep(stepId)
  }

  const resumeScript = useEffectEvent(() => scroll.scrollToBlock(readStartBlockIndex(card, stepId)))
  useEffect(() => resumeScript(), [])

  return { stepId, takeNumber, findNextStep, openStep, chooseStep, repeatTake, prepareScript }
}

/** Reads the store, because a take may have been starred since the last render. */
function readStartBlockIndex(card: VideoCard, stepId: string | null): number {
  const takes = getCardTakes(card, listRecords(useClipStore))
  return getStartBlockIndex(getChecklist(card).steps, takes, stepId)
}
