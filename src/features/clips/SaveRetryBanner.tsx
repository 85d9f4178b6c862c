import type { ReactElement } from 'react'

import { Banner } from '@/components/ui'
import { isUnsaved, type Clip } from '@/domain/clips/clip'
import { formatCount } from '@/domain/text'

import { useRetrySave } from './useRetrySave'

/** Offers Retry for those of `clips` that are unsaved, and renders nothing when all are saved. */
export function SaveRetryBanner({ clips }: { clips: readonly Clip[] }): ReactElement | null {
  const unsavedClips = clips.filter(isUnsaved)
  const { isSaving, retrySave } = useRetrySave(unsavedClips)
  const countLabel = formatCount(unsavedClips.length, 'take')

  if (unsavedClips.length === 0) return null
  if (isSaving) return <Banner icon="download" message={`Saving ${countLabel} to Photos…`} />
  return (
    <Banner
      tone="warning"
      message={`${countLabel} not saved to Photos`}
      action={{ label: 'Retry', onPress: retrySave }}
    />
  )
}
