import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Text } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import { formatStepPosition } from '@/domain/recording/stepSequence'
import { getChecklist } from '@/domain/teleprompter/checklist'
import {
  MAX_COMPACT_FONT_SCALE,
  setOpacity,
  shootingColors,
  spacing,
  useIsNarrowWindow,
} from '@/theme'

interface StepLabelProps {
  card: VideoCard
  stepId: string | null
}

/** Names the step being filmed, next to the lens. It renders nothing for a card without steps. */
export function StepLabel({ card, stepId }: StepLabelProps): ReactElement | null {
  const isNarrow = useIsNarrowWindow()
  const { steps } = getChecklist(card)
  const step = steps.find(({ id }) => id === stepId)

  if (steps.length === 0) return null
  return (
    <Text
      variant="subheadStrong"
      color={shootingColors.direction}
      numberOfLines={isNarrow ? 1 : 2}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={styles.label}
    >
      {step ? `${formatStepPosition(steps, step)} · ${step.text}` : 'Whole video'}
    </Text>
  )
}

const styles = StyleSheet.create({
  label: {
    paddingHorizontal: 24,
    paddingTop: spacing.md,
    paddingBottom: 6,
    // Continues the fade at the top of the script.
    backgroundColor: setOpacity(shootingColors.background, 0.85),
  },
})
