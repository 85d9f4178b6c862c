import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Badge, Text, useBottomOffset } from '@/components/ui'
import { getCardTitle, type VideoCard } from '@/domain/cards/card'
import { getCardClips, isUnfinished } from '@/domain/clips/clip'
import { getChecklist } from '@/domain/teleprompter/checklist'
import type { ShootBatch } from '@/features/shoot'
import { useClipStore } from '@/store/state/clipStore'
import { MAX_COMPACT_FONT_SCALE, spacing } from '@/theme'

import { TEXT_BACKDROP_COLOR } from './textBackdrop'

interface CameraFooterProps {
  card: VideoCard
  batch: ShootBatch | null
  isMuted: boolean
}

/** The current step. It is beneath the preview, and overlaps it on a short screen. */
export function CameraFooter({ card, batch, isMuted }: CameraFooterProps): ReactElement {
  const clips = getCardClips(useClipStore().values(), card.id)
  const finishedClipCount = clips.filter((clip) => !isUnfinished(clip)).length
  const bottomOffset = useBottomOffset()
  const { steps, currentStep, isComplete } = getChecklist(card)
  const details = [
    currentStep && `Step ${steps.indexOf(currentStep) + 1} of ${steps.length}`,
    isComplete && 'Steps done',
    `Take ${finishedClipCount + 1}`,
  ]

  return (
    <View accessible style={[styles.footer, { paddingBottom: bottomOffset }]}>
      <View style={styles.details}>
        {batch && <Badge label={batch.positionLabel} />}
        <Text
          variant="footnote"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {details.filter(Boolean).join(' · ')}
        </Text>
        {isMuted && <Badge tone="warning" icon="mic-off" label="No sound" />}
      </View>
      <Text variant="headline" numberOfLines={2} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {currentStep?.text ?? getCardTitle(card)}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  footer: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xl,
    backgroundColor: TEXT_BACKDROP_COLOR,
  },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
})
