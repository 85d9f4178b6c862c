import type { ReactElement } from 'react'

import { Banner } from '@/components/ui'
import { formatDuration } from '@/domain/dates'
import { MAX_CLIP_DURATION_SEC } from '@/domain/recording/recorder'
import type { ScriptTiming } from '@/features/shoot'

/** Leaves a few seconds after the last word. */
const FITTED_DURATION_SEC = MAX_CLIP_DURATION_SEC - 5

interface RecordingNoticeProps {
  timing: ScriptTiming
  isLocked: boolean
  onOpenTeleprompter: () => void
}

/** A banner for a locked Camera, or for a script longer than `MAX_CLIP_DURATION_SEC`. */
export function RecordingNotice({
  timing,
  isLocked,
  onOpenTeleprompter,
}: RecordingNoticeProps): ReactElement | null {
  if (isLocked) {
    return (
      <Banner
        icon="lock"
        message="Recording needs Hookline Pro."
        action={{ label: 'Use the teleprompter', onPress: onOpenTeleprompter }}
      />
    )
  }
  if (timing.durationSec <= MAX_CLIP_DURATION_SEC) return null

  const scriptDuration = formatDuration(Math.ceil(timing.durationSec))
  return (
    <Banner
      tone="warning"
      message={`This ${scriptDuration} script won’t fit in ${formatDuration(MAX_CLIP_DURATION_SEC)}.`}
      action={{
        label: `Fit to ${formatDuration(FITTED_DURATION_SEC)}`,
        onPress: () => timing.setTargetDurationSec(FITTED_DURATION_SEC),
      }}
    />
  )
}
