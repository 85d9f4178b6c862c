import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Icon, Text, Touchable, triggerHaptic } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import { toggleStep } from '@/domain/cards/steps'
import { getChecklist } from '@/domain/teleprompter/checklist'
import { updateCard } from '@/store/state/cardStore'
import { radii, shootingColors, sizes, spacing } from '@/theme'

interface NextStepButtonProps {
  card: VideoCard
  onStepDone: () => void
}

/** Ticks the current step. It renders nothing when no other step is unticked. */
export function NextStepButton({ card, onStepDone }: NextStepButtonProps): ReactElement | null {
  const { currentStep, nextStep } = getChecklist(card)

  function completeStep(stepId: string): void {
    triggerHaptic('selection')
    // Toggles the rendered card, so a double tap cannot untick the step.
    updateCard(card.id, () => toggleStep(card, stepId))
    onStepDone()
  }

  if (!currentStep || !nextStep) return null
  return (
    <Touchable
      aria-label={`Next step, ${nextStep.text}`}
      pressedScale={0.98}
      onPress={() => completeStep(currentStep.id)}
      style={styles.button}
    >
      <Text variant="subheadStrong" color="accent">
        Next step
      </Text>
      <Text variant="subhead" numberOfLines={1} style={styles.stepText}>
        {nextStep.text}
      </Text>
      <Icon name="chevron-right" size={18} color="textSecondary" />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.capsule,
    backgroundColor: shootingColors.panel,
  },
  stepText: { flex: 1 },
})
