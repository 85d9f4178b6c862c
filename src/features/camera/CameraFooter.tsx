import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Badge, Text, useBottomOffset } from '@/components/ui'
import { getCardTitle, type VideoCard } from '@/domain/cards/card'
import { isIdle, type RecorderState } from '@/domain/recording/recorder'
import { BatchButtons, type ScriptTiming, type ShootBatch } from '@/features/shoot'
import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from '@/theme'

import { ClipTimer, RunningClipTimer } from './ClipTimer'
import { RecordingNotice } from './RecordingNotice'
import { TEXT_BACKDROP_COLOR } from './textBackdrop'

interface CameraFooterProps {
  card: VideoCard
  batch: ShootBatch | null
  state: RecorderState
  timing: ScriptTiming
  takeNumber: number
  isMuted: boolean
  isLocked: boolean
  isLengthNoticeDismissed: boolean
  onDismissLengthNotice: () => void
  onOpenTeleprompter: () => void
}

/** The card's name and the timer. It is beneath the preview, and overlaps it on a short screen. */
export function CameraFooter({
  card,
  batch,
  state,
  takeNumber,
  isMuted,
  ...noticeProps
}: CameraFooterProps): ReactElement {
  const bottomOffset = useBottomOffset()
  const details = [batch?.positionLabel, `Take ${takeNumber}`]

  function renderTrailing(): ReactElement {
    if (batch && isIdle(state)) return <BatchButtons batch={batch} card={card} />
    if (state.status === 'recording') return <RunningClipTimer startedAtMs={state.startedAtMs} />
    return <ClipTimer elapsedSec={state.status === 'stopping' ? state.durationSec : 0} />
  }

  return (
    <View style={[styles.footer, { paddingBottom: bottomOffset }]}>
      <RecordingNotice cardId={card.id} isIdle={isIdle(state)} {...noticeProps}>
        <View style={styles.row}>
          <View style={styles.titles}>
            <Text
              variant="headline"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {getCardTitle(card)}
            </Text>
            <View style={styles.details}>
              <Text
                variant="footnote"
                color="textSecondary"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {details.filter(Boolean).join(' · ')}
              </Text>
              {isMuted && <Badge tone="warning" icon="mic-off" label="No sound" />}
            </View>
          </View>
          {renderTrailing()}
        </View>
      </RecordingNotice>
    </View>
  )
}

const styles = StyleSheet.create({
  footer: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
    backgroundColor: TEXT_BACKDROP_COLOR,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  titles: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
})
