import { useIsFocused, useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { StickyFooter } from '@/components/layout'
import { Badge, Banner, Button, Text } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import { getCardClips, isUnsaved } from '@/domain/clips/clip'
import { formatDuration } from '@/domain/dates'
import { MAX_CLIP_DURATION_SEC, type StopReason } from '@/domain/recording/recorder'
import { SaveRetryBanner } from '@/features/clips'
import type { ShootBatch } from '@/features/shoot'
import { useServices } from '@/services/ServicesContext'
import { findClipUri, useIsSavingClips } from '@/store/state/clipSaveStore'
import { useClipStore } from '@/store/state/clipStore'
import { spacing } from '@/theme'

import { NextStepButton } from './NextStepButton'
import { VideoFrame } from './VideoFrame'

const STOP_MESSAGES = {
  timeLimit: `Recording stopped at the ${formatDuration(MAX_CLIP_DURATION_SEC)} limit.`,
  interruption: 'Recording was interrupted. This is what was filmed.',
}

interface ClipReviewProps {
  card: VideoCard
  clipId: string
  stopReason: StopReason
  batch: ShootBatch | null
  onRetake: () => void
}

/** Plays the clip that was just recorded, and shows whether the photo library has it. */
export function ClipReview({
  card,
  clipId,
  stopReason,
  batch,
  onRetake,
}: ClipReviewProps): ReactElement {
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const services = useServices()
  const { PlayerView } = services.camera
  const clips = getCardClips(useClipStore().values(), card.id)
  const isSaving = useIsSavingClips(clips)
  // Undefined when the clip was unlinked in a screen opened above this one.
  const clip = clips.find(({ id }) => id === clipId)
  const uri = clip ? findClipUri(services, clip) : null

  return (
    <View style={styles.review}>
      <VideoFrame>{isFocused && uri !== null && <PlayerView uri={uri} />}</VideoFrame>
      <StickyFooter>
        {clip && (
          <View style={[styles.row, styles.titleRow]}>
            <Text role="heading" variant="headline">
              Take {clips.indexOf(clip) + 1} · {formatDuration(clip.durationSec)}
            </Text>
            {isSaving && <Badge icon="download" label="Saving…" />}
            {!isSaving && !isUnsaved(clip) && (
              <Badge tone="success" icon="check" label="Saved to Photos" />
            )}
          </View>
        )}
        {stopReason !== 'user' && <Banner message={STOP_MESSAGES[stopReason]} />}
        {!isSaving && <SaveRetryBanner clips={clips} />}
        <NextStepButton card={card} onStepDone={onRetake} />
        <View style={styles.row}>
          <Button label="Retake" variant="secondary" onPress={onRetake} style={styles.button} />
          <Button
            label={batch?.nextLabel ?? 'Done'}
            onPress={batch?.openNext ?? (() => navigation.goBack())}
            style={styles.button}
          />
        </View>
      </StickyFooter>
    </View>
  )
}

const styles = StyleSheet.create({
  review: { flex: 1, justifyContent: 'space-between' },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  titleRow: { justifyContent: 'space-between', padding: spacing.xs },
  button: { flex: 1 },
})
