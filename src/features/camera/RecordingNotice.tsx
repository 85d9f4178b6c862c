import { useState, type ReactElement } from 'react'

import { Banner } from '@/components/ui'
import { formatDuration } from '@/domain/dates'
import { MAX_CLIP_DURATION_SEC } from '@/domain/recording/recorder'
import { SaveRetryBanner, useTakes } from '@/features/clips'
import type { ScriptTiming } from '@/features/shoot'
import { useClipSaveStore } from '@/store/state/clipSaveStore'
import { useIsNarrowWindow } from '@/theme'

/** Leaves a few seconds after the last word. */
const FITTED_DURATION_SEC = MAX_CLIP_DURATION_SEC - 5

interface RecordingNoticeProps {
  cardId: string
  timing: ScriptTiming
  isIdle: boolean
  isLocked: boolean
  isLengthNoticeDismissed: boolean
  onDismissLengthNotice: () => void
  onOpenTeleprompter: () => void
  /** Shown when there is no notice. A notice takes its position, so it never covers the face. */
  children: ReactElement
}

/** A banner for a locked Camera, a failed save, or a script longer than `MAX_CLIP_DURATION_SEC`. */
export function RecordingNotice({
  cardId,
  timing,
  isIdle,
  isLocked,
  isLengthNoticeDismissed,
  onDismissLengthNotice,
  onOpenTeleprompter,
  children,
}: RecordingNoticeProps): ReactElement {
  const takes = useTakes(cardId)
  const isNarrow = useIsNarrowWindow()
  const pendingSaves = useClipSaveStore()
  const [isSaveNoticeDismissed, setIsSaveNoticeDismissed] = useState(false)
  const failedClips = takes
    .map(({ clip }) => clip)
    .filter((clip) => clip.state === 'kept' && pendingSaves[clip.id] === undefined)

  if (!isIdle) return children
  if (isLocked) {
    return (
      <Banner
        icon="lock"
        message="Recording needs Hookline Pro."
        action={{ label: 'Use the teleprompter', onPress: onOpenTeleprompter }}
      />
    )
  }
  if (failedClips.length > 0 && !isSaveNoticeDismissed) {
    return <SaveRetryBanner clips={failedClips} onDismiss={() => setIsSaveNoticeDismissed(true)} />
  }
  if (timing.durationSec <= MAX_CLIP_DURATION_SEC || isLengthNoticeDismissed) return children

  const scriptDuration = formatDuration(Math.ceil(timing.durationSec))
  // A second line would move the Record button over the face.
  const subject = isNarrow ? scriptDuration : `This ${scriptDuration} script`
  return (
    <Banner
      tone="warning"
      message={`${subject} won’t fit in ${formatDuration(MAX_CLIP_DURATION_SEC)}.`}
      action={{
        label: `Fit to ${formatDuration(FITTED_DURATION_SEC)}`,
        onPress: () => timing.setTargetDurationSec(FITTED_DURATION_SEC),
      }}
      onDismiss={onDismissLengthNotice}
    />
  )
}
