import { useIsFocused, useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { StickyFooter } from '@/components/layout'
import { Banner, Button, IconButton, triggerHaptic } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import type { Take } from '@/domain/clips/takes'
import { formatDuration } from '@/domain/dates'
import { MAX_CLIP_DURATION_SEC, type StopReason } from '@/domain/recording/recorder'
import { useVideoUri } from '@/features/clips'
import type { ShootBatch } from '@/features/shoot'
import { useServices } from '@/services/ServicesContext'
import { acceptTake, discardTake, keepClip } from '@/store/use-cases/chooseTake'
import { sizes, spacing, useIsNarrowWindow } from '@/theme'

import { ReviewHeading } from './ReviewHeading'
import type { StepSequence } from './useStepSequence'
import { VideoFrame } from './VideoFrame'

const STOP_MESSAGES = {
  timeLimit: `Recording stopped at the ${formatDuration(MAX_CLIP_DURATION_SEC)} limit.`,
  interruption: 'Recording was interrupted. This is what was filmed.',
}

interface ClipReviewProps {
  card: VideoCard
  take: Take
  stopReason: StopReason
  sequence: StepSequence
  batch: ShootBatch | null
  /** Returns to the preview. */
  onResume: () => void
}

/** Plays the take that was just recorded, with Keep, Retake and Discard. */
export function ClipReview({
  card,
  take,
  stopReason,
  sequence,
  batch,
  onResume,
}: ClipReviewProps): ReactElement {
  const { clip, stepId } = take
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const { camera } = useServices()
  const uri = useVideoUri(clip.id)
  const isNarrow = useIsNarrowWindow()
  const buttonSize = isNarrow ? 'small' : 'large'
  const nextStep = sequence.findNextStep(stepId)

  function finishCard(): void {
    if (batch) batch.openNext()
    else navigation.goBack()
  }

  function keepTake(filmedStepId: string | null): void {
    triggerHaptic('success')
    acceptTake(clip, filmedStepId)
    if (filmedStepId !== null && nextStep) {
      sequence.openStep(nextStep.id)
      onResume()
    } else {
      finishCard()
    }
  }

  function filmAgain(endReview: (clipId: string) => void): void {
    endReview(clip.id)
    sequence.repeatTake(clip)
    onResume()
  }

  return (
    <View style={styles.review}>
      <VideoFrame>{isFocused && uri !== null && <camera.PlayerView uri={uri} />}</VideoFrame>
      <StickyFooter>
        {stopReason !== 'user' && <Banner message={STOP_MESSAGES[stopReason]} />}
        <ReviewHeading card={card} take={take} nextStep={nextStep} nextCard={batch?.nextCard} />
        <View style={styles.buttons}>
          {clip.state === 'review' && (
            <IconButton
              icon="trash-2"
              label="Discard"
              variant="translucent"
              size={isNarrow ? sizes.touchTarget : sizes.button}
              onPress={() => filmAgain(discardTake)}
            />
          )}
          <Button
            label="Retake"
            variant="secondary"
            size={buttonSize}
            onPress={() => filmAgain(keepClip)}
          />
          <Button
            label={nextStep ? 'Keep, next step' : 'Keep, finish'}
            size={buttonSize}
            onPress={() => keepTake(stepId)}
            style={styles.mainButton}
          />
        </View>
        {stepId !== null && card.steps.length > 1 && (
          <Button
            label="Keep, that was the whole video"
            variant="plain"
            size="small"
            onPress={() => keepTake(null)}
          />
        )}
      </StickyFooter>
    </View>
  )
}

const styles = StyleSheet.create({
  review: { flex: 1, justifyContent: 'space-between' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  mainButton: { flexGrow: 1 },
})
