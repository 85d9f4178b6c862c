import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Badge, ProgressBar, Text } from '@/components/ui'
import { getCardTitle, type Step, type VideoCard } from '@/domain/cards/card'
import type { Take } from '@/domain/clips/takes'
import { formatStepPosition } from '@/domain/recording/stepSequence'
import { getChecklist } from '@/domain/teleprompter/checklist'
import { MAX_COMPACT_FONT_SCALE, spacing } from '@/theme'

/** More segments would be narrower than the gaps between them. */
const MAX_SEGMENT_COUNT = 6

interface ReviewHeadingProps {
  card: VideoCard
  take: Take
  nextStep: Step | undefined
  /** The next card of a Shoot all run. */
  nextCard: VideoCard | undefined
}

/** Names the take in review and what follows it. */
export function ReviewHeading({
  card,
  take,
  nextStep,
  nextCard,
}: ReviewHeadingProps): ReactElement {
  const { steps } = getChecklist(card)
  const step = steps.find(({ id }) => id === take.stepId)
  const titleParts = [step && formatStepPosition(steps, step), `Take ${take.takeNumber}`]
  const isSaved = take.clip.state === 'saved'

  function formatSubtitle(): string {
    if (nextStep) return `Next: ${nextStep.text}`
    return nextCard ? `Next video: ${getCardTitle(nextCard)}` : getCardTitle(card)
  }

  return (
    <View style={styles.heading}>
      <View style={styles.titles}>
        <Text role="heading" variant="headline" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {titleParts.filter(Boolean).join(' · ')}
        </Text>
        <Text
          variant="subhead"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {formatSubtitle()}
        </Text>
      </View>
      {isSaved && <Badge tone="success" icon="check" label="Saved to Photos" />}
      {!isSaved && step && (
        <ProgressBar
          label="Steps"
          progress={(steps.indexOf(step) + 1) / steps.length}
          segmentCount={steps.length <= MAX_SEGMENT_COUNT ? steps.length : 1}
          style={styles.progress}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  titles: { flex: 1 },
  progress: { width: 68 },
})
