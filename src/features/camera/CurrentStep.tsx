import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/ui'
import { getCardTitle, type VideoCard } from '@/domain/cards/card'
import { getChecklist } from '@/domain/teleprompter/checklist'
import { useClipCounts } from '@/hooks/useCards'
import { MAX_COMPACT_FONT_SCALE, spacing } from '@/theme'

interface CurrentStepProps {
  card: VideoCard
  isIdle: boolean
}

export function CurrentStep({ card, isIdle }: CurrentStepProps): ReactElement {
  const clipCount = useClipCounts().get(card.id) ?? 0
  const { steps, currentStep, isComplete } = getChecklist(card)
  const details = [
    currentStep && `Step ${steps.indexOf(currentStep) + 1} of ${steps.length}`,
    isComplete && 'Steps done',
    `Take ${clipCount + 1}`,
    // iOS records in the phone's physical orientation, although the app is locked to portrait.
    isIdle && 'Keep phone upright',
  ]

  return (
    <View accessible style={styles.container}>
      <Text
        variant="footnote"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {details.filter(Boolean).join(' · ')}
      </Text>
      <Text variant="headline" numberOfLines={2} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {currentStep?.text ?? getCardTitle(card)}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: 2, paddingHorizontal: spacing.xl },
})
