import type { Step, VideoCard } from '@/domain/cards/card'
import { getUnshotStatus } from '@/domain/cards/stage'
import { setStatus } from '@/domain/cards/status'
import { getStepTakes, type Take } from '@/domain/clips/takes'

/** Returns "Step 2 of 3". */
export function formatStepPosition(steps: readonly Step[], step: Step): string {
  return `Step ${steps.indexOf(step) + 1} of ${steps.length}`
}

/** Returns the first unticked step after `stepId`, or else the first one before it. */
export function findNextUntickedStep(steps: readonly Step[], stepId: string): Step | undefined {
  const index = steps.findIndex(({ id }) => id === stepId)
  return [...steps.slice(index + 1), ...steps.slice(0, index)].find((step) => !step.done)
}

/**
 * Returns the script block at which a take of the step starts: where the nearest filmed step before
 * it ended, or where its own last take began if that take is the newer one.
 */
export function getStartBlockIndex(
  steps: readonly Step[],
  takes: readonly Take[],
  stepId: string | null,
): number {
  const index = steps.findIndex(({ id }) => id === stepId)
  if (index <= 0) return 0

  const ownClip = getStepTakes(takes, stepId).at(-1)?.clip
  const previousClip = steps
    .slice(0, index)
    .flatMap(({ id }) => findChosenTake(getStepTakes(takes, id)) ?? [])
    .at(-1)?.clip
  if (ownClip && ownClip.recordedAt > (previousClip?.recordedAt ?? '')) {
    return ownClip.startBlockIndex
  }
  return previousClip?.endBlockIndex ?? 0
}

/** Ticks the step, or every step when `stepId` is `null`. */
export function tickFilmedSteps(card: VideoCard, stepId: string | null): VideoCard {
  const steps = card.steps.map((step) =>
    stepId === null || step.id === stepId ? { ...step, done: true } : step,
  )
  return { ...card, steps }
}

/** Sets a shot card's status back and unticks its steps. */
export function resetFilming(card: VideoCard, now: Date): VideoCard {
  const steps = card.steps.map((step) => ({ ...step, done: false }))
  return { ...setStatus(card, getUnshotStatus(card), now), steps }
}

function findChosenTake(stepTakes: readonly Take[]): Take | undefined {
  return stepTakes.find((take) => take.isStarred) ?? stepTakes.at(-1)
}
